import { assertCanHost, runWithAccountLock } from '@/server/accounts/service';
import type { ServerContext } from '@/server/context';
import type { UserRow } from '@/server/db/schema';
import { requireFound } from '@/server/http/refusal-error';
import { receiveImage } from '@/server/media/images';
import type { ReceiveUpload } from '@/server/media/receive-upload';
import { createSignedMediaUrl } from '@/server/media/signed-urls';
import { findRoomsOfUser } from '@/server/rooms/repository';
import { getClosedReason } from '@/server/rooms/room-state';
import type { RoomVideo } from '@/shared/api/rooms';
import type { StoredVideo } from '@/shared/api/videos';
import { POSTER_LIMITS } from '@/shared/cloud-limits';

import {
  deleteVideoRow,
  findOwnedVideo,
  findVideosOfUser,
  updatePosterKey,
  type VideoRecord,
  type VideoReference,
} from './repository';

const POSTER_OPTIONS = { maxSizeBytes: POSTER_LIMITS.maxSizeBytes, maxSidePixels: 1280 };

export function toRoomVideo(context: ServerContext, video: VideoRecord): RoomVideo {
  const { storageKey, posterKey, createdAt, ...fields } = video;
  return {
    ...fields,
    playbackUrl: createSignedMediaUrl(context, storageKey),
    posterUrl: posterKey && createSignedMediaUrl(context, posterKey),
    createdAt: createdAt.toISOString(),
  };
}

/** Returns every video of `user`, largest first. */
export async function listStoredVideos(context: ServerContext, user: UserRow): Promise<StoredVideo[]> {
  const [rooms, videos] = await Promise.all([
    findRoomsOfUser(context.database, user.id),
    findVideosOfUser(context.database, user.id),
  ]);
  const storedVideos = rooms.flatMap((room) => {
    const roomFields = { roomTitle: room.title, roomClosedReason: getClosedReason(room, user) };
    return videos
      .filter((video) => video.roomId === room.id)
      .map((video) => ({ ...toRoomVideo(context, video), ...roomFields }));
  });
  return storedVideos.sort((first, second) => second.sizeBytes - first.sizeBytes);
}

export async function uploadPoster(
  context: ServerContext,
  user: UserRow,
  reference: VideoReference,
  receiveUpload: ReceiveUpload,
): Promise<RoomVideo> {
  requireFound(await findOwnedVideo(context.database, user.id, reference));
  assertCanHost(user);
  const poster = await receiveImage(context.mediaStore, receiveUpload, POSTER_OPTIONS);
  const previousVideo = await context.mediaStore.removeOnFailure(poster, () =>
    runWithAccountLock(context, user.id, async (transaction) => {
      const video = requireFound(await findOwnedVideo(transaction, user.id, reference));
      await updatePosterKey(transaction, video.id, poster.key);
      return video;
    }),
  );
  await context.mediaStore.remove([previousVideo.posterKey]);
  return toRoomVideo(context, { ...previousVideo, posterKey: poster.key });
}

export async function deleteVideo(context: ServerContext, userId: string, reference: VideoReference) {
  const deletedVideo = await runWithAccountLock(context, userId, async (transaction) => {
    const video = requireFound(await findOwnedVideo(transaction, userId, reference));
    await deleteVideoRow(transaction, video.id);
    return video;
  });
  await context.mediaStore.remove([deletedVideo.storageKey, deletedVideo.posterKey]);
}
