import { assertCanHost, runWithAccountLock } from '@/server/accounts/service';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';
import type { UserRow } from '@/server/db/schema';
import { parseInput, RefusalError, requireFound } from '@/server/http/refusal-error';
import type { ReceiveUpload, Upload } from '@/server/media/receive-upload';
import { findOwnedRoom } from '@/server/rooms/repository';
import { videoEndpoints } from '@/shared/api/videos';
import { ROOM_LIMITS, ROOM_VIDEO_LIMITS } from '@/shared/cloud-limits';

import { inspectVideo } from './inspect-video';
import { getQuota } from './quota';
import { countVideosOfRoom, insertVideo } from './repository';
import { toRoomVideo } from './service';

/** Throws unless `user` may add a video to the room, and returns the remaining quota. */
async function checkUploadAllowed(database: Database, user: UserRow, roomId: string): Promise<number> {
  const room = requireFound(await findOwnedRoom(database, user.id, roomId));
  assertCanHost(user);
  if (room.revoked || room.takenDown) throw new RefusalError({ code: 'room_revoked' });
  const { remainingBytes } = await getQuota(database, user.id);
  if ((await countVideosOfRoom(database, roomId)) >= ROOM_LIMITS.maxVideoCount) {
    throw new RefusalError({ code: 'room_full', remainingBytes });
  }
  return remainingBytes;
}

async function recordVideo(context: ServerContext, userId: string, roomId: string, { file, fields }: Upload) {
  const { label } = parseInput(videoEndpoints.uploadVideo.body, fields);
  const inspection = await inspectVideo(context.mediaStore.getPath(file.key));

  return runWithAccountLock(context, userId, async (transaction, user) => {
    const remainingBytes = await checkUploadAllowed(transaction, user, roomId);
    if (!inspection.isValid) throw new RefusalError({ code: inspection.code, remainingBytes });
    if (file.sizeBytes > remainingBytes) throw new RefusalError({ code: 'quota_exceeded', remainingBytes });
    const video = await insertVideo(transaction, {
      roomId,
      label,
      storageKey: file.key,
      sizeBytes: file.sizeBytes,
      durationSec: inspection.durationSec,
      ratio: inspection.ratio,
    });
    return { video: toRoomVideo(context, { ...video, noteCount: 0 }), quota: await getQuota(transaction, userId) };
  });
}

/**
 * The limits are checked twice. The first check only avoids storing bytes that cannot fit. The second runs under the
 * account lock, in the transaction that inserts the row, and is the one that holds across processes. Nothing is
 * reserved in between, so an interrupted upload uses no quota.
 */
export async function uploadVideo(context: ServerContext, user: UserRow, roomId: string, receiveUpload: ReceiveUpload) {
  const remainingBytes = await checkUploadAllowed(context.database, user, roomId);
  const isQuotaTighter = remainingBytes < ROOM_VIDEO_LIMITS.maxSizeBytes;
  const upload = await receiveUpload({
    extension: 'mp4',
    maxSizeBytes: Math.min(remainingBytes, ROOM_VIDEO_LIMITS.maxSizeBytes),
    sizeRefusal: { code: isQuotaTighter ? 'quota_exceeded' : 'video_too_large', remainingBytes },
  });
  return context.mediaStore.removeOnFailure(upload.file, () => recordVideo(context, user.id, roomId, upload));
}
