import { assertCanHost, runWithAccountLock } from '@/server/accounts/service';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';
import type { UserRow } from '@/server/db/schema';
import { receiveImage } from '@/server/media/images';
import type { ReceiveUpload } from '@/server/media/receive-upload';
import { createSignedMediaUrl } from '@/server/media/signed-urls';
import { PROFILE_LIMITS } from '@/shared/cloud-limits';
import { PHOTO_LIMITS } from '@/shared/input-limits';

import { deletePhotoRows, findPhotosOfUser, insertPhoto, type PhotoRow } from './photo-repository';
import { findProfileOfUser } from './repository';

const PHOTO_OPTIONS = { maxSizeBytes: PHOTO_LIMITS.maxSizeBytes, maxSidePixels: PROFILE_LIMITS.maxPhotoSidePixels };

/** The URL bypasses the public page's checks, so it is only for the author and for moderators. */
export const toPrivatePhoto = (context: ServerContext, { id, storageKey }: PhotoRow) => ({
  id,
  url: createSignedMediaUrl(context, storageKey),
});

/** Deletes the photos that no version lists, except the newest `retainedCount`, and returns their storage keys. */
export async function deleteUnlistedPhotos(transaction: Database, userId: string, retainedCount: number) {
  const profile = await findProfileOfUser(transaction, userId);
  const listedIds = [profile?.submittedContent, profile?.approvedContent].flatMap((content) => content?.photoIds ?? []);
  const photoIds = (await findPhotosOfUser(transaction, userId)).map((photo) => photo.id);
  return deletePhotoRows(transaction, photoIds.filter((photoId) => !listedIds.includes(photoId)).slice(retainedCount));
}

/** Older uploads that were never submitted are evicted, which bounds storage without ever refusing a retry. */
export async function uploadPhoto(context: ServerContext, user: UserRow, receiveUpload: ReceiveUpload) {
  assertCanHost(user);
  const image = await receiveImage(context.mediaStore, receiveUpload, PHOTO_OPTIONS);
  const { photo, evictedKeys } = await context.mediaStore.removeOnFailure(image, () =>
    runWithAccountLock(context, user.id, async (transaction, currentUser) => {
      assertCanHost(currentUser);
      const { key: storageKey, width, height } = image;
      return {
        evictedKeys: await deleteUnlistedPhotos(transaction, user.id, PROFILE_LIMITS.maxPhotoCount - 1),
        photo: await insertPhoto(transaction, { userId: user.id, storageKey, width, height }),
      };
    }),
  );
  await context.mediaStore.remove(evictedKeys);
  return toPrivatePhoto(context, photo);
}
