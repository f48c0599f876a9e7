import { lockUser } from '@/server/accounts/repository';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';
import { deletePhotoRows } from '@/server/profiles/photo-repository';
import { findProfileById, updateProfileRow, type ProfileRow } from '@/server/profiles/repository';

import type { DecisionOutcome, ReviewForm } from './decision-forms';
import { insertDecision } from './queue-repository';

/** Deletes the photos that only the approved version lists, and returns their storage keys. */
export function deleteSupersededPhotos(transaction: Database, { approvedContent, submittedContent }: ProfileRow) {
  const photoIds = approvedContent?.photoIds.filter((photoId) => !submittedContent.photoIds.includes(photoId));
  return deletePhotoRows(transaction, photoIds ?? []);
}

/** Reads the profile under its owner's account lock, which a submission and a deletion also take. */
async function lockProfile(transaction: Database, profileId: string) {
  const profile = await findProfileById(transaction, profileId);
  if (profile) await lockUser(transaction, profile.userId);
  return findProfileById(transaction, profileId);
}

export async function reviewProfile(
  { database, mediaStore }: ServerContext,
  moderatorId: string,
  profileId: string,
  form: ReviewForm,
): Promise<DecisionOutcome> {
  const supersededKeys = await database.transaction(async (transaction) => {
    const profile = await lockProfile(transaction, profileId);
    if (profile?.review !== 'pending' || profile.revision !== form.version) return null;
    const { userId: ownerId, submittedContent } = profile;
    const target = { targetType: 'profile', targetId: profileId, targetName: submittedContent.name } as const;
    await insertDecision(transaction, { ...target, ...form, ownerId, moderatorId });
    if (form.action === 'reject') {
      await updateProfileRow(transaction, profileId, { review: 'rejected', rejectionReason: form.reason });
      return [];
    }
    await updateProfileRow(transaction, profileId, {
      review: 'approved',
      approvedContent: submittedContent,
      takenDown: false,
    });
    return deleteSupersededPhotos(transaction, profile);
  });
  if (!supersededKeys) return 'outdated';
  await mediaStore.remove(supersededKeys);
  return 'recorded';
}
