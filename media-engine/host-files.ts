import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { CustomSource, StreamTarget, type CustomSourceOptions, type StreamTargetChunk } from 'mediabunny';

import { MAX_CHUNK_BYTES, type HostMethods, type InputFile } from '@/lib/media/protocol';
import type { RpcCall } from '@/lib/media/rpc';

/** Holds the read-ahead and the distance between the audio and video readers, so each byte crosses the bridge once. */
const SOURCE_CACHE_BYTES = 32 * 2 ** 20;
/** A message passes through several threads and processes. With a few on their way, these all work at once. */
const MAX_PENDING_CHUNK_COUNT = 4;

/** Keeps `promise` from counting as an unhandled rejection before it is awaited. */
function deferRejection<Value>(promise: Promise<Value>): Promise<Value> {
  promise.catch(() => {});
  return promise;
}

/** Returns access, in chunks of at most MAX_CHUNK_BYTES, to the files that the app opened. */
export function createHostFiles(callHost: RpcCall<HostMethods>) {
  function readRange(fileId: number, start: number, end: number): ReadableStream<Uint8Array> {
    const pendingChunks: Promise<string>[] = [];
    let offset = start;
    return new ReadableStream({
      async pull(controller) {
        for (; offset < end && pendingChunks.length < MAX_PENDING_CHUNK_COUNT; offset += MAX_CHUNK_BYTES) {
          const length = Math.min(MAX_CHUNK_BYTES, end - offset);
          pendingChunks.push(deferRejection(callHost('readFile', { fileId, offset, length })));
        }
        const chunk = await pendingChunks.shift();
        if (chunk === undefined) controller.close();
        else controller.enqueue(fromBase64(chunk));
      },
    });
  }

  const writeChunk = (fileId: number, offset: number, bytes: Uint8Array) =>
    callHost('writeFile', { fileId, offset, data: toBase64(bytes) });

  async function write(fileId: number, bytes: Uint8Array): Promise<void> {
    for (let offset = 0; offset < bytes.length; offset += MAX_CHUNK_BYTES) {
      await writeChunk(fileId, offset, bytes.subarray(offset, offset + MAX_CHUNK_BYTES));
    }
  }

  function createTarget(fileId: number): StreamTarget {
    const pendingWrites: Promise<void>[] = [];
    const stream = new WritableStream<StreamTargetChunk>({
      async write({ data, position }) {
        pendingWrites.push(deferRejection(writeChunk(fileId, position, data)));
        if (pendingWrites.length >= MAX_PENDING_CHUNK_COUNT) await pendingWrites.shift();
      },
      close: async () => void (await Promise.all(pendingWrites)),
    });
    return new StreamTarget(stream, { chunked: true, chunkSize: MAX_CHUNK_BYTES });
  }

  return {
    write,
    createSource: (
      { fileId, sizeBytes }: InputFile,
      prefetchProfile: CustomSourceOptions['prefetchProfile'] = 'network',
    ) =>
      new CustomSource({
        getSize: () => sizeBytes,
        read: (start, end) => readRange(fileId, start, end),
        maxCacheSize: SOURCE_CACHE_BYTES,
        prefetchProfile,
        // A read-ahead fails once its call has ended. If the data is needed, the next read reports the failure.
        handleUnhandledError: () => {},
      }),
    createTarget,
  };
}

export type HostFiles = ReturnType<typeof createHostFiles>;
