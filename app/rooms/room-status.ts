import type { Tone } from '@/components/ui';
import type { I18n } from '@/hooks/use-i18n';
import { getRoomTimeLeft } from '@/lib/rooms/time-left';
import type { Room, RoomClosedReason } from '@/shared/api/rooms';

export const CLOSED_TONES: Record<RoomClosedReason, Tone> = {
  expired: 'neutral',
  revoked: 'danger',
  reported: 'warning',
  taken_down: 'danger',
  hosting_lapsed: 'warning',
};

/** Returns why the room is closed at `now`, which includes an expiry since the server last answered. */
export const getClosedReason = (room: Room, now: Date): RoomClosedReason | null =>
  room.closedReason ?? (new Date(room.expiresAt) <= now ? 'expired' : null);

export const isClosedForGood = ({ closedReason }: Room) => closedReason === 'revoked' || closedReason === 'taken_down';

/** Returns the props of the room's status badge. */
export function describeRoomStatus(room: Room, now: Date, { t }: I18n): { label: string; tone: Tone } {
  const reason = getClosedReason(room, now);
  if (reason) return { label: t(`rooms.status.${reason}`), tone: CLOSED_TONES[reason] };
  const timeLeft = getRoomTimeLeft(new Date(room.expiresAt), now);
  return {
    label: t('rooms.status.open', { timeLeft: t(`common.timeLeft.${timeLeft.unit}`, timeLeft) }),
    tone: 'success',
  };
}
