import { assertCanHost, runWithAccountLock } from '@/server/accounts/service';
import type { ServerContext } from '@/server/context';
import type { UserRow } from '@/server/db/schema';
import { RefusalError, requireFound } from '@/server/http/refusal-error';
import { deleteReports } from '@/server/reports/repository';
import { generateToken, hashSecret } from '@/server/security/secrets';
import { findVideosOfRoom, findVideosOfUser, type VideoRecord } from '@/server/videos/repository';
import { toRoomVideo } from '@/server/videos/service';
import type { EndpointParsedBody } from '@/shared/api/endpoint';
import type { Room, roomEndpoints, RoomSettings } from '@/shared/api/rooms';
import { DAY_MS } from '@/shared/units';

import {
  deleteRoomRow,
  findOwnedRoom,
  findRoomsOfUser,
  insertRoom,
  updateRoomRow,
  type RoomRecord,
} from './repository';
import { getClosedReason, getLockEnd, getRoomPath } from './room-state';

type NewRoom = EndpointParsedBody<typeof roomEndpoints.createRoom>;

const computeExpiry = (expiryDays: number) => new Date(Date.now() + expiryDays * DAY_MS);

function toRoom(context: ServerContext, owner: UserRow, room: RoomRecord, videos: VideoRecord[]): Room {
  const { id, title, performerName, role, notesEnabled, downloadEnabled, pinVersion } = room;
  return {
    id,
    title,
    performerName,
    role,
    notesEnabled,
    downloadEnabled,
    pinVersion,
    link: context.config.PUBLIC_BASE_URL + getRoomPath(room),
    expiresAt: room.expiresAt.toISOString(),
    closedReason: getClosedReason(room, owner),
    lockedUntil: getLockEnd(room)?.toISOString() ?? null,
    videos: videos.map((video) => toRoomVideo(context, video)),
    createdAt: room.createdAt.toISOString(),
  };
}

export async function listRooms(context: ServerContext, user: UserRow): Promise<Room[]> {
  const [rooms, videos] = await Promise.all([
    findRoomsOfUser(context.database, user.id),
    findVideosOfUser(context.database, user.id),
  ]);
  const getVideos = (room: RoomRecord) => videos.filter((video) => video.roomId === room.id);
  return rooms.map((room) => toRoom(context, user, room, getVideos(room)));
}

export async function getRoom(context: ServerContext, user: UserRow, roomId: string): Promise<Room> {
  const room = requireFound(await findOwnedRoom(context.database, user.id, roomId));
  return toRoom(context, user, room, await findVideosOfRoom(context.database, roomId));
}

export async function createRoom(context: ServerContext, user: UserRow, { pin, expiryDays, ...settings }: NewRoom) {
  assertCanHost(user);
  const room = await insertRoom(context.database, {
    ...settings,
    userId: user.id,
    token: generateToken(16),
    pinHash: await hashSecret(pin),
    expiresAt: computeExpiry(expiryDays),
  });
  return toRoom(context, user, { ...room, isHiddenByReports: false }, []);
}

export async function updateRoom(
  context: ServerContext,
  user: UserRow,
  roomId: string,
  changes: Partial<RoomSettings>,
) {
  const { pin, expiryDays, ...settings } = changes;
  const pinHash = pin && (await hashSecret(pin));
  await runWithAccountLock(context, user.id, async (transaction) => {
    const room = requireFound(await findOwnedRoom(transaction, user.id, roomId));
    if (room.revoked) throw new RefusalError({ code: 'room_revoked' });
    if (expiryDays) assertCanHost(user);
    await updateRoomRow(transaction, roomId, {
      ...settings,
      ...(expiryDays && { expiresAt: computeExpiry(expiryDays) }),
      ...(pinHash && { pinHash, pinVersion: room.pinVersion + 1, pinFailureTimesMs: [], lockedUntil: null }),
    });
  });
  return getRoom(context, user, roomId);
}

export async function revokeRoom(context: ServerContext, user: UserRow, roomId: string): Promise<Room> {
  requireFound(await findOwnedRoom(context.database, user.id, roomId));
  await updateRoomRow(context.database, roomId, { revoked: true });
  return getRoom(context, user, roomId);
}

export async function deleteRoom(context: ServerContext, userId: string, roomId: string) {
  // The lock keeps a concurrent upload from adding a video between the read and the delete.
  const deletedVideos = await runWithAccountLock(context, userId, async (transaction) => {
    requireFound(await findOwnedRoom(transaction, userId, roomId));
    const videos = await findVideosOfRoom(transaction, roomId);
    await deleteReports(transaction, userId, roomId);
    await deleteRoomRow(transaction, roomId);
    return videos;
  });
  await context.mediaStore.remove(deletedVideos.flatMap((video) => [video.storageKey, video.posterKey]));
}
