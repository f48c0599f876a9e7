import type { Crop, CropKeyframe } from '@/lib/draft/draft';
import { clamp } from '@/lib/math';
import { ASPECT_RATIOS, type Ratio } from '@/shared/ratio';

// Every function here is a worklet, so the editor calls per frame what the export calls.

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Size {
  x: number;
  y: number;
}

export type CropCenter = Pick<CropKeyframe, 'centerX' | 'centerY'>;

/** Interpolates `keyframes`, which are sorted by time, linearly. Outside them the nearest one holds. */
export function interpolateCropCenter(keyframes: readonly CropKeyframe[], atMs: number): CropCenter {
  'worklet';
  let lowIndex = 0;
  let highIndex = keyframes.length - 1;
  while (highIndex - lowIndex > 1) {
    const middleIndex = (lowIndex + highIndex) >> 1;
    if ((keyframes[middleIndex]?.atMs ?? 0) <= atMs) lowIndex = middleIndex;
    else highIndex = middleIndex;
  }
  const previous = keyframes[lowIndex];
  const next = keyframes[highIndex];
  if (!previous || !next) return { centerX: 0.5, centerY: 0.5 };
  const fraction =
    atMs >= next.atMs ? 1 : atMs <= previous.atMs ? 0 : (atMs - previous.atMs) / (next.atMs - previous.atMs);
  return {
    centerX: previous.centerX + (next.centerX - previous.centerX) * fraction,
    centerY: previous.centerY + (next.centerY - previous.centerY) * fraction,
  };
}

/** Returns the size of the crop as fractions of the upright `source`. In `fit` mode one side exceeds 1. */
export function getCropSize(crop: Pick<Crop, 'mode' | 'zoom'>, source: Size, ratio: Ratio): Size {
  'worklet';
  const relativeAspect = ASPECT_RATIOS[ratio] / (source.width / source.height);
  if (crop.mode === 'fit') return { width: Math.max(1, relativeAspect), height: Math.max(1, 1 / relativeAspect) };
  return { width: Math.min(1, relativeAspect) / crop.zoom, height: Math.min(1, 1 / relativeAspect) / crop.zoom };
}

/** Returns the region that the output shows at source time `atMs`, as fractions of the upright `source`. */
export function getCropRect(crop: Crop, source: Size, ratio: Ratio, atMs: number): Rect {
  'worklet';
  const { width, height } = getCropSize(crop, source, ratio);
  if (crop.mode === 'fit') return { x: (1 - width) / 2, y: (1 - height) / 2, width, height };
  const { centerX, centerY } = interpolateCropCenter(crop.keyframes, atMs);
  return { x: clamp(centerX - width / 2, 0, 1 - width), y: clamp(centerY - height / 2, 0, 1 - height), width, height };
}

/** Returns where to draw the whole source picture, in the units of `frame`, so that the frame shows `cropRect`. */
export function getPictureRect(cropRect: Rect, frame: Size): Rect {
  'worklet';
  const width = frame.width / cropRect.width;
  const height = frame.height / cropRect.height;
  return { x: -cropRect.x * width, y: -cropRect.y * height, width, height };
}

/** Aspect ratios within this fraction of each other count as equal: 854×480 is 16:9. */
const ASPECT_TOLERANCE = 0.005;

/** Returns whether the output shows exactly the whole source picture. */
export function isIdentityCrop(crop: Pick<Crop, 'mode' | 'zoom'>, source: Size, ratio: Ratio): boolean {
  'worklet';
  const { width, height } = getCropSize(crop, source, ratio);
  return Math.abs(width - 1) <= ASPECT_TOLERANCE && Math.abs(height - 1) <= ASPECT_TOLERANCE;
}
