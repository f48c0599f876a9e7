import { convertToDb } from '@/lib/audio/levels';
import { PCM_SAMPLE_RATE } from '@/lib/media/media-types';
import { SECOND_MS } from '@/shared/units';

import type { TimeRange } from './cue-edits';

const FRAME_DURATION_MS = 20;
const FRAME_SAMPLE_COUNT = (PCM_SAMPLE_RATE * FRAME_DURATION_MS) / SECOND_MS;
/** A prime, so that a steady tone is not sampled in one phase. Skipping samples keeps the loop cheap without a JIT. */
const SAMPLE_STRIDE = 3;
export const PCM_FULL_SCALE = 0x8000;

/** Speech is this much louder than the room, and at least MIN_SPEECH_DB. */
const MIN_CONTRAST_DB = 8;
const MIN_SPEECH_DB = -55;
/** The threshold's position from the noise floor (0) to the loud frames (1). */
const THRESHOLD_FRACTION = 0.35;
const MIN_PAUSE_MS = 200;
const MIN_SPEECH_MS = 120;

/** Returns the level in dBFS of each 20 ms of `samples`, which are mono at PCM_SAMPLE_RATE. */
export function measureFrameLevels(samples: Int16Array): number[] {
  const levelsDb: number[] = [];
  for (let offset = 0; offset + FRAME_SAMPLE_COUNT <= samples.length; offset += FRAME_SAMPLE_COUNT) {
    let squareSum = 0;
    for (let index = offset; index < offset + FRAME_SAMPLE_COUNT; index += SAMPLE_STRIDE) {
      const sample = samples[index] ?? 0;
      squareSum += sample * sample;
    }
    levelsDb.push(convertToDb(Math.sqrt((squareSum * SAMPLE_STRIDE) / FRAME_SAMPLE_COUNT) / PCM_FULL_SCALE));
  }
  return levelsDb;
}

/** Joins ranges that are less than `minGapMs` apart, as long as the result lasts at most `maxDurationMs`. */
export function joinRanges(ranges: readonly TimeRange[], minGapMs: number, maxDurationMs = Infinity): TimeRange[] {
  const joined: TimeRange[] = [];
  for (const range of ranges) {
    const last = joined.at(-1);
    const canJoin = last && range.startMs - last.endMs < minGapMs && range.endMs - last.startMs <= maxDurationMs;
    if (canJoin) last.endMs = range.endMs;
    else joined.push({ ...range });
  }
  return joined;
}

/** Returns the ranges whose level stands out from the room's noise. */
export function findSpeechRanges(levelsDb: readonly number[], maxDurationMs = Infinity): TimeRange[] {
  const sortedDb = Float32Array.from(levelsDb).sort();
  const getPercentileDb = (fraction: number) => sortedDb[Math.floor(sortedDb.length * fraction)] ?? MIN_SPEECH_DB;
  const noiseDb = getPercentileDb(0.05);
  const marginDb = Math.max(MIN_CONTRAST_DB, (getPercentileDb(0.98) - noiseDb) * THRESHOLD_FRACTION);
  const thresholdDb = Math.max(MIN_SPEECH_DB, noiseDb + marginDb);
  const loudFrames = levelsDb.flatMap((levelDb, index) =>
    levelDb >= thresholdDb ? { startMs: index * FRAME_DURATION_MS, endMs: (index + 1) * FRAME_DURATION_MS } : [],
  );
  const ranges = joinRanges(loudFrames, MIN_PAUSE_MS, maxDurationMs);
  return ranges.filter(({ startMs, endMs }) => endMs - startMs >= MIN_SPEECH_MS);
}

/** Returns the parts of `ranges` that lie inside `window`. */
export function clipRanges(ranges: readonly TimeRange[], window: TimeRange): TimeRange[] {
  return ranges
    .filter(({ startMs, endMs }) => endMs > window.startMs && startMs < window.endMs)
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, window.startMs),
      endMs: Math.min(endMs, window.endMs),
    }));
}
