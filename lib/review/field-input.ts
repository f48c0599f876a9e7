import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import { getDeadlineInstant } from '@/lib/requirements/deadline';
import type { Deadline } from '@/lib/requirements/requirements';

/** Arabic-Indic, Persian and Devanagari digits, which those languages' keypads type, with each system's zero. */
const NATIVE_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const ZERO_CODES = [0x966, 0x6f0, 0x660];

function toAsciiDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  return String(code - (ZERO_CODES.find((zeroCode) => zeroCode <= code) ?? code));
}

/** Parses keypad input with either decimal mark. Returns null for anything else, a thousands separator included. */
export function parseDecimal(input: string): number | null {
  const normalized = input.trim().replace(NATIVE_DIGIT_PATTERN, toAsciiDigit).replace(/[,٫]/, '.');
  return /^\d+(\.\d{1,2})?$/.test(normalized) ? Number(normalized) : null;
}

/** Returns the total in seconds, or null unless it is positive. An empty field counts as 0. */
export function parseDuration(minutesInput: string, secondsInput: string): number | null {
  const minutes = parseDecimal(minutesInput || '0');
  const seconds = parseDecimal(secondsInput || '0');
  if (minutes === null || seconds === null) return null;
  return Math.round(minutes * 60 + seconds) || null;
}

export const isSubmitAddress = (input: string) =>
  z.email().safeParse(input).success || /^(https?:\/\/)?[^\s/@.]+(\.[^\s/@.]+)+(\/\S*)?$/i.test(input);

/** The UTC offsets in use, in minutes. */
export const UTC_OFFSETS_MINUTES = [
  ...Array.from({ length: 27 }, (_, index) => (index - 12) * 60),
  ...[-210, -150, 210, 270, 330, 345, 390, 570, 630],
].sort((first, second) => first - second);

export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'UTC';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${offsetMinutes < 0 ? '−' : '+'}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** Returns a local Date that shows the deadline's date and time as the brief writes them, for pickers and formatters. */
export const toWallClockDate = ({ date, time }: Deadline) => parseISO(`${date}T${time ?? '12:00'}`);

export const toIsoDate = (date: Date) => format(date, 'yyyy-MM-dd');

/** Returns whether the deadline's time differs between the brief's time zone and the user's. */
export const isInOtherTimeZone = (deadline: Deadline) =>
  deadline.time !== null && getDeadlineInstant(deadline).getTime() !== toWallClockDate(deadline).getTime();
