import { lockUser } from '@/server/accounts/repository';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';
import { updateProfileRow } from '@/server/profiles/repository';
import { updateRoomRow } from '@/server/rooms/repository';

import type { DecisionOutcome, ResolutionForm } from './decision-forms';
import type { Target } from './paths';
import { closeReports, insertDecision } from './queue-repository';
import { findReportedContent, type ReportedContent } from './reported-content';
import { deleteSupersededPhotos } from './review-profile';

/** Closes a room for good, or withdraws a profile until a new version is approved. Returns the keys of deleted photos. */
async function takeDownContent(transaction: Database, content: ReportedContent, reason: string): Promise<string[]> {
  if (content.targetType === 'room') {
    await updateRoomRow(transaction, content.room.id, { takenDown: true });
    return [];
  }
  await updateProfileRow(transaction, content.profile.id, {
    takenDown: true,
    approvedContent: null,
    review: 'rejected',
    rejectionReason: reason,
  });
  return deleteSupersededPhotos(transaction, content.profile);
}

/** Reads the content under its owner's account lock, which a submission and a deletion also take. */
async function lockReportedContent(transaction: Database, target: Target) {
  const content = await findReportedContent(transaction, target);
  if (content) await lockUser(transaction, content.ownerId);
  return findReportedContent(transaction, target);
}

/** Closes the open reports of `target`. That alone restores a target that they had hidden. */
export async function resolveReports(
  { database, mediaStore }: ServerContext,
  moderatorId: string,
  target: Target,
  form: ResolutionForm,
): Promise<DecisionOutcome> {
  const deletedKeys = await database.transaction(async (transaction) => {
    const content = await lockReportedContent(transaction, target);
    // A report that arrived since can change a dismissal, but only supports a takedown.
    if (!content || (form.action === 'dismiss' && content.reports.length !== form.version)) return null;
    await closeReports(transaction, target);
    const { ownerId, name: targetName } = content;
    await insertDecision(transaction, { ...target, ...form, targetName, ownerId, moderatorId });
    return form.action === 'takeDown' ? takeDownContent(transaction, content, form.reason) : [];
  });
  if (!deletedKeys) return 'outdated';
  await mediaStore.remove(deletedKeys);
  return 'recorded';
}
