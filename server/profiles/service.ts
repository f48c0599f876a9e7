import { isDeepStrictEqual } from 'node:util';

import { assertCanHost, runWithAccountLock } from '@/server/accounts/service';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';
import { RefusalError, requireFound } from '@/server/http/refusal-error';
import { generateToken } from '@/server/security/secrets';
import type { Profile, ProfileContent } from '@/shared/api/profile';

import { findPhotos, findPhotosOfUser } from './photo-repository';
import { deleteUnlistedPhotos, toPrivatePhoto } from './photos';
import { getClosedReason, getProfilePath } from './profile-state';
import { findProfileOfUser, insertProfile, updateProfileRow } from './repository';

export async function getProfile(context: ServerContext, userId: string): Promise<Profile | null> {
  const profile = await findProfileOfUser(context.database, userId);
  if (!profile) return null;
  const { photoIds, ...text } = profile.submittedContent;
  return {
    ...text,
    photos: (await findPhotos(context.database, photoIds)).map((photo) => toPrivatePhoto(context, photo)),
    review: profile.review,
    rejectionReason: profile.rejectionReason,
    hidden: profile.hidden,
    link: context.config.PUBLIC_BASE_URL + getProfilePath(profile),
    closedReason: getClosedReason(profile),
  };
}

async function assertOwnsPhotos(database: Database, userId: string, photoIds: string[]) {
  const ownedIds = (await findPhotosOfUser(database, userId)).map((photo) => photo.id);
  if (photoIds.every((photoId) => ownedIds.includes(photoId))) return;
  throw new RefusalError({ code: 'invalid_request', fields: ['photoIds'] });
}

async function saveSubmission(transaction: Database, userId: string, submittedContent: ProfileContent) {
  const profile = await findProfileOfUser(transaction, userId);
  if (!profile) return insertProfile(transaction, { userId, slug: generateToken(16), submittedContent });
  // A repeated request keeps its position in the queue.
  if (profile.review === 'pending' && isDeepStrictEqual(submittedContent, profile.submittedContent)) return;
  await updateProfileRow(transaction, profile.id, {
    submittedContent,
    review: isDeepStrictEqual(submittedContent, profile.approvedContent) ? 'approved' : 'pending',
    rejectionReason: null,
    revision: profile.revision + 1,
    submittedAt: new Date(),
  });
}

export async function submitProfile(context: ServerContext, userId: string, content: ProfileContent) {
  const unlistedKeys = await runWithAccountLock(context, userId, async (transaction, user) => {
    assertCanHost(user);
    await assertOwnsPhotos(transaction, userId, content.photoIds);
    await saveSubmission(transaction, userId, content);
    return deleteUnlistedPhotos(transaction, userId, 0);
  });
  await context.mediaStore.remove(unlistedKeys);
  return requireFound(await getProfile(context, userId));
}

export async function setProfileHidden(context: ServerContext, userId: string, hidden: boolean) {
  await runWithAccountLock(context, userId, async (transaction, user) => {
    const profile = requireFound(await findProfileOfUser(transaction, userId));
    if (!hidden) assertCanHost(user);
    await updateProfileRow(transaction, profile.id, { hidden });
  });
  return requireFound(await getProfile(context, userId));
}
