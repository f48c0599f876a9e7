// Calendar dates are yyyy-MM-dd strings, computed in UTC so that the device's zone cannot shift them.

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;

const formatIsoDate = (timeMs: number) => new Date(timeMs).toISOString().slice(0, 10);

/** `month` is 1 to 12. A day or month that is out of range overflows. */
export function toIsoDate(year: number, month: number, day: number): string {
  return formatIsoDate(Date.UTC(year, month - 1, day));
}

export function isValidDate(year: number, month: number, day: number): boolean {
  return month >= 1 && month <= 12 && day >= 1 && new Date(Date.UTC(year, month - 1, day)).getUTCDate() === day;
}

export function addDays(date: string, dayCount: number): string {
  return formatIsoDate(Date.parse(date) + dayCount * DAY_MS);
}

/** `time` is HH:mm. */
export function addHours(date: string, time: string, hourCount: number): { date: string; time: string } {
  const result = new Date(Date.parse(`${date}T${time}Z`) + hourCount * HOUR_MS).toISOString();
  return { date: result.slice(0, 10), time: result.slice(11, 16) };
}

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekday(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}
