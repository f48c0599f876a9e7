import { Quality, VideoSampleSource } from 'mediabunny';

import type { RenderOutput, RenderResult } from '@/lib/media/protocol';
import { UserError } from '@/lib/user-error';
import { SECOND_MS } from '@/shared/units';

import { createAudioStream } from './audio/audio-stream';
import { createFrameCapture } from './capture-frame';
import { createCompositor } from './compositor';
import { readFrames } from './frames';
import type { HostFiles } from './host-files';
import { startMp4Files } from './mp4-writer';
import { createTimeline, type OpenClip } from './timeline';

/** Source audio up to this multiple of the planned bitrate is copied, since encoding it again would save little. */
const MAX_AUDIO_COPY_FACTOR = 1.25;

/** Encoders report a refusal in different ways and at different times. The app then asks for less. */
function throwEncoderError(cause: unknown): never {
  throw new UserError('media.error.encoderUnavailable', {}, { cause });
}

/** Decodes `clips` once and encodes every output from those frames, yielding the output time that it has reached. */
export async function* encodeVideos(
  files: HostFiles,
  clips: OpenClip[],
  outputs: RenderOutput[],
  audioBitrate: number,
): AsyncGenerator<number, RenderResult[]> {
  const { segments, frameRate, frameCount, durationSec } = await createTimeline(clips);
  const maxCopyBitrate = audioBitrate * MAX_AUDIO_COPY_FACTOR;
  const audio = await createAudioStream(segments, { bitrate: audioBitrate, maxCopyBitrate });
  const tracks = outputs.map(({ ratio, width, height, videoBitrate, fileId }) => {
    const compositor = createCompositor(ratio, { width, height });
    const source = new VideoSampleSource({ codec: 'avc', quality: new Quality({ bitrate: videoBitrate }) });
    const captureFrame = createFrameCapture(compositor.canvas);
    const metadata = { frameRate, maximumPacketCount: frameCount };
    return { compositor, captureFrame, source, metadata, target: files.createTarget(fileId) };
  });
  const mp4Files = await startMp4Files(tracks, audio);
  try {
    for (const segment of segments) {
      for await (const { picture, index, timeSec } of readFrames(segment.source, segment.frameTimesSec)) {
        const outputSec = segment.outputStartSec + index / frameRate;
        await mp4Files.writeAudioUntil(outputSec);
        tracks.forEach(({ compositor }) => compositor.drawFrame(picture, segment, timeSec * SECOND_MS));
        const additions = tracks.map(async ({ captureFrame, source }) => {
          const frame = await captureFrame(outputSec, 1 / frameRate);
          await source.add(frame).finally(() => frame.close());
        });
        await Promise.all(additions).catch(throwEncoderError);
        yield outputSec;
      }
      await mp4Files.writeAudioUntil(segment.outputEndSec);
      // Frees the clip's cache, so that memory does not grow with the number of clips.
      if (segments.length > 1) segment.source.close();
    }
    await mp4Files.finalize().catch(throwEncoderError);
    const durationMs = Math.round(durationSec * SECOND_MS);
    return outputs.map(({ fileId, width, height }) => ({ fileId, width, height, durationMs, isPacketCopy: false }));
  } finally {
    await mp4Files.dispose();
    tracks.forEach(({ compositor }) => compositor.dispose());
  }
}
