import { intlFormat } from 'date-fns/intlFormat';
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

const TIME_OPTIONS = { hour: 'numeric', minute: '2-digit' } as const;

function getDateOptions(date: Date) {
  const year = isSameYear(date, new Date()) ? undefined : 'numeric';
  return { weekday: 'short', day: 'numeric', month: 'short', year } as const;
}

/** Returns the date and number formatters for the BCP 47 tag `locale`. Dates omit the current year. */
export function createFormatter(locale: string) {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 1 });
  return {
    locale,
    formatNumber: (value: number) => numberFormat.format(value),
    /** Returns the number of megabytes without its unit. A non-zero size is at least 0.1. */
    formatMegabytes: (sizeBytes: number) =>
      numberFormat.format(sizeBytes > 0 ? Math.max(sizeBytes / MEGABYTE, 0.1) : 0),
    formatDate: (date: Date) => intlFormat(date, getDateOptions(date), { locale }),
    formatTime: (date: Date) => intlFormat(date, TIME_OPTIONS, { locale }),
    formatDateTime: (date: Date) => intlFormat(date, { ...getDateOptions(date), ...TIME_OPTIONS }, { locale }),
  };
}
