import type { Crop, DraftContent } from '@/lib/draft/draft';
import { getCropRect, getCropSize, type Size } from '@/lib/export/crop';
import { clamp } from '@/lib/math';
import type { Ratio } from '@/shared/ratio';

const MAX_ZOOM = 4;

export interface CropContext {
  source: Size;
  ratio: Ratio;
  /** Source time. A tracked crop becomes manual where it is at this time. */
  atMs: number;
}

export interface CropMovement {
  /** How far the picture moves, as fractions of the output frame. */
  deltaX?: number;
  deltaY?: number;
  /** Multiplies the zoom. */
  scale?: number;
}

/** Returns the manual crop that results from moving the picture of `crop`. It never leaves the source. */
export function moveCrop(crop: Crop, { source, ratio, atMs }: CropContext, movement: CropMovement): Crop {
  'worklet';
  const { deltaX = 0, deltaY = 0, scale = 1 } = movement;
  const rect = getCropRect(crop, source, ratio, atMs);
  const zoom = clamp(crop.zoom * scale, 1, MAX_ZOOM);
  const { width, height } = getCropSize({ mode: 'manual', zoom }, source, ratio);
  const centerX = clamp(rect.x + rect.width / 2 - deltaX * width, width / 2, 1 - width / 2);
  const centerY = clamp(rect.y + rect.height / 2 - deltaY * height, height / 2, 1 - height / 2);
  return { mode: 'manual', zoom, keyframes: [{ atMs: 0, centerX, centerY }] };
}

export function changeCropMode(crop: Crop, mode: Crop['mode'], context: CropContext): Crop {
  if (mode === crop.mode) return crop;
  return mode === 'manual' ? moveCrop(crop, context, {}) : { mode, zoom: 1, keyframes: [] };
}

export function applyCrop(content: DraftContent, ratio: Ratio, crop: Crop): DraftContent {
  return crop === content.crop[ratio] ? content : { ...content, crop: { ...content.crop, [ratio]: crop } };
}
