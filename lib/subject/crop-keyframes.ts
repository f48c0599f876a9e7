import type { CropKeyframe } from '@/lib/draft/draft';
import { clamp } from '@/lib/math';

import type { SubjectSample } from './subject';

/** The crop's size as fractions of the source picture. */
export interface CropSize {
  width: number;
  height: number;
}

/** The subject may move by this fraction of the crop's size to either side before the crop follows. */
const DEAD_ZONE = 0.13;
/** The space above the head, as a fraction of the crop's height. */
const HEADROOM = 0.12;
/** The crop waits this long for a lost subject before it returns to the centre. */
const MAX_HOLD_MS = 3000;
/** The weights that ease a position over its neighbouring samples. */
const EASING_KERNEL = [1, 3, 4, 3, 1];
const CENTER = 0.5;

/** Replaces each null with the nearest known position within MAX_HOLD_MS, else with the centre. */
function fillGaps(positions: (number | null)[], timesMs: number[]): number[] {
  const known = positions.flatMap((position, index) => (position === null ? [] : [{ position, index }]));
  let nextKnownIndex = 0;
  return positions.map((position, index) => {
    if (position !== null) {
      nextKnownIndex += 1;
      return position;
    }
    const getDistanceMs = (other: { index: number }) => Math.abs((timesMs[other.index] ?? 0) - (timesMs[index] ?? 0));
    const [nearest] = known
      .slice(Math.max(0, nextKnownIndex - 1), nextKnownIndex + 1)
      .filter((other) => getDistanceMs(other) <= MAX_HOLD_MS || Math.abs(other.index - index) === 1)
      .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
    return nearest?.position ?? CENTER;
  });
}

/** Splits `positions` into runs that stay within `tolerance` of one value, and returns that value for each. */
function holdPositions(positions: number[], tolerance: number): number[] {
  const held: number[] = [];
  let run: number[] = [];
  const closeRun = () => {
    const middle = (Math.min(...run) + Math.max(...run)) / 2;
    held.push(...run.map(() => middle));
    run = [];
  };
  for (const position of positions) {
    if (Math.max(position, ...run) - Math.min(position, ...run) > 2 * tolerance) closeRun();
    run.push(position);
  }
  closeRun();
  return held;
}

function easePositions(positions: number[]): number[] {
  const radius = (EASING_KERNEL.length - 1) / 2;
  const totalWeight = EASING_KERNEL.reduce((sum, weight) => sum + weight);
  return positions.map((_, index) => {
    const getNeighbor = (offset: number) =>
      positions[clamp(index + offset - radius, 0, positions.length - 1)] ?? CENTER;
    const sum = EASING_KERNEL.reduce((total, weight, offset) => total + weight * getNeighbor(offset), 0);
    return Math.round((sum / totalWeight) * 10_000) / 10_000;
  });
}

function computeAxisPath(targets: (number | null)[], timesMs: number[], cropExtent: number): number[] {
  const margin = Math.min(CENTER, cropExtent / 2);
  const positions = fillGaps(targets, timesMs).map((position) => clamp(position, margin, 1 - margin));
  return easePositions(holdPositions(positions, cropExtent * DEAD_ZONE));
}

/** Returns at least one keyframe for a crop of `cropSize` that holds while the subject does and eases when it moves. */
export function computeCropKeyframes(samples: SubjectSample[], cropSize: CropSize): CropKeyframe[] {
  if (samples.length === 0) return [{ atMs: 0, centerX: CENTER, centerY: CENTER }];
  const timesMs = samples.map(({ atMs }) => atMs);
  const targetsX = samples.map(({ box }) => box?.headX ?? null);
  const targetsY = samples.map(({ box }) => box && box.top + cropSize.height * (CENTER - HEADROOM));
  const pathX = computeAxisPath(targetsX, timesMs, cropSize.width);
  const pathY = computeAxisPath(targetsY, timesMs, cropSize.height);
  const hasSamePosition = (first: number, second: number) =>
    pathX[first] === pathX[second] && pathY[first] === pathY[second];

  return timesMs
    .map((atMs, index) => ({ atMs, centerX: pathX[index] ?? CENTER, centerY: pathY[index] ?? CENTER }))
    .filter((_, index) => {
      const isLast = index === timesMs.length - 1;
      return !hasSamePosition(index, index - 1) || (!isLast && !hasSamePosition(index, index + 1));
    });
}
