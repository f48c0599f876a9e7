import { formatTimecode } from '@/shared/format';
import { SECOND_MS } from '@/shared/units';

/** Returns the start of the frame nearest to `atMs`, rounded up to a millisecond so that it lies inside that frame. */
export function snapToFrame(atMs: number, frameDurationMs: number): number {
  'worklet';
  const frameStartMs = Math.round(atMs / frameDurationMs) * frameDurationMs;
  // Rounding to a microsecond first keeps 100.00000000000001 from becoming 101.
  return Math.ceil(Math.round(frameStartMs * 1000) / 1000);
}

/** Returns a time inside the last frame that a trim keeps, since `trimOutMs` is exclusive. */
export function getLastKeptMs(trimOutMs: number): number {
  'worklet';
  return trimOutMs - 1;
}

/** Formats `atMs` with hundredths of a second, such as 1:48.20, which tells neighbouring frames apart. */
export function formatPreciseTimecode(atMs: number): string {
  const hundredths = Math.floor((atMs % SECOND_MS) / 10);
  return `${formatTimecode(atMs)}.${String(hundredths).padStart(2, '0')}`;
}
