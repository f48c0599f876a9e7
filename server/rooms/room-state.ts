import { canHost } from '@/server/accounts/service';
import type { UserRow } from '@/server/db/schema';
import type { RoomClosedReason } from '@/shared/api/rooms';

import type { RoomRecord, RoomRow } from './repository';

/** Returns why recipients cannot open `room` now, or null. It is derived per request, so no job has to close rooms. */
export function getClosedReason(room: RoomRecord, owner: UserRow): RoomClosedReason | null {
  if (room.revoked) return 'revoked';
  if (room.takenDown) return 'taken_down';
  if (room.isHiddenByReports) return 'reported';
  if (room.expiresAt <= new Date()) return 'expired';
  return canHost(owner) ? null : 'hosting_lapsed';
}

/** Returns the end of the current wrong-PIN lock, or null. */
export const getLockEnd = ({ lockedUntil }: RoomRow) => (lockedUntil && lockedUntil > new Date() ? lockedUntil : null);

export const getRoomPath = ({ token }: RoomRow) => `/r/${token}`;
