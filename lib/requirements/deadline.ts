import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/shared/units';

import type { Deadline } from './requirements';

/** Returns the last moment that meets `deadline`. A date without a time ends with that day in the local time zone. */
export function getDeadlineInstant({ date, time, utcOffsetMinutes }: Deadline): Date {
  if (time === null) return endOfDay(parseISO(date));
  if (utcOffsetMinutes === null) return parseISO(`${date}T${time}`);
  return new Date(parseISO(`${date}T${time}Z`).getTime() - utcOffsetMinutes * MINUTE_MS);
}

export type TimeLeft = { unit: 'overdue' } | { unit: 'minutes' | 'hours' | 'days'; count: number };

/** Returns the time from `now` to `instant` in its largest useful unit, rounded down. */
export function getTimeLeft(instant: Date, now: Date): TimeLeft {
  const remainingMs = instant.getTime() - now.getTime();
  if (remainingMs < 0) return { unit: 'overdue' };
  if (remainingMs < HOUR_MS) return { unit: 'minutes', count: Math.floor(remainingMs / MINUTE_MS) };
  if (remainingMs < 2 * DAY_MS) return { unit: 'hours', count: Math.floor(remainingMs / HOUR_MS) };
  return { unit: 'days', count: Math.floor(remainingMs / DAY_MS) };
}
