// Calendar dates are yyyy-MM-dd strings, computed in UTC so that the device's zone cannot shift them.

const DAY_MS = 86_400_000;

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

export function countDaysBetween(earlierDate: string, laterDate: string): number {
  return (Date.parse(laterDate) - Date.parse(earlierDate)) / DAY_MS;
}

/** Returns 0 for Monday to 6 for Sunday. */
export function getWeekday(date: string): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}
