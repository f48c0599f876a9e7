/** A small upright picture. `pixels` holds RGBA bytes row by row, as a canvas returns them. */
export interface SmallFrame {
  width: number;
  height: number;
  pixels: Uint8Array | Uint8ClampedArray;
}

export interface SampledFrame extends SmallFrame {
  /** Source time. */
  atMs: number;
}

const TRACKING_LONG_SIDE = 96;
/** The coach runs on the app's own thread, without a JIT, so its frames have fewer than half the pixels. */
export const COACH_LONG_SIDE = 64;
const MIN_SAMPLE_INTERVAL_MS = 250;
/** Bounds the time and the memory (10 MB at 16:9) of tracking a take of any length. */
const MAX_SAMPLE_COUNT = 480;

/** Returns the size to which a picture of `width` by `height` is reduced for analysis. */
export function getSampleSize({ width, height }: { width: number; height: number }, longSide = TRACKING_LONG_SIDE) {
  const scale = longSide / Math.max(width, height);
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}

/** Returns the ascending source times at which the range from `startMs` to `endMs` is sampled. */
export function getSampleTimesMs(startMs: number, endMs: number): number[] {
  const intervalMs = Math.max(MIN_SAMPLE_INTERVAL_MS, (endMs - startMs) / MAX_SAMPLE_COUNT);
  const sampleCount = Math.max(1, Math.min(MAX_SAMPLE_COUNT, Math.ceil((endMs - startMs) / intervalMs)));
  return Array.from({ length: sampleCount }, (_, index) => Math.round(startMs + index * intervalMs));
}
