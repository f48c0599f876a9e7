import type { Ratio } from '@/shared/ratio';

import type { Rect, Size } from './crop';

/** The output size of each ratio at full quality, in pixels. */
export const FULL_SIZES: Record<Ratio, Size> = {
  '16:9': { width: 1920, height: 1080 },
  '9:16': { width: 1080, height: 1920 },
  '4:5': { width: 1080, height: 1350 },
};

/** The region that captions stay in, as fractions of the output frame. */
export const SAFE_ZONES: Record<Ratio, Rect> = {
  // The title area of SMPTE ST 2046-1.
  '16:9': { x: 0.05, y: 0.05, width: 0.9, height: 0.9 },
  // Margins of 288 (top), 672 (bottom), 120 (left) and 192 (right) pixels clear Reels, Shorts and TikTok together.
  '9:16': { x: 120 / 1080, y: 288 / 1920, width: 768 / 1080, height: 960 / 1920 },
  '4:5': { x: 0.06, y: 0.05, width: 0.88, height: 0.85 },
};

/** Places a caption in the safe zone: `positionY` 0 is its top and 1 its bottom. Units are fractions of the frame. */
export function getCaptionRect({ width, height }: Size, ratio: Ratio, positionY: number): Rect {
  'worklet';
  const zone = SAFE_ZONES[ratio];
  return { x: zone.x + (zone.width - width) / 2, y: zone.y + (zone.height - height) * positionY, width, height };
}
