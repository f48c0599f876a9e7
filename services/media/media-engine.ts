import type { ExportPlan } from '@/lib/export/plan';
import { getPcmSampleCount, MAX_AUDIO_WINDOW_MS } from '@/lib/media/media-types';
import { UserError } from '@/lib/user-error';
import { isStorageFullError, type FileStore } from '@/services/core/file-store';
import { TAKE_LIMITS } from '@/shared/input-limits';
import { MEGABYTE } from '@/shared/units';

import { connectToEngine, type OpenEnginePage } from './engine-connection';
import { exportVideos, type RenderPass } from './export-videos';
import { createFileBridge, type Base64Codec } from './file-bridge';
import type { MediaEngine } from './types';

interface MediaEnginePlatform {
  files: FileStore;
  openPage: OpenEnginePage;
  base64: Base64Codec;
}

function rethrowStorageError(cause: unknown): never {
  throw isStorageFullError(cause) ? new UserError('common.error.storageFull', {}, { cause }) : cause;
}

/** Returns the app's side of the engine. The phone, the preview and the command-line driver all run this code. */
export function createMediaEngine({ files, openPage, base64 }: MediaEnginePlatform): MediaEngine {
  const { handlers, withFiles } = createFileBridge(files, base64);
  const callEngine = connectToEngine(openPage, handlers);

  const createRenderPass =
    ({ clips, audioBitrate }: ExportPlan): RenderPass =>
    (entries, options) =>
      withFiles(async ({ openInput, addOutput }) => {
        const openClips = [];
        for (const { source, draft } of clips) openClips.push({ input: await openInput(source.uri), draft });
        const targets = entries.map(({ output, writer }) => ({ output, file: addOutput(writer) }));
        const outputs = targets.map(({ output, file }) => ({ ...output, fileId: file.fileId }));
        const results = await callEngine('renderVideos', { clips: openClips, audioBitrate, outputs }, options);
        return targets.map(({ file }) => {
          const result = results.find(({ fileId }) => fileId === file.fileId);
          if (!result) throw new Error(`renderVideos returned no result for fileId (${file.fileId})`);
          const { width, height, durationMs, isPacketCopy } = result;
          return { width, height, durationMs, isPacketCopy, sizeBytes: file.sizeBytes };
        });
      });

  const renderCover: MediaEngine['renderCover'] = async ({ uri, outputPath, ...request }, options) => {
    const writer = await files.openWriter(outputPath);
    try {
      const cover = await withFiles(async ({ openInput, addOutput }) => {
        const output = addOutput(writer);
        const parameters = { ...request, input: await openInput(uri), fileId: output.fileId };
        const size = await callEngine('renderCover', parameters, options);
        return { ...size, path: outputPath, sizeBytes: output.sizeBytes };
      });
      await writer.commit();
      return cover;
    } catch (error) {
      await writer.abort();
      throw error;
    }
  };

  return {
    probe: (uri, options) =>
      withFiles(async ({ openInput }) => {
        const input = await openInput(uri);
        if (input.sizeBytes > TAKE_LIMITS.maxSizeBytes) {
          throw new UserError('media.error.tooLarge', { maxGigabytes: TAKE_LIMITS.maxSizeBytes / (1000 * MEGABYTE) });
        }
        return callEngine('probe', { input }, options);
      }),
    locateSubject: ({ uri, ...range }, options) =>
      withFiles(async ({ openInput }) =>
        callEngine('locateSubject', { ...range, input: await openInput(uri) }, options),
      ),
    extractAudio: ({ uri, ...range }, options) =>
      withFiles(async ({ openInput, addOutput }) => {
        const { startMs, endMs } = range;
        if (!(endMs >= startMs && endMs - startMs <= MAX_AUDIO_WINDOW_MS)) {
          throw new RangeError(`endMs (${endMs}) must be 0 to ${MAX_AUDIO_WINDOW_MS} ms after startMs (${startMs})`);
        }
        const samples = new Int16Array(getPcmSampleCount(range));
        const { fileId } = addOutput({
          write: async (offset, bytes) => new Uint8Array(samples.buffer).set(bytes, offset),
        });
        await callEngine('extractAudio', { ...range, input: await openInput(uri), fileId }, options);
        return samples;
      }),
    renderCaption: (request, options) => callEngine('renderCaption', request, options),
    renderCover: (request, options) => renderCover(request, options).catch(rethrowStorageError),
    exportVideos: (plan, options) =>
      exportVideos(files, createRenderPass(plan), plan, options).catch(rethrowStorageError),
  };
}
