import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { CustomSource, StreamTarget, type CustomSourceOptions, type StreamTargetChunk } from 'mediabunny';

import { MAX_CHUNK_BYTES, type HostMethods, type InputFile } from '@/lib/media/protocol';
import type { RpcCall } from '@/lib/media/rpc';

/** Holds the read-ahead and the distance between the audio and video readers, so each byte crosses the bridge once. */
const SOURCE_CACHE_BYTES = 32 * 2 ** 20;

/** Returns access, in chunks of at most MAX_CHUNK_BYTES, to the files that the app opened. */
export function createHostFiles(callHost: RpcCall<HostMethods>) {
  function readRange(fileId: number, start: number, end: number): ReadableStream<Uint8Array> {
    let offset = start;
    return new ReadableStream({
      async pull(controller) {
        const length = Math.min(MAX_CHUNK_BYTES, end - offset);
        controller.enqueue(fromBase64(await callHost('readFile', { fileId, offset, length })));
        offset += length;
        if (offset === end) controller.close();
      },
    });
  }

  async function write(fileId: number, bytes: Uint8Array, position = 0): Promise<void> {
    for (let start = 0; start < bytes.length; start += MAX_CHUNK_BYTES) {
      const data = toBase64(bytes.subarray(start, start + MAX_CHUNK_BYTES));
      await callHost('writeFile', { fileId, offset: position + start, data });
    }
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
    createTarget: (fileId: number) =>
      new StreamTarget(
        new WritableStream<StreamTargetChunk>({ write: ({ data, position }) => write(fileId, data, position) }),
        { chunked: true, chunkSize: MAX_CHUNK_BYTES },
      ),
  };
}

export type HostFiles = ReturnType<typeof createHostFiles>;
