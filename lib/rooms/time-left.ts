import { getTimeLeft, type TimeLeft } from '@/lib/requirements/deadline';
import { DAY_MS, HOUR_MS } from '@/shared/units';

/** Like `getTimeLeft`, but rounds hours and days to the nearest, so a new room shows the duration that was chosen. */
export function getRoomTimeLeft(expiresAt: Date, now: Date): TimeLeft {
  const remainingMs = expiresAt.getTime() - now.getTime();
  if (remainingMs < HOUR_MS) return getTimeLeft(expiresAt, now);
  const hourCount = Math.round(remainingMs / HOUR_MS);
  if (hourCount * HOUR_MS < 2 * DAY_MS) return { unit: 'hours', count: hourCount };
  return { unit: 'days', count: Math.round(remainingMs / DAY_MS) };
}
