import { addDays, countDaysBetween, getWeekday, isValidDate, toIsoDate } from './calendar';
import type { DateMention } from './date-parts';
import type { BriefLanguage } from './types';

export interface DateOrder {
  isMonthFirst: boolean;
  /** False where only the device's locale decides. */
  isCertain: boolean;
}

export interface ResolvedDate {
  date: string;
  alternativeDate: string | null;
}

/** A date without a year this far in the past is overdue; an earlier one is in the next year. */
const MAX_OVERDUE_DAYS = 60;
/** No brief is read this long before its deadline if another reading is nearer. */
const MAX_PLAUSIBLE_DAYS = 120;
const MONTH_FIRST_LANGUAGES = ['zh', 'ja', 'ko'];

/** Decides the order of numeric dates from the brief's unambiguous dates, then its language, then `locale`. */
export function inferDateOrder(mentions: DateMention[], language: BriefLanguage | null, locale: string): DateOrder {
  const numericParts = mentions.flatMap(({ parts }) =>
    parts.kind === 'numeric' && (parts.year || !parts.isDotted) ? [parts] : [],
  );
  const hasDayFirstDate = numericParts.some(({ first }) => first > 12);
  const hasMonthFirstDate = numericParts.some(({ second }) => second > 12);
  if (hasDayFirstDate !== hasMonthFirstDate) return { isMonthFirst: hasMonthFirstDate, isCertain: true };
  if (language && language !== 'en') return { isMonthFirst: MONTH_FIRST_LANGUAGES.includes(language), isCertain: true };
  const isMonthFirstLocale = /^en$|^(?:zh|ja|ko|hu)\b|[-_](?:US|PH|PR|CA)\b/.test(locale) && !/^fr/.test(locale);
  return { isMonthFirst: isMonthFirstLocale && language !== null, isCertain: false };
}

function resolveMonthDay(year: number | null, month: number, day: number, referenceDate: string): string | undefined {
  const referenceYear = Number(referenceDate.slice(0, 4));
  return (year === null ? [referenceYear - 1, referenceYear, referenceYear + 1] : [year])
    .filter((candidate) => isValidDate(candidate, month, day))
    .map((candidate) => toIsoDate(candidate, month, day))
    .find((date) => year !== null || countDaysBetween(date, referenceDate) <= MAX_OVERDUE_DAYS);
}

/** Returns the possible dates of `mention`, the conventional reading first. */
function listReadings(
  { parts, weekday }: DateMention,
  order: DateOrder,
  referenceDate: string,
): (string | undefined)[] {
  switch (parts.kind) {
    case 'named':
      return [resolveMonthDay(parts.year, parts.month, parts.day, referenceDate)];
    case 'numeric': {
      const monthFirst = resolveMonthDay(parts.year, parts.first, parts.second, referenceDate);
      const dayFirst = resolveMonthDay(parts.year, parts.second, parts.first, referenceDate);
      const readings = order.isMonthFirst ? [monthFirst, dayFirst] : [dayFirst, monthFirst];
      return order.isCertain && (parts.isDotted || readings[0]) ? readings.slice(0, 1) : readings;
    }
    case 'endOfMonth': {
      const year = Number(referenceDate.slice(0, 4));
      const month = parts.month ?? Number(referenceDate.slice(5, 7));
      return [
        [year, year + 1].map((candidate) => toIsoDate(candidate, month + 1, 0)).find((date) => date >= referenceDate),
      ];
    }
    case 'weekdayOfMonth': {
      const year = Number(referenceDate.slice(0, 4));
      const dates = [year, year + 1].map((candidate) => {
        const weekStart = parts.isLast
          ? toIsoDate(candidate, parts.month + 1, -6)
          : toIsoDate(candidate, parts.month, 1);
        return addDays(weekStart, ((weekday ?? 0) - getWeekday(weekStart) + 7) % 7);
      });
      return [dates.find((date) => date >= referenceDate)];
    }
    case 'relative':
      return [addDays(referenceDate, parts.dayCount)];
    case 'hoursAhead':
      return [addDays(referenceDate, Math.floor(parts.hourCount / 24))];
    case 'before':
      return [addDays(referenceDate, -parts.dayCount)];
    case 'dayOfMonth': {
      const [year, month] = [Number(referenceDate.slice(0, 4)), Number(referenceDate.slice(5, 7))];
      const dates = [month, month + 1, month + 2].map((candidate) => toIsoDate(year, candidate, parts.day));
      return [dates.find((date) => date >= referenceDate && Number(date.slice(8)) === parts.day)];
    }
    case 'weekday': {
      const daysAhead = (weekday ?? 0) - getWeekday(referenceDate);
      const following = addDays(referenceDate, daysAhead + 7);
      if (parts.week === 'following' || daysAhead < 0) return [following];
      const upcoming = addDays(referenceDate, daysAhead);
      if (daysAhead === 0) return parts.week === 'ambiguous' ? [following] : [upcoming, following];
      // The earlier reading comes first: a tape that is sent early does no harm.
      return parts.week === 'ambiguous' ? [upcoming, following] : [upcoming];
    }
  }
}

/** Returns the calendar date of `mention`, or null if none exists. A relative mention counts from `referenceDate`. */
export function resolveDate(mention: DateMention, order: DateOrder, referenceDate: string): ResolvedDate | null {
  const readings = [...new Set(listReadings(mention, order, referenceDate))]
    .filter((date) => date !== undefined)
    .map((date) => (mention.isWeekLater ? addDays(date, 7) : date));
  const weekdayReadings = readings.filter((date) => getWeekday(date) === mention.weekday);
  const [date, alternativeDate = null] = weekdayReadings.length > 0 ? weekdayReadings : readings;
  if (!date) return null;

  // The stated weekday contradicts the date, so one of them is a mistake.
  if (mention.weekday !== null && weekdayReadings.length === 0 && mention.parts.kind !== 'relative') {
    const daysToWeekday = ((mention.weekday - getWeekday(date) + 10) % 7) - 3;
    return { date, alternativeDate: alternativeDate ?? addDays(date, daysToWeekday) };
  }

  const isPlausible = (reading: string) =>
    reading >= referenceDate && countDaysBetween(referenceDate, reading) <= MAX_PLAUSIBLE_DAYS;
  if (alternativeDate && !isPlausible(date) && isPlausible(alternativeDate))
    return { date: alternativeDate, alternativeDate: date };
  return { date, alternativeDate };
}
