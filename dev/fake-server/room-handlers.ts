import { addDays } from 'date-fns';

import { createId } from '@/lib/id';
import { findUploadRefusal, sumSizes } from '@/lib/rooms/upload-check';
import { RefusalError } from '@/services/cloud/api-errors';
import type { Room, RoomVideo } from '@/shared/api/rooms';
import type { Quota } from '@/shared/api/videos';
import { QUOTA_BYTES } from '@/shared/cloud-limits';

import { assertCanHost } from './account-handlers';
import type { FakeHandlers, FakeUser } from './types';

const computeExpiry = (expiryDays: number) => addDays(new Date(), expiryDays).toISOString();

export function insertRoom(user: FakeUser, values: Partial<Room> = {}): Room {
  const id = createId();
  const room: Room = {
    id,
    title: 'Night Ferry',
    performerName: 'Ana Reyes',
    role: '',
    link: `https://sidelight.test/r/${id}`,
    expiresAt: computeExpiry(7),
    notesEnabled: false,
    downloadEnabled: false,
    closedReason: null,
    lockedUntil: null,
    pinVersion: 1,
    videos: [],
    createdAt: new Date().toISOString(),
    ...values,
  };
  user.rooms.unshift(room);
  return room;
}

export function insertVideo(room: Room, values: Partial<RoomVideo> = {}): RoomVideo {
  const id = createId();
  const video: RoomVideo = {
    id,
    roomId: room.id,
    label: 'Scene 1',
    ratio: '16:9',
    sizeBytes: 1_000_000,
    durationSec: 60,
    noteCount: 0,
    playbackUrl: `https://sidelight.test/videos/${id}`,
    posterUrl: null,
    createdAt: new Date().toISOString(),
    ...values,
  };
  room.videos.push(video);
  return video;
}

function getById<Item extends { id: string }>(items: Item[], id: string): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new RefusalError({ code: 'not_found' });
  return item;
}

const listVideos = ({ rooms }: FakeUser) =>
  rooms.flatMap((room) =>
    room.videos.map((video) => ({ ...video, roomTitle: room.title, roomClosedReason: room.closedReason })),
  );

function computeQuota(user: FakeUser): Quota {
  const usedBytes = sumSizes(listVideos(user));
  return { limitBytes: QUOTA_BYTES, usedBytes, remainingBytes: QUOTA_BYTES - usedBytes };
}

export const roomHandlers: FakeHandlers = {
  listRooms: ({ user }) => ({ rooms: user.rooms }),
  getRoom: ({ user, params }) => getById(user.rooms, params.roomId),
  createRoom({ user, body: { expiryDays, ...settings } }) {
    assertCanHost(user);
    return insertRoom(user, { ...settings, expiresAt: computeExpiry(expiryDays) });
  },
  updateRoom({ user, params, body: { expiryDays, pin, ...settings } }) {
    const room = getById(user.rooms, params.roomId);
    if (expiryDays) {
      assertCanHost(user);
      room.expiresAt = computeExpiry(expiryDays);
      if (room.closedReason === 'expired') room.closedReason = null;
    }
    if (pin) Object.assign(room, { pinVersion: room.pinVersion + 1, lockedUntil: null });
    return Object.assign(room, settings);
  },
  revokeRoom({ user, params }) {
    const room = getById(user.rooms, params.roomId);
    room.closedReason = 'revoked';
    return room;
  },
  deleteRoom({ user, params }) {
    user.rooms = user.rooms.filter((room) => room.id !== params.roomId);
    return {};
  },
  uploadVideo({ user, params, body, file: { sizeBytes } }) {
    assertCanHost(user);
    const room = getById(user.rooms, params.roomId);
    const { remainingBytes } = computeQuota(user);
    const refusal = findUploadRefusal([{ sizeBytes, durationSec: 0 }], {
      videoCount: room.videos.length,
      remainingBytes,
    });
    if (refusal) throw new RefusalError({ code: refusal.code, remainingBytes });
    return { video: insertVideo(room, { label: body.label, sizeBytes }), quota: computeQuota(user) };
  },
  uploadPoster: ({ user, params, file }) =>
    Object.assign(getById(getById(user.rooms, params.roomId).videos, params.videoId), { posterUrl: file.uri }),
  deleteVideo({ user, params }) {
    const room = getById(user.rooms, params.roomId);
    room.videos = room.videos.filter((video) => video.id !== params.videoId);
    return computeQuota(user);
  },
  getQuota: ({ user }) => computeQuota(user),
  getStorage: ({ user }) => ({
    quota: computeQuota(user),
    videos: listVideos(user).sort((first, second) => second.sizeBytes - first.sizeBytes),
  }),
  listNotes: ({ user }) => ({
    videos: listVideos(user)
      .map((video) => ({ video, roomTitle: video.roomTitle, notes: user.notesByVideoId.get(video.id) ?? [] }))
      .filter(({ notes }) => notes.length > 0),
  }),
  deleteNote({ user, params }) {
    for (const [videoId, notes] of user.notesByVideoId) {
      user.notesByVideoId.set(
        videoId,
        notes.filter((note) => note.id !== params.noteId),
      );
    }
    return {};
  },
};
