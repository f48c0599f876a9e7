import { VideoSampleSink } from 'mediabunny';

import { createCanvasContext, releaseCanvas } from './canvas';
import { createDamagedError, type MediaSource } from './source';

/** Times are whole milliseconds, so the time of a frame can be rounded to just before it. */
export const TIME_TOLERANCE_SEC = 0.001;

/**
 * Yields the picture that is on screen at each of the ascending `timesSec`: upright, with square pixels, in sRGB.
 * It is valid until the next is read. Converting a frame once and cropping the result is several times as fast as
 * drawing the frame for each ratio, and avoids WebKit's bug of ignoring a video frame's source rectangle.
 */
export async function* readFrames(source: MediaSource, timesSec: number[]) {
  const context = createCanvasContext(source.size, { alpha: false });
  const clampedTimesSec = timesSec.map((timeSec) => Math.max(timeSec, source.startSec));
  let index = 0;
  try {
    for await (const frame of new VideoSampleSink(source.videoTrack).samplesAtTimestamps(clampedTimesSec)) {
      const timeSec = timesSec[index] ?? 0;
      if (!frame) throw new Error(`No frame was decoded at ${timeSec} s`);
      frame.draw(context, 0, 0, source.size.width, source.size.height);
      frame.close();
      yield { picture: context.canvas, index, timeSec };
      index += 1;
    }
  } catch (cause) {
    throw createDamagedError(cause);
  } finally {
    releaseCanvas(context);
  }
}

/** Calls `handlePicture` with the picture that is on screen at `timeSec`. */
export async function withFrame(
  source: MediaSource,
  timeSec: number,
  handlePicture: (picture: HTMLCanvasElement) => void,
) {
  for await (const { picture } of readFrames(source, [timeSec + TIME_TOLERANCE_SEC])) handlePicture(picture);
}
