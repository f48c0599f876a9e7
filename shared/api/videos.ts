import { z } from 'zod';

import { ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';

import { createTextSchema, type Endpoint } from './endpoint';
import { ROOM_CLOSED_REASONS, roomVideoSchema } from './rooms';

export const quotaSchema = z.object({ limitBytes: z.int(), usedBytes: z.int(), remainingBytes: z.int() });
export type Quota = z.infer<typeof quotaSchema>;

export const storedVideoSchema = roomVideoSchema.extend({
  roomTitle: z.string(),
  roomClosedReason: z.enum(ROOM_CLOSED_REASONS).nullable(),
});
export type StoredVideo = z.infer<typeof storedVideoSchema>;

export const videoEndpoints = {
  /** Requires the hosting conditions. */
  uploadVideo: {
    method: 'POST',
    path: '/rooms/:roomId/videos',
    access: 'account',
    fileField: 'file',
    body: z.object({ label: createTextSchema(ROOM_VIDEO_LIMITS.maxLabelLength).default('') }),
    response: z.object({ video: roomVideoSchema, quota: quotaSchema }),
  },
  /** Takes a JPEG, PNG or WebP picture, which the server re-encodes. It does not count toward the quota. */
  uploadPoster: {
    method: 'POST',
    path: '/rooms/:roomId/videos/:videoId/poster',
    access: 'account',
    fileField: 'file',
    response: roomVideoSchema,
  },
  deleteVideo: { method: 'DELETE', path: '/rooms/:roomId/videos/:videoId', access: 'account', response: quotaSchema },
  getQuota: { method: 'GET', path: '/quota', access: 'account', response: quotaSchema },
  /** Every video of the account, largest first, including those in closed rooms. */
  getStorage: {
    method: 'GET',
    path: '/storage',
    access: 'account',
    response: z.object({ quota: quotaSchema, videos: z.array(storedVideoSchema) }),
  },
} as const satisfies Record<string, Endpoint>;
