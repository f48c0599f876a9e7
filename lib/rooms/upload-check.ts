import { ROOM_LIMITS, ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';

interface UploadCandidate {
  sizeBytes: number;
  durationSec: number;
}

export interface RoomCapacity {
  /** The room's videos, including uploads in progress. */
  videoCount: number;
  /** The account's free quota, less uploads in progress. */
  remainingBytes: number;
}

export const sumSizes = (items: readonly { sizeBytes: number }[]) =>
  items.reduce((totalBytes, item) => totalBytes + item.sizeBytes, 0);

/** Returns the limit that `video` exceeds in any room. The duration comes first, since no smaller copy would fix it. */
export function findVideoLimit({ sizeBytes, durationSec }: UploadCandidate) {
  if (durationSec > ROOM_VIDEO_LIMITS.maxDurationSec) return 'video_too_long';
  return sizeBytes > ROOM_VIDEO_LIMITS.maxSizeBytes ? 'video_too_large' : null;
}

/** Returns why the server would refuse to add all of `videos`, and the video at fault if there is one. */
export function findUploadRefusal<Video extends UploadCandidate>(videos: Video[], capacity: RoomCapacity) {
  for (const video of videos) {
    const code = findVideoLimit(video);
    if (code) return { code, video } as const;
  }
  if (capacity.videoCount + videos.length > ROOM_LIMITS.maxVideoCount) return { code: 'room_full' } as const;
  return sumSizes(videos) > capacity.remainingBytes ? ({ code: 'quota_exceeded' } as const) : null;
}
