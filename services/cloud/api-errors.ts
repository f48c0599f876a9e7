import { UserError } from '@/lib/user-error';
import type { MessageParameters } from '@/locales/translator';
import type { Refusal, RefusalCode } from '@/shared/api/refusals';
import { ROOM_LIMITS, ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';
import { MEGABYTE, MINUTE_MS, SECOND_MS } from '@/shared/units';

/** The server gave no answer: there is no connection, or the request timed out. */
export class OfflineError extends UserError {
  constructor(options?: ErrorOptions) {
    super('common.error.offline', {}, options);
    this.name = 'OfflineError';
  }
}

const convertToMinutes = (durationSec: number) => Math.ceil((durationSec * SECOND_MS) / MINUTE_MS);

function getMessageParameters(refusal: Refusal): MessageParameters {
  switch (refusal.code) {
    case 'rate_limited':
      return { count: convertToMinutes(refusal.retryAfterSec) };
    case 'room_full':
      return { maxCount: ROOM_LIMITS.maxVideoCount };
    case 'video_too_large':
      return { maxMegabytes: ROOM_VIDEO_LIMITS.maxSizeBytes / MEGABYTE };
    case 'video_too_long':
      return { maxMinutes: convertToMinutes(ROOM_VIDEO_LIMITS.maxDurationSec) };
    default:
      return {};
  }
}

/** A refused request. The user sees the catalog message `account.refusal.<code>`, which every code must have. */
export class RefusalError extends UserError {
  constructor(readonly refusal: Refusal) {
    super(`account.refusal.${refusal.code}`, getMessageParameters(refusal));
    this.name = 'RefusalError';
  }
}

export const isRefusal = (error: unknown, code: RefusalCode) =>
  error instanceof RefusalError && error.refusal.code === code;
