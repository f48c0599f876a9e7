import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';

import { getDeadlineInstant } from '@/lib/requirements/deadline';
import type { Deadline } from '@/lib/requirements/requirements';

const MORNING_HOUR = 9;
const FINAL_REMINDER_LEAD_HOURS = 3;

/** Returns the reminder times after `now`: the day before `deadline`, and shortly before it. */
export function listReminderTimes(deadline: Deadline, now: Date): Date[] {
  const instant = getDeadlineInstant(deadline);
  // A date alone ends at midnight, which is no time for a reminder.
  const morning = setHours(startOfDay(instant), MORNING_HOUR);
  const times = deadline.time
    ? [subDays(instant, 1), subHours(instant, FINAL_REMINDER_LEAD_HOURS)]
    : [subDays(morning, 1), morning];
  return times.filter((time) => time > now);
}
