import { getShortSide } from '@/lib/export/bitrate';
import type { MediaInfo } from '@/lib/media/media-types';
import { UserError } from '@/lib/user-error';
import { TAKE_LIMITS } from '@/shared/input-limits';
import { SECOND_MS } from '@/shared/units';

import { withFrame } from './frames';
import type { MediaSource } from './source';

export async function probeSource(source: MediaSource, sizeBytes: number): Promise<MediaInfo> {
  const { size, frameRate, audioTrack } = source;
  const durationMs = Math.round(source.endSec * SECOND_MS);
  if (durationMs > TAKE_LIMITS.maxDurationSec * SECOND_MS) {
    throw new UserError('media.error.tooLong', { maxMinutes: TAKE_LIMITS.maxDurationSec / 60 });
  }
  if (Math.max(size.width, size.height) > TAKE_LIMITS.maxLongSide || getShortSide(size) > TAKE_LIMITS.maxShortSide) {
    throw new UserError('media.error.resolutionTooHigh');
  }
  // A decoder can accept a configuration and still fail on the data.
  await withFrame(source, 0, () => {});
  return { ...size, durationMs, sizeBytes, frameRate, hasAudio: audioTrack !== null };
}
