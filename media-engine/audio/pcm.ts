import type { InputAudioTrack } from 'mediabunny';

import { createDamagedError } from '@/media-engine/source';

import { decodeAudio, MAX_TIMESTAMP_JITTER_SEC } from './decode-audio';

export interface PcmFormat {
  sampleRate: number;
  numberOfChannels: number;
}

/** Audio is decoded from this long before a range, so that the decoder has settled at its start. */
const PRE_ROLL_SEC = 0.2;
/** Each window also holds the first frames of the next, which resampling interpolates towards. */
const OVERLAP_FRAME_COUNT = 16;

const createWindow = ({ sampleRate, numberOfChannels }: PcmFormat) =>
  new AudioBuffer({ sampleRate, numberOfChannels, length: sampleRate + OVERLAP_FRAME_COUNT });

/** Copies `source` from `firstFrame` on, so that its frame 0 falls on frame `offset` of `target`. */
function copyFrames(target: AudioBuffer, source: AudioBuffer, offset: number, firstFrame = 0): void {
  const startFrame = Math.max(firstFrame, -offset);
  if (startFrame >= source.length || offset + startFrame >= target.length) return;
  for (let channel = 0; channel < Math.min(source.numberOfChannels, target.numberOfChannels); channel++) {
    target.copyToChannel(source.getChannelData(channel).subarray(startFrame), channel, offset + startFrame);
  }
}

/** Yields one window per second from `startSec`, in the track's own format, with silence in its gaps. */
async function* readSourceWindows(track: InputAudioTrack, startSec: number, endSec: number) {
  let window: AudioBuffer | undefined;
  let windowStartFrame = 0;
  let endFrame = -Infinity;
  for await (const audio of decodeAudio(track, startSec - PRE_ROLL_SEC, endSec)) {
    const { buffer, firstValidFrame } = audio;
    const { sampleRate } = buffer;
    const timestampFrame = Math.round((audio.startSec - startSec) * sampleRate);
    const isContiguous = Math.abs(timestampFrame + firstValidFrame - endFrame) <= MAX_TIMESTAMP_JITTER_SEC * sampleRate;
    const startFrame = isContiguous ? endFrame - firstValidFrame : timestampFrame;
    endFrame = startFrame + buffer.length;
    window ??= createWindow(buffer);
    copyFrames(window, buffer, startFrame - windowStartFrame, firstValidFrame);
    while (endFrame >= windowStartFrame + window.length) {
      yield window;
      const nextWindow = createWindow(buffer);
      copyFrames(nextWindow, window, -sampleRate);
      window = nextWindow;
      windowStartFrame += sampleRate;
      copyFrames(window, buffer, startFrame - windowStartFrame, firstValidFrame);
    }
  }
  if (window) yield window;
}

/** Resamples and mixes the start of `window` to `length` frames of `format`. */
function convertWindow(window: AudioBuffer, format: PcmFormat, length: number): Promise<AudioBuffer> {
  const context = new OfflineAudioContext({ ...format, length });
  const node = new AudioBufferSourceNode(context, { buffer: window });
  node.connect(context.destination);
  node.start();
  return context.startRendering();
}

/** Yields exactly `frameCount` frames of `format` from `startSec`, a second at a time. Missing audio is silence. */
export async function* readPcm(track: InputAudioTrack | null, startSec: number, frameCount: number, format: PcmFormat) {
  const windows = track && readSourceWindows(track, startSec, startSec + frameCount / format.sampleRate);
  try {
    for (let frame = 0; frame < frameCount; frame += format.sampleRate) {
      const length = Math.min(format.sampleRate, frameCount - frame);
      const window = (await windows?.next())?.value;
      yield window ? await convertWindow(window, format, length) : new AudioBuffer({ ...format, length });
    }
  } catch (cause) {
    throw createDamagedError(cause);
  } finally {
    await windows?.return();
  }
}
