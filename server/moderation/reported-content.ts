import type { Database } from '@/server/db/database';
import { findProfileById, type ProfileRecord } from '@/server/profiles/repository';
import { findOwnedRoom, type RoomRecord } from '@/server/rooms/repository';

import type { Target } from './paths';
import { findOpenReports, type ReportRow } from './queue-repository';

export type ReportedContent = { ownerId: string; name: string; reports: ReportRow[] } & (
  { targetType: 'profile'; profile: ProfileRecord } | { targetType: 'room'; room: RoomRecord }
);

/** Returns nothing unless `target` has an open report: a moderator cannot see any other private room. */
export async function findReportedContent(database: Database, target: Target): Promise<ReportedContent | undefined> {
  const reports = await findOpenReports(database, target);
  const ownerId = reports[0]?.ownerId;
  if (!ownerId) return undefined;
  if (target.targetType === 'room') {
    const room = await findOwnedRoom(database, ownerId, target.targetId);
    return room && { targetType: 'room', room, name: room.title, ownerId, reports };
  }
  const profile = await findProfileById(database, target.targetId);
  if (!profile) return undefined;
  const { name } = profile.approvedContent ?? profile.submittedContent;
  return { targetType: 'profile', profile, name, ownerId, reports };
}
