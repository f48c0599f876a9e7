import { clamp } from '@/lib/math';
import { getPcmSampleCount, PCM_SAMPLE_RATE, type SourceRange } from '@/lib/media/media-types';
import { throwIfCancelled } from '@/lib/user-error';
import type { MediaSource } from '@/media-engine/source';
import { SECOND_MS } from '@/shared/units';

import { readPcm } from './pcm';

/** Web Audio resamples without a low-pass filter, so each sample is the mean of this many at a higher rate. */
const OVERSAMPLING = 3;
const MAX_SAMPLE_VALUE = 32_767;

export async function extractAudio(source: MediaSource, range: Omit<SourceRange, 'uri'>, signal: AbortSignal) {
  const samples = new Int16Array(getPcmSampleCount(range));
  const format = { sampleRate: PCM_SAMPLE_RATE * OVERSAMPLING, numberOfChannels: 1 };
  let sampleIndex = 0;
  for await (const buffer of readPcm(
    source.audioTrack,
    range.startMs / SECOND_MS,
    samples.length * OVERSAMPLING,
    format,
  )) {
    throwIfCancelled(signal);
    const values = buffer.getChannelData(0);
    for (let start = 0; start < values.length; start += OVERSAMPLING) {
      let total = 0;
      for (let offset = 0; offset < OVERSAMPLING; offset++) total += values[start + offset] ?? 0;
      samples[sampleIndex++] = Math.round(clamp(total / OVERSAMPLING, -1, 1) * MAX_SAMPLE_VALUE);
    }
  }
  return samples;
}
