import { findNearest, getGap, joinRanges, keepLongest, overlaps, type Match, type Sentence } from './sentence';
import { getUtcOffsetMinutes } from './time-zones';
import type { TextRange } from './types';

export interface TimeMention extends TextRange {
  /** HH:mm. */
  time: string;
  /** True past 24:00, as in Japanese "25時". */
  isNextDay: boolean;
}

export interface ZoneMention extends TextRange {
  getOffsetMinutes: (date: string) => number;
}

const END_OF_DAY = '23:59';
const MINUTES_PER_DAY = 24 * 60;
/** Japanese schedules count the hours after midnight on, up to this one. */
const MAX_JAPANESE_HOUR = 29;
const FRACTION_MINUTES = { halfPast: 30, halfTo: -30, quarterPast: 15, quarterTo: -15 };
const NUMERIC_ZONE = /\b(?:utc|gmt) ?([+-]) ?(\d\d?)(?::?(\d\d))?(?!\d)/g;

function formatTime(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / 60) % 24, minuteOfDay % 60].map((part) => String(part).padStart(2, '0')).join(':');
}

function toDayHour(hour: number, period: string | undefined): number {
  if (hour > 12) return hour;
  if (period === 'am') return hour % 12;
  if (period === 'pm') return (hour % 12) + 12;
  if (period === 'noon') return hour <= 4 ? hour + 12 : hour;
  if (period === 'night' || period === 'midnight') return hour === 0 ? 24 : hour >= 5 ? hour + 12 : hour;
  return hour;
}

function matchClockTimes(sentence: Sentence): Match[] {
  const { lexicon } = sentence;
  return sentence.matchSource('clockTime', () => {
    const suffix = lexicon.getSource('hourSuffix');
    const hour = `(?<![\\d/$£€]|\\d[.:])(\\d\\d?|${lexicon.getNumberWordSource()}{1,3})`;
    const minutes = `(?:[:.](\\d\\d)(?::\\d\\d)?| ?${suffix} ?(\\d\\d)(?![\\d/.]\\d?[\\d/])|(?<=\\d\\d)(\\d\\d)(?= ?${suffix}))`;
    return `${hour}${minutes}?(?!\\d)( ?${suffix})?( ?${lexicon.getSource('half')})?`;
  });
}

function createClockTime(sentence: Sentence, match: Match): TimeMention | null {
  const [hourText = '', punctuatedMinutes, suffixedMinutes, militaryMinutes, suffix, half] = match.groups;
  const minuteText = punctuatedMinutes ?? suffixedMinutes ?? militaryMinutes;
  const periods = sentence.findAny(['am', 'pm', 'noon', 'night', 'midnight']);
  // Korean "정오" (noon) ends in the word for five.
  if (!suffix && !/\d/.test(hourText) && periods.some((term) => overlaps(term, match))) return null;
  const fraction = sentence
    .findAny(['halfPast', 'halfTo', 'quarterPast', 'quarterTo'])
    .find(({ end }) => end === match.start - 1);
  const range = joinRanges(match, fraction ?? match);
  const period = findNearest(
    periods.filter((term) => getGap(term, range) <= (minuteText || suffix ? 4 : 1)),
    match,
  );
  const hasPrefix = sentence.find('hourPrefix').some(({ end }) => end <= match.start && end >= match.start - 1);
  const isInDigits = /\d/.test(hourText);
  const isTime =
    suffix !== undefined ||
    fraction !== undefined ||
    (isInDigits
      ? minuteText !== undefined || period || hasPrefix
      : period && (hasPrefix || sentence.lexicon.parseNumber(hourText) > 1));
  const isDuration =
    sentence.findAny(['minute', 'second']).some(({ start }) => start === match.end + 1) && !suffixedMinutes;
  if (!isTime || isDuration || (/^\d:\d\d$/.test(sentence.getText(match)) && sentence.findNear('length', match, 12)))
    return null;

  const writtenHour = sentence.lexicon.parseNumber(hourText);
  // Nobody sets a deadline of "5" and means the morning.
  const isAfternoon = !period && writtenHour >= 1 && writtenHour <= 6 && !hourText.startsWith('0');
  const hour = toDayHour(writtenHour, isAfternoon ? 'pm' : period?.concept);
  const minute = half ? 30 : Number(minuteText ?? 0);
  const maxHour = sentence.lexicon.language === 'ja' ? MAX_JAPANESE_HOUR : 24;
  const minuteOfDay = hour * 60 + minute + (fraction ? FRACTION_MINUTES[fraction.concept] : 0);
  if (!Number.isInteger(hour) || hour > maxHour || minute > 59 || minuteOfDay < 0) return null;
  const isNextDay = writtenHour >= 24 && minuteOfDay > MINUTES_PER_DAY;
  const time = minuteOfDay >= MINUTES_PER_DAY && !isNextDay ? END_OF_DAY : formatTime(minuteOfDay);
  return { ...joinRanges(range, period ?? range), time, isNextDay };
}

/** Returns the clock times outside `dates`, in text order. Midnight is 23:59 of its day. */
export function findTimeMentions(sentence: Sentence, dates: TextRange[]): TimeMention[] {
  const excludedRanges = [
    ...dates,
    ...sentence.matchRegExp(NUMERIC_ZONE),
    ...sentence.matchRegExp(/\b(?:9:16|16:9|4:5)\b/g),
  ];
  const clockTimes = matchClockTimes(sentence)
    .filter((match) => !excludedRanges.some((range) => overlaps(range, match)))
    .flatMap((match) => createClockTime(sentence, match) ?? []);
  const namedTimes = sentence
    .findAny(['noon', 'midnight', 'pm'])
    .filter((term) => term.concept !== 'pm' && !clockTimes.some((time) => getGap(time, term) <= 2))
    .map(({ start, end, concept }) => ({
      start,
      end,
      time: concept === 'noon' ? '12:00' : END_OF_DAY,
      isNextDay: false,
    }));
  return keepLongest([...clockTimes, ...namedTimes]);
}

export function findZoneMentions(sentence: Sentence): ZoneMention[] {
  const numericZones = sentence.matchRegExp(NUMERIC_ZONE).map(({ start, end, groups: [sign, hours, minutes] }) => {
    const magnitude = Number(hours) * 60 + Number(minutes ?? 0);
    return { start, end, getOffsetMinutes: () => (sign === '-' ? 0 - magnitude : magnitude) };
  });
  const namedZones = sentence.lexicon.zones
    .filter(([, pattern]) => sentence.mayMatch(pattern))
    .flatMap(([zoneId, { source }]) =>
      sentence
        .matchSource(`zone ${source}`, () => source)
        .map(({ start, end }) => ({
          start,
          end,
          getOffsetMinutes: (date: string) => getUtcOffsetMinutes(zoneId, date),
        })),
    );
  // Two-letter abbreviations and "est" are words in other languages, so there they need a time directly before them.
  const isAbbreviationAllowed = (zone: TextRange) =>
    sentence.lexicon.language === 'en' ||
    !/^(?:et|est|ist|cest|pt|mt|ct|wat|eat)$/.test(sentence.getText(zone)) ||
    (/(?:\d|[ap]m|uhr|\dh|बजे) ?\(?$/.test(sentence.text.slice(0, zone.start)) &&
      /^(?:[).,]|$| तक)/.test(sentence.text.slice(zone.end)));
  return keepLongest([...numericZones, ...namedZones.filter(isAbbreviationAllowed)]);
}
