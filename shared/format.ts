import { isSameYear } from 'date-fns/isSameYear';

import { MEGABYTE, SECOND_MS } from './units';

const padTwoDigits = (value: number) => String(value).padStart(2, '0');

/** Formats `durationMs` as a media timecode, such as 1:48 or 1:02:03, rounded down to a second. */
export function formatTimecode(durationMs: number): string {
  const totalSeconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padTwoDigits(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

const DATE_OPTIONS = { weekday: 'short', day: 'numeric', month: 'short' } as const;
const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

/** Returns a function that formats a date with `options`, adding the year unless it is the current one. */
function createDateFormatter(locale: string, options: Intl.DateTimeFormatOptions) {
  // Creating a format costs far more than using one, so list rows share these.
  const currentYearFormat = new Intl.DateTimeFormat(locale, options);
  const otherYearFormat = new Intl.DateTimeFormat(locale, { ...options, year: 'numeric' });
  return (date: Date) => (isSameYear(date, new Date()) ? currentYearFormat : otherYearFormat).format(date);
}

/** Returns the date and number formatters for the BCP 47 tag `locale`. Dates omit the current year. */
export function createFormatter(locale: string) {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  const percentFormat = new Intl.NumberFormat(locale, { style: 'percent' });
  const timeFormat = new Intl.DateTimeFormat(locale, TIME_OPTIONS);
  return {
    locale,
    formatNumber: (value: number) => numberFormat.format(value),
    formatPercent: (fraction: number) => percentFormat.format(fraction),
    /** Returns the number of megabytes without its unit. A non-zero size is at least 0.1. */
    formatMegabytes: (sizeBytes: number) =>
      numberFormat.format(sizeBytes > 0 ? Math.max(sizeBytes / MEGABYTE, 0.1) : 0),
    formatDate: createDateFormatter(locale, DATE_OPTIONS),
    formatTime: (date: Date) => timeFormat.format(date),
    formatDateTime: createDateFormatter(locale, { ...DATE_OPTIONS, ...TIME_OPTIONS }),
  };
}
