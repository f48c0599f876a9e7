import { getFrameSize } from '@/lib/export/bitrate';
import { PCM_SAMPLE_RATE, type ExportedVideo } from '@/lib/media/media-types';
import { throwIfCancelled } from '@/lib/user-error';
import type { CoreServices } from '@/services/core/types';
import type { MediaEngine, Thumbnails } from '@/services/media/types';

const FAKE_FILE_SIZE_BYTES = 1000;

/** Every method is a Jest mock that succeeds. Files are real and small, and hold no media. */
export function createTestMediaServices({ files }: CoreServices) {
  async function writeFakeFile(path: string) {
    await files.writeBytes(path, new Uint8Array(FAKE_FILE_SIZE_BYTES));
    return { path, sizeBytes: FAKE_FILE_SIZE_BYTES };
  }

  const engine: MediaEngine = {
    async probe(uri) {
      const sizeBytes = await files.getSizeBytes(uri);
      return { durationMs: 10_000, width: 1920, height: 1080, sizeBytes, frameRate: 30, hasAudio: true };
    },
    locateSubject: async ({ startMs }) => [{ atMs: startMs, box: null }],
    renderCover: async ({ ratio, outputPath }) => ({
      ...getFrameSize(ratio, 1080),
      ...(await writeFakeFile(outputPath)),
    }),
    extractAudio: async ({ startMs, endMs }) =>
      new Int16Array(Math.round(((endMs - startMs) * PCM_SAMPLE_RATE) / 1000)),
    renderCaption: async () => ({ uri: 'data:image/png;base64,', width: 0.5, height: 0.08 }),
    async exportVideos({ outputs, durationMs }, { getOutputPath, onProgress, onFileFinished, signal }) {
      const videos: ExportedVideo[] = [];
      for (const { ratio, width, height } of outputs) {
        throwIfCancelled(signal);
        onProgress?.({ ratio, fraction: 1, passIndex: 0 });
        const file = await writeFakeFile(getOutputPath(ratio));
        const video = { ...file, ratio, width, height, durationMs, isPacketCopy: false };
        await onFileFinished?.(video);
        videos.push(video);
      }
      return videos;
    },
  };
  const thumbnails: Thumbnails = {
    create: async (videoUri, atMs) => `${videoUri}-${atMs}.jpg`,
    save: async (_videoUri, _atMs, outputPath) => void (await writeFakeFile(outputPath)),
  };

  return {
    mediaEngine: {
      probe: jest.fn(engine.probe),
      locateSubject: jest.fn(engine.locateSubject),
      renderCover: jest.fn(engine.renderCover),
      extractAudio: jest.fn(engine.extractAudio),
      renderCaption: jest.fn(engine.renderCaption),
      exportVideos: jest.fn(engine.exportVideos),
    },
    thumbnails: { create: jest.fn(thumbnails.create), save: jest.fn(thumbnails.save) },
    MediaEngineHost: () => null,
  };
}
