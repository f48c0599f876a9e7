import { VideoSampleSink, type VideoSample } from 'mediabunny';

import { createDamagedError, type MediaSource } from './source';

/** Times are whole milliseconds, so the time of a frame can be rounded to just before it. */
export const TIME_TOLERANCE_SEC = 0.001;

/** Yields the frame that is on screen at each of the ascending `timesSec`. A frame is valid until the next is read. */
export async function* readFrames(source: MediaSource, timesSec: number[]) {
  const clampedTimesSec = timesSec.map((timeSec) => Math.max(timeSec, source.startSec));
  let index = 0;
  try {
    for await (const frame of new VideoSampleSink(source.videoTrack).samplesAtTimestamps(clampedTimesSec)) {
      if (!frame) throw new Error(`No frame was decoded at ${timesSec[index]} s`);
      try {
        yield { frame, index, timeSec: timesSec[index++] ?? 0 };
      } finally {
        frame.close();
      }
    }
  } catch (cause) {
    throw createDamagedError(cause);
  }
}

/** Calls `handleFrame` with the frame that is on screen at `timeSec`. */
export async function withFrame(source: MediaSource, timeSec: number, handleFrame: (frame: VideoSample) => void) {
  for await (const { frame } of readFrames(source, [timeSec + TIME_TOLERANCE_SEC])) handleFrame(frame);
}
