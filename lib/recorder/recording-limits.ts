import { UserError } from '@/lib/user-error';
import { TAKE_LIMITS } from '@/shared/input-limits';
import { MEGABYTE } from '@/shared/units';

export interface RecordingLimits {
  maxDurationSec: number;
  maxSizeBytes: number;
}

/** Left free for the database, the thumbnail and the system. */
const RESERVED_BYTES = 100 * MEGABYTE;
/** About 20 seconds of video. */
const MIN_RECORDING_BYTES = 25 * MEGABYTE;

/**
 * Returns the limits at which the camera ends the file by itself, while it is still valid and can be saved.
 * Saving copies the file, so a recording may use half of `freeBytes`.
 */
export function computeRecordingLimits(freeBytes: number): RecordingLimits {
  const usableBytes = Math.floor((freeBytes - RESERVED_BYTES) / 2);
  if (usableBytes < MIN_RECORDING_BYTES) throw new UserError('common.error.storageFull');
  // The camera overshoots a limit by a few frames, and a take past TAKE_LIMITS is refused.
  return {
    maxDurationSec: TAKE_LIMITS.maxDurationSec - 1,
    maxSizeBytes: Math.min(usableBytes, TAKE_LIMITS.maxSizeBytes - 10 * MEGABYTE),
  };
}
