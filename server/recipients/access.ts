import { randomUUID } from 'node:crypto';

import type { ServerContext } from '@/server/context';
import { findRoomByToken, lockRoomRow, updateRoomRow, type RoomRow } from '@/server/rooms/repository';
import { getClosedReason, getLockEnd } from '@/server/rooms/room-state';
import { verifySecret } from '@/server/security/secrets';
import type { Signer } from '@/server/security/signer';
import { PIN_LIMITS } from '@/shared/cloud-limits';

const LINK_TOKEN_PATTERN = /^[\w-]{22}$/;

/** Returns the room of a link, unless it is unknown or closed: recipients cannot tell those apart. */
export async function findOpenRoom({ database }: ServerContext, token: string): Promise<RoomRow | null> {
  const found = LINK_TOKEN_PATTERN.test(token) ? await findRoomByToken(database, token) : undefined;
  return found && getClosedReason(found.room, found.owner) === null ? found.room : null;
}

export interface Recipient {
  id: string;
  /** False after a PIN change. */
  hasAccess: boolean;
}

/** Returns the cookie value that proves that the recipient entered the room's current PIN. */
export function createAccessToken(signer: Signer, room: RoomRow, recipientId: string = randomUUID()): string {
  return [recipientId, room.pinVersion, signer.sign(['room-access', room.id, recipientId, room.pinVersion])].join('.');
}

export function readAccessToken(signer: Signer, room: RoomRow, accessToken: unknown): Recipient | null {
  const [id = '', pinVersion, signature = ''] = typeof accessToken === 'string' ? accessToken.split('.') : [];
  const isAuthentic = signer.verify(['room-access', room.id, id, Number(pinVersion)], signature);
  return isAuthentic ? { id, hasAccess: Number(pinVersion) === room.pinVersion } : null;
}

export type PinResult =
  | { outcome: 'accepted' }
  | { outcome: 'wrong'; remainingAttemptCount: number }
  | { outcome: 'locked'; lockedUntil: Date };

/**
 * The slow hash runs first, without a lock. The outcome is then decided under the room's row lock, where every attempt
 * after the last allowed failure is answered `locked`, right or wrong. So concurrent guesses gain no extra tries, and
 * concurrent correct PINs use none.
 */
export async function attemptPin({ database }: ServerContext, room: RoomRow, pin: string): Promise<PinResult> {
  const earlierLockEnd = getLockEnd(room);
  if (earlierLockEnd) return { outcome: 'locked', lockedUntil: earlierLockEnd };
  const isCorrect = await verifySecret(room.pinHash, pin);

  return database.transaction(async (transaction): Promise<PinResult> => {
    const currentRoom = (await lockRoomRow(transaction, room.id)) ?? room;
    const lockEnd = getLockEnd(currentRoom);
    if (lockEnd) return { outcome: 'locked', lockedUntil: lockEnd };
    if (isCorrect) return { outcome: 'accepted' };

    const nowMs = Date.now();
    const pinFailureTimesMs = [...currentRoom.pinFailureTimesMs, nowMs].filter(
      (timeMs) => nowMs - timeMs < PIN_LIMITS.windowMs,
    );
    const remainingAttemptCount = PIN_LIMITS.maxFailureCount - pinFailureTimesMs.length;
    const lockedUntil = remainingAttemptCount > 0 ? null : new Date(nowMs + PIN_LIMITS.lockMs);
    await updateRoomRow(transaction, room.id, { pinFailureTimesMs, lockedUntil });
    return lockedUntil ? { outcome: 'locked', lockedUntil } : { outcome: 'wrong', remainingAttemptCount };
  });
}
