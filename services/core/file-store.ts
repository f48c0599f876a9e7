import { createId } from '@/lib/id';
import { TEMPORARY_DIRECTORY } from '@/lib/project/paths';
import { UserError } from '@/lib/user-error';
import { MEGABYTE } from '@/shared/units';

export interface FileReader {
  sizeBytes: number;
  /** Returns up to `length` bytes, fewer only at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array<ArrayBuffer>>;
  close(): Promise<void>;
}

interface FileOutput {
  write(offset: number, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  close(): Promise<void>;
}

export interface FileEntry {
  path: string;
  sizeBytes: number;
}

/** A platform's file operations. A `path` is relative to the document directory; its parents are created as needed. */
export interface FileSystem {
  /** Returns the URI through which players, images and other apps open the stored file. */
  getUri(path: string): string;
  /** Opens a stored file's URI, or one from a picker or the camera. */
  openReader(uri: string): Promise<FileReader>;
  openOutput(path: string): Promise<FileOutput>;
  copy(sourceUri: string, path: string): Promise<void>;
  /** Replaces any file at `toPath`. */
  move(fromPath: string, toPath: string): Promise<void>;
  /** Removes a file, or a directory with its contents. A missing path is no error. */
  remove(path: string): Promise<void>;
  /** Lists the files below `directory` at any depth. */
  list(directory: string): Promise<FileEntry[]>;
  getFreeBytes(): Promise<number>;
}

export interface FileWriter {
  write: FileOutput['write'];
  /** Makes the file appear at its path. */
  commit(): Promise<void>;
  /** Removes what was written. It is safe after a failed `commit`. */
  abort(): Promise<void>;
}

/** Rejects with a UserError unless the device has `sizeBytes` free. */
export async function assertFreeSpace(files: Pick<FileSystem, 'getFreeBytes'>, sizeBytes: number): Promise<void> {
  if ((await files.getFreeBytes()) >= sizeBytes) return;
  throw new UserError('common.error.notEnoughSpace', { size: Math.ceil(sizeBytes / MEGABYTE) });
}

/** Stores files so that a path never holds a partial file: each is written under a temporary name, then renamed. */
export function createFileStore({ openOutput, copy, ...fileSystem }: FileSystem) {
  const createTemporaryPath = () => `${TEMPORARY_DIRECTORY}/${createId()}.partial`;

  async function openWriter(path: string): Promise<FileWriter> {
    const temporaryPath = createTemporaryPath();
    const output = await openOutput(temporaryPath);
    let closing: Promise<void> | undefined;
    const close = () => (closing ??= output.close());
    return {
      write: output.write,
      async commit() {
        await close();
        await fileSystem.move(temporaryPath, path);
      },
      async abort() {
        await Promise.allSettled([close()]);
        await fileSystem.remove(temporaryPath);
      },
    };
  }

  /** Commits what `write` wrote if it succeeds, and removes it otherwise. */
  async function withWriter(path: string, write: (output: Pick<FileWriter, 'write'>) => Promise<void>): Promise<void> {
    const writer = await openWriter(path);
    try {
      await write(writer);
      await writer.commit();
    } catch (error) {
      await writer.abort();
      throw error;
    }
  }

  async function importFile(sourceUri: string, path: string): Promise<void> {
    const temporaryPath = createTemporaryPath();
    try {
      await copy(sourceUri, temporaryPath);
      await fileSystem.move(temporaryPath, path);
    } finally {
      await fileSystem.remove(temporaryPath);
    }
  }

  async function withReader<Result>(uri: string, read: (reader: FileReader) => Result | Promise<Result>) {
    const reader = await fileSystem.openReader(uri);
    try {
      return await read(reader);
    } finally {
      await reader.close();
    }
  }

  return {
    ...fileSystem,
    openWriter,
    withWriter,
    withReader,
    importFile,
    writeBytes: (path: string, bytes: Uint8Array<ArrayBuffer>) => withWriter(path, (output) => output.write(0, bytes)),
    /** Reads a whole file into memory, so it is not for video. */
    readBytes: (uri: string) => withReader(uri, (reader) => reader.read(0, reader.sizeBytes)),
    getSizeBytes: (uri: string) => withReader(uri, (reader) => reader.sizeBytes),
  };
}

export type FileStore = ReturnType<typeof createFileStore>;

/** Matches the out-of-space errors of iOS, Android, SQLite and browsers, none of which carries a common code. */
const STORAGE_FULL_PATTERN = /ENOSPC|no space left|enough space|out of space|disk is full|QuotaExceeded/i;

export const isStorageFullError = (error: unknown) => STORAGE_FULL_PATTERN.test(String(error));
