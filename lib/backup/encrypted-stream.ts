// The encrypted container that docs/backup-format.md describes.
import { UserError } from '@/lib/user-error';

import { NONCE_SIZE_BYTES, TAG_SIZE_BYTES, type Bytes, type Cipher, type GcmParameters } from './cipher';

export const FORMAT_VERSION = 1;
export const MIN_PASSWORD_LENGTH = 8;
export const CHUNK_SIZE_BYTES = 1024 * 1024;
const SEALED_CHUNK_SIZE_BYTES = CHUNK_SIZE_BYTES + TAG_SIZE_BYTES;
const ITERATION_COUNT = 210_000;
const MAGIC = [0x89, 0x53, 0x4c, 0x42];
const VERSION_OFFSET = MAGIC.length;
const SALT_OFFSET = VERSION_OFFSET + 1;
const SALT_SIZE_BYTES = 16;
export const HEADER_SIZE_BYTES = SALT_OFFSET + SALT_SIZE_BYTES;

export interface ByteSource {
  sizeBytes: number;
  read(offset: number, length: number): Promise<Bytes>;
}

export interface ByteSink {
  write(offset: number, bytes: Bytes): Promise<void>;
}

export const createDecryptionError = (cause?: unknown) => new UserError('backup.error.cannotDecrypt', {}, { cause });

export const isPasswordLongEnough = (password: string) => [...password.normalize('NFKC')].length >= MIN_PASSWORD_LENGTH;

export const getEncryptedSizeBytes = (plaintextSizeBytes: number) =>
  HEADER_SIZE_BYTES +
  plaintextSizeBytes +
  Math.max(1, Math.ceil(plaintextSizeBytes / CHUNK_SIZE_BYTES)) * TAG_SIZE_BYTES;

const deriveKey = (cipher: Cipher, password: string, header: Bytes) =>
  cipher.deriveKey(new TextEncoder().encode(password.normalize('NFKC')), header.slice(SALT_OFFSET), ITERATION_COUNT);

const getChunkOffset = (chunkIndex: number) => HEADER_SIZE_BYTES + chunkIndex * SEALED_CHUNK_SIZE_BYTES;

/** Each file has its own salt and so its own key, which makes a counter a unique nonce. */
function getChunkParameters(header: Bytes, chunkIndex: number, isFinal: boolean): GcmParameters {
  const nonce = new Uint8Array(NONCE_SIZE_BYTES);
  new DataView(nonce.buffer).setUint32(NONCE_SIZE_BYTES - 5, chunkIndex);
  nonce[NONCE_SIZE_BYTES - 1] = isFinal ? 1 : 0;
  return { nonce, additionalData: Uint8Array.of(...header, ...nonce) };
}

/** Returns a writer that encrypts into `sink`. The result is readable only after `finish`. */
export async function createEncryptingWriter(cipher: Cipher, password: string, sink: ByteSink) {
  const header = Uint8Array.of(...MAGIC, FORMAT_VERSION, ...cipher.getRandomBytes(SALT_SIZE_BYTES));
  const key = await deriveKey(cipher, password, header);
  await sink.write(0, header);
  const chunk = new Uint8Array(CHUNK_SIZE_BYTES);
  let filledBytes = 0;
  let chunkIndex = 0;

  async function writeChunk(isFinal: boolean): Promise<void> {
    const sealedChunk = await key.encrypt(
      chunk.subarray(0, filledBytes),
      getChunkParameters(header, chunkIndex, isFinal),
    );
    await sink.write(getChunkOffset(chunkIndex), sealedChunk);
    chunkIndex += 1;
    filledBytes = 0;
  }

  return {
    async write(bytes: Bytes): Promise<void> {
      for (let offset = 0; offset < bytes.length;) {
        // A full chunk waits for the next byte, because without one it is the final chunk.
        if (filledBytes === CHUNK_SIZE_BYTES) await writeChunk(false);
        const part = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES - filledBytes);
        chunk.set(part, filledBytes);
        filledBytes += part.length;
        offset += part.length;
      }
    },
    finish: () => writeChunk(true),
  };
}

/** Returns the header of `source`. Rejects a file that is no backup, or that a newer version wrote. */
export async function readHeader(source: ByteSource): Promise<Bytes> {
  const header = await source.read(0, HEADER_SIZE_BYTES);
  if (!MAGIC.every((byte, index) => header[index] === byte)) throw new UserError('backup.error.notBackup');
  if ((header[VERSION_OFFSET] ?? 0) > FORMAT_VERSION) throw new UserError('backup.error.newerVersion');
  return header;
}

/** Returns a sequential reader of the plaintext of `source`. It yields a byte only after its chunk is authenticated. */
export async function createDecryptingReader(cipher: Cipher, password: string, source: ByteSource) {
  const header = await readHeader(source);
  const chunkCount = Math.ceil((source.sizeBytes - HEADER_SIZE_BYTES) / SEALED_CHUNK_SIZE_BYTES);
  if (chunkCount < 1) throw createDecryptionError();
  const key = await deriveKey(cipher, password, header);
  let unreadBytes = new Uint8Array(0);
  let chunkIndex = 0;

  async function readChunk(): Promise<Bytes> {
    if (chunkIndex === chunkCount) throw createDecryptionError();
    const sealedChunk = await source.read(getChunkOffset(chunkIndex), SEALED_CHUNK_SIZE_BYTES);
    const parameters = getChunkParameters(header, chunkIndex, chunkIndex === chunkCount - 1);
    chunkIndex += 1;
    return key.decrypt(sealedChunk, parameters).catch((cause: unknown) => Promise.reject(createDecryptionError(cause)));
  }

  /** Passes the next `sizeBytes` bytes to `sink`, at offsets that start at 0. */
  async function copyTo(sink: ByteSink, sizeBytes: number): Promise<void> {
    for (let offset = 0; offset < sizeBytes;) {
      if (unreadBytes.length === 0) unreadBytes = await readChunk();
      const part = unreadBytes.subarray(0, sizeBytes - offset);
      unreadBytes = unreadBytes.subarray(part.length);
      await sink.write(offset, part);
      offset += part.length;
    }
  }

  return {
    copyTo,
    async read(sizeBytes: number): Promise<Bytes> {
      const bytes = new Uint8Array(sizeBytes);
      await copyTo({ write: async (offset, part) => bytes.set(part, offset) }, sizeBytes);
      return bytes;
    },
    /** Throws unless the final chunk has been read to its end. */
    finish(): void {
      if (chunkIndex < chunkCount || unreadBytes.length > 0) throw createDecryptionError();
    },
  };
}

export type EncryptingWriter = Awaited<ReturnType<typeof createEncryptingWriter>>;
export type DecryptingReader = Awaited<ReturnType<typeof createDecryptingReader>>;
