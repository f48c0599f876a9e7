import { findHourOffset } from './hour-offsets';
import { NO_MATCH } from './prune-pattern';
import { findNearest, getGap, joinRanges, keepLongest, overlaps, type Match, type Sentence } from './sentence';
import type { TextRange } from './types';
import { NUMERIC_ZONE } from './zone-mentions';

export interface TimeMention extends TextRange {
  /** HH:mm. */
  time: string;
  /** True past 24:00, as in Japanese "25時". */
  isNextDay: boolean;
}

const END_OF_DAY = '23:59';
const MAX_PERIOD_GAP = 16;
const MINUTES_PER_DAY = 24 * 60;
/** Japanese schedules count the hours after midnight on, up to this one. */
const MAX_JAPANESE_HOUR = 29;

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
    const hourWords = [...lexicon.hourValues.keys()].join('|') || NO_MATCH;
    const hour = `(?<![\\d/$£€]|\\d[.:])(\\d\\d?|(?<![가-힣])(?:${hourWords})|${lexicon.getNumberWordSource()}{1,3})`;
    const minutes = `(?:[:.](\\d\\d)(?::\\d\\d)?| ?${suffix} ?(\\d\\d)(?![\\d/.]\\d?[\\d/])|(?<=\\d\\d)(\\d\\d)(?= ?${suffix}|(?<= (?:by|at|before) [01]\\d[03]0)))`;
    return `${hour}${minutes}?(?!\\d)( ?${suffix})?( ?${lexicon.getSource('half')})?`;
  });
}

/** "By five on Friday" is a time, unlike "by five actors" and "le 2 scene". */
function isBareHour(sentence: Sentence, match: Match, writtenHour: number): boolean {
  if (!sentence.find('hourPrefix').some(({ end }) => end <= match.start && end >= match.start - 1)) return false;
  const [hourText = '', , , , , half] = match.groups;
  if (half) return true;
  if (/\d/.test(hourText))
    return !sentence.findAny(['piece', 'video', 'photo']).some(({ start }) => start === match.end + 1);
  return writtenHour > 1 && /^(?: ?[.,;!)]|$| on | del? | di | do )/.test(sentence.text.slice(match.end));
}

/** Returns the part of the day of an hour that has none beside it. */
function inferPeriod(sentence: Sentence, range: TextRange, writtenHour: number): string | undefined {
  // In "by 8 on Friday evening" it stands apart. After a digit it belongs to another time.
  const period = sentence
    .findAny(['am', 'pm', 'night'])
    .find((term) => getGap(term, range) <= MAX_PERIOD_GAP && !/\d ?$/.test(sentence.text.slice(0, term.start)));
  // Nobody sets a deadline of "5" and means the morning.
  return period?.concept ?? (writtenHour >= 1 && writtenHour <= 6 ? 'pm' : undefined);
}

function createClockTime(sentence: Sentence, match: Match): TimeMention | null {
  const [hourText = '', punctuatedMinutes, suffixedMinutes, militaryMinutes, suffix, half] = match.groups;
  const minuteText = punctuatedMinutes ?? suffixedMinutes ?? militaryMinutes;
  const isInDigits = /\d/.test(hourText);
  const periods = sentence.findAny(['am', 'pm', 'noon', 'night', 'midnight']);
  // Korean "정오" (noon) ends in the word for five.
  if (!suffix && !isInDigits && periods.some((term) => overlaps(term, match))) return null;
  const hourWordValue = sentence.lexicon.hourValues.get(hourText);
  const writtenHour = hourWordValue ?? sentence.lexicon.parseNumber(hourText);
  const fraction = minuteText || half ? undefined : findHourOffset(sentence, match);
  // A half hour in one word, such as "полшестого", is a time by itself.
  const isMarked = Boolean(suffix ?? fraction) || (hourWordValue !== undefined && !Number.isInteger(hourWordValue));
  if (hourWordValue && !isMarked) return null;
  const range = joinRanges(match, fraction ?? match);
  const period = findNearest(
    periods.filter((term) => getGap(term, range) <= (minuteText || isMarked ? 4 : 1)),
    match,
  );
  const isTime =
    isMarked ||
    (isInDigits && minuteText !== undefined) ||
    (period && (isInDigits || writtenHour > 1 || sentence.findNear('hourPrefix', match, 1))) ||
    isBareHour(sentence, match, writtenHour);
  const isDuration =
    (!suffixedMinutes && sentence.findAny(['minute', 'second']).some(({ start }) => start === match.end + 1)) ||
    (!period && /^\d:\d\d$/.test(sentence.getText(match)) && sentence.findNear('length', match, 12));
  if (!isTime || isDuration) return null;

  const impliedPeriod = hourText.startsWith('0') ? undefined : inferPeriod(sentence, range, writtenHour);
  const hour = toDayHour(writtenHour, period?.concept ?? impliedPeriod);
  const minute = half ? 30 : Number(minuteText ?? 0);
  const maxHour = sentence.lexicon.language === 'ja' ? MAX_JAPANESE_HOUR : 24;
  const minuteOfDay = hour * 60 + minute + (fraction?.minutes ?? 0);
  if (!Number.isInteger(minuteOfDay) || hour > maxHour || minute > 59 || minuteOfDay < 0) return null;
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
    .map((term) => {
      const minuteOfDay = term.concept === 'noon' ? 12 * 60 : MINUTES_PER_DAY;
      const fraction = findHourOffset(sentence, term);
      const time =
        fraction || term.concept === 'noon' ? formatTime(minuteOfDay + (fraction?.minutes ?? 0)) : END_OF_DAY;
      return { ...joinRanges(term, fraction ?? term), time, isNextDay: false };
    });
  return keepLongest([...clockTimes, ...namedTimes]);
}
