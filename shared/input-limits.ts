import { MEGABYTE } from './units';

// Every limit is inclusive.
export const BRIEF_LIMITS = { maxSizeBytes: 50 * MEGABYTE, maxPageCount: 200, maxCharacterCount: 500_000 } as const;
export const TAKE_LIMITS = {
  maxSizeBytes: 4000 * MEGABYTE,
  maxDurationSec: 60 * 60,
  maxLongSide: 4096,
  maxShortSide: 2160,
} as const;
export const PHOTO_LIMITS = { maxSizeBytes: 25 * MEGABYTE, maxPixelCount: 64_000_000 } as const;
export const SUBTITLE_FILE_LIMITS = { maxSizeBytes: 2 * MEGABYTE, maxCueCount: 5000 } as const;
export const MAX_TITLE_LENGTH = 120;
