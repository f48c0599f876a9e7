import { z } from 'zod';

import { PIN_LENGTH, ROOM_LIMITS } from '@/shared/cloud-limits';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';
import { RATIOS } from '@/shared/ratio';

import { createTextSchema, emptyResponseSchema, timestampSchema, type Endpoint } from './endpoint';

/** `reported`: hidden until a moderator decides. `taken_down`: by a moderator. `hosting_lapsed`: see getHostingBlockers. */
export const ROOM_CLOSED_REASONS = ['revoked', 'taken_down', 'reported', 'expired', 'hosting_lapsed'] as const;
export type RoomClosedReason = (typeof ROOM_CLOSED_REASONS)[number];

export const pinSchema = z.string().length(PIN_LENGTH).regex(/^\d+$/);

export const roomVideoSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  label: z.string(),
  ratio: z.enum(RATIOS),
  sizeBytes: z.int(),
  durationSec: z.number(),
  noteCount: z.int(),
  /** Signed URLs, which need no bearer token. They are valid for one to two hours and change once an hour. */
  playbackUrl: z.string(),
  posterUrl: z.string().nullable(),
  createdAt: timestampSchema,
});
export type RoomVideo = z.infer<typeof roomVideoSchema>;

export const roomSchema = z.object({
  id: z.string(),
  title: z.string(),
  performerName: z.string(),
  /** Empty when the author named no role. */
  role: z.string(),
  link: z.string(),
  expiresAt: timestampSchema,
  notesEnabled: z.boolean(),
  downloadEnabled: z.boolean(),
  /** Null while recipients can open the room. */
  closedReason: z.enum(ROOM_CLOSED_REASONS).nullable(),
  /** Set while wrong PINs keep the link locked. Setting a PIN unlocks it. */
  lockedUntil: timestampSchema.nullable(),
  /** Increases with every PIN change, so that a phone can tell whether the PIN that it stores is current. */
  pinVersion: z.int(),
  videos: z.array(roomVideoSchema),
  createdAt: timestampSchema,
});
export type Room = z.infer<typeof roomSchema>;

export const roomSettingsSchema = z.object({
  title: createTextSchema(MAX_TITLE_LENGTH).min(1),
  performerName: createTextSchema(ROOM_LIMITS.maxNameLength).min(1),
  role: createTextSchema(ROOM_LIMITS.maxNameLength),
  /** Counted from the time of the request. */
  expiryDays: z.int().min(ROOM_LIMITS.minExpiryDays).max(ROOM_LIMITS.maxExpiryDays),
  pin: pinSchema,
  notesEnabled: z.boolean(),
  downloadEnabled: z.boolean(),
});
export type RoomSettings = z.infer<typeof roomSettingsSchema>;

export const roomEndpoints = {
  /** Newest first. */
  listRooms: { method: 'GET', path: '/rooms', access: 'account', response: z.object({ rooms: z.array(roomSchema) }) },
  /** Requires the hosting conditions. */
  createRoom: {
    method: 'POST',
    path: '/rooms',
    access: 'account',
    body: roomSettingsSchema.partial({ role: true, notesEnabled: true, downloadEnabled: true }),
    response: roomSchema,
  },
  getRoom: { method: 'GET', path: '/rooms/:roomId', access: 'account', response: roomSchema },
  /** `expiryDays` requires the hosting conditions and reopens an expired room. `pin` ends the recipients' access. */
  updateRoom: {
    method: 'PATCH',
    path: '/rooms/:roomId',
    access: 'account',
    body: roomSettingsSchema.partial(),
    response: roomSchema,
  },
  /** Permanent. The videos and notes stay until they are deleted. */
  revokeRoom: { method: 'POST', path: '/rooms/:roomId/revoke', access: 'account', response: roomSchema },
  deleteRoom: { method: 'DELETE', path: '/rooms/:roomId', access: 'account', response: emptyResponseSchema },
} as const satisfies Record<string, Endpoint>;
