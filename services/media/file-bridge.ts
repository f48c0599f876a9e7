import type { HostMethods, InputFile } from '@/lib/media/protocol';
import type { RpcHandlers } from '@/lib/media/rpc';
import { UserError } from '@/lib/user-error';
import type { FileReader, FileStore, FileWriter } from '@/services/core/file-store';

export interface Base64Codec {
  encode(bytes: Uint8Array): string;
  decode(text: string): Uint8Array<ArrayBuffer>;
}

export interface OutputFile {
  fileId: number;
  /** The end of the data written so far. */
  sizeBytes: number;
}

/** Opens the files of one engine call. */
export interface FileScope {
  openInput(uri: string): Promise<InputFile>;
  addOutput(writer: Pick<FileWriter, 'write'>): OutputFile;
}

/** Serves the engine's reads and writes, only for the files of calls that are still running. */
export function createFileBridge(files: FileStore, base64: Base64Codec) {
  const readers = new Map<number, FileReader['read']>();
  const writers = new Map<number, FileWriter['write']>();
  let nextFileId = 0;

  const handlers: Omit<RpcHandlers<HostMethods>, 'reportReady'> = {
    async readFile({ fileId, offset, length }) {
      const read = readers.get(fileId);
      if (!read) throw new Error(`fileId (${fileId}) is not open for reading`);
      return base64.encode(await read(offset, length));
    },
    async writeFile({ fileId, offset, data }) {
      const write = writers.get(fileId);
      if (!write) throw new Error(`fileId (${fileId}) is not open for writing`);
      await write(offset, base64.decode(data));
    },
  };

  /** Runs `operation`, then closes its files. If a write failed, that error replaces the engine's account of it. */
  async function withFiles<Result>(operation: (scope: FileScope) => Promise<Result>): Promise<Result> {
    const fileIds: number[] = [];
    const openReaders: FileReader[] = [];
    let writeError: unknown;
    const scope: FileScope = {
      async openInput(uri) {
        const reader = await files.openReader(uri).catch((cause: unknown) => {
          throw new UserError('media.error.missing', {}, { cause });
        });
        const fileId = nextFileId++;
        fileIds.push(fileId);
        openReaders.push(reader);
        readers.set(fileId, (offset, length) => reader.read(offset, length));
        return { fileId, sizeBytes: reader.sizeBytes };
      },
      addOutput(writer) {
        const output = { fileId: nextFileId++, sizeBytes: 0 };
        fileIds.push(output.fileId);
        let lastWrite = Promise.resolve();
        writers.set(output.fileId, async (offset, bytes) => {
          // Writes run in order, since a later one may replace the bytes of an earlier one.
          lastWrite = lastWrite.then(() => writer.write(offset, bytes));
          await lastWrite.catch((error: unknown) => {
            writeError ??= error;
            throw error;
          });
          output.sizeBytes = Math.max(output.sizeBytes, offset + bytes.length);
        });
        return output;
      },
    };
    try {
      return await operation(scope);
    } catch (error) {
      throw writeError ?? error;
    } finally {
      for (const fileId of fileIds) {
        readers.delete(fileId);
        writers.delete(fileId);
      }
      await Promise.allSettled(openReaders.map((reader) => reader.close()));
    }
  }

  return { handlers, withFiles };
}
