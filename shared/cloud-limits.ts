import { MEGABYTE, MINUTE_MS } from './units';

// Every limit is inclusive.
export const QUOTA_BYTES = 300 * MEGABYTE;
export const ROOM_VIDEO_LIMITS = { maxSizeBytes: 30 * MEGABYTE, maxDurationSec: 300, maxLabelLength: 60 } as const;
export const ROOM_LIMITS = { maxVideoCount: 3, minExpiryDays: 1, maxExpiryDays: 30, maxNameLength: 80 } as const;
export const POSTER_LIMITS = { maxSizeBytes: 5 * MEGABYTE } as const;
export const PIN_LENGTH = 6;
export const PIN_LIMITS = { maxFailureCount: 5, windowMs: 15 * MINUTE_MS, lockMs: 15 * MINUTE_MS } as const;
export const NOTE_LIMITS = { maxTextLength: 500, maxNameLength: 40 } as const;
export const REPORT_LIMITS = { hidingReportCount: 3, maxDetailsLength: 500 } as const;
export const PROFILE_LIMITS = {
  maxNameLength: 80,
  maxBioLength: 1000,
  maxSkillCount: 20,
  maxSkillLength: 40,
  maxPhotoCount: 10,
  maxPhotoSidePixels: 1800,
} as const;
export const PASSWORD_LIMITS = { minLength: 8, maxLength: 200 } as const;
export const CODE_LENGTH = 6;
export const CODE_LIMITS = { lifetimeMs: 15 * MINUTE_MS, maxAttemptCount: 5 } as const;
export const MAX_JSON_BYTES = 100_000;
