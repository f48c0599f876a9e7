import { captureEach, createMention, type DateMention } from './date-parts';
import { findDatesInWords, findWeekdayOfMonth } from './dates-in-words';
import { BOUNDARY, type Lexicon } from './lexicon';
import { findRelativeDates } from './relative-dates';
import { findNearest, getGap, joinRanges, keepLongest, overlaps, type Sentence } from './sentence';
import type { TextRange } from './types';

const YEAR = '20\\d\\d';
const YEAR_FIRST_DATE = /(?<!\d[./]?)(20\d\d) ?[-/.] ?(\d\d?) ?[-/.] ?(\d\d?)(?!\d)/g;
const FULL_NUMERIC_DATE = /(?<!\d[./]?)(\d\d?)([-/.]) ?(\d\d?)\2(?: ?(20\d\d)|(\d\d))(?![\d:]|[./-]\d\d(?![./]))/g;
const SHORT_NUMERIC_DATE =
  /(?<![\d/$£€]|\d[.:])(\d\d?)(?:\/(\d\d?)|\. ?(\d\d?)\.(?!\d)|\.(\d\d|\d(?= ?\([월화수목금토일])))(?![\d/%]|\.\d)/g;
/** The largest gap between a weekday and the date that it belongs to: "Friday, the 15th". */
const MAX_WEEKDAY_GAP = 7;

function parseYear(text: string | undefined): number | null {
  return text === undefined ? null : 2000 + (Number(text) % 100);
}

function getDaySource(lexicon: Lexicon): string {
  return `(?<!\\d[:.]?)(\\d\\d?)(?!\\d|:\\d)${lexicon.getSource('ordinalSuffix')}?`;
}

function findNamedDates(sentence: Sentence): DateMention[] {
  const { lexicon } = sentence;
  if (!sentence.hasDigit || !sentence.mayMatch(lexicon.months)) return [];
  const connector = () => `[ -]?(?:${lexicon.getSource('dateConnector')} )?`;
  const month = () => `${captureEach(lexicon.months.sources)}${BOUNDARY}`;
  const year = () => `(?:\\.?,?${connector()}(${YEAR})(?!\\d| ?h))?`;
  const getMonth = (groups: (string | undefined)[]) => groups.findIndex(Boolean) + 1;

  const dayFirstDates = sentence
    .matchSource('dayFirstDate', () => `${getDaySource(lexicon)}\\.?${connector()}${month()}${year()}`)
    .map(({ groups, ...range }) =>
      createMention(range, {
        kind: 'named',
        day: Number(groups[0]),
        month: getMonth(groups.slice(1)),
        year: parseYear(groups[13]),
      }),
    );
  const monthFirstDates = sentence
    .matchSource(
      'monthFirstDate',
      () =>
        `${month()}\\.? ?(?:the )?(?:\\d\\d?(?:st|nd|rd|th)?-(?=\\d\\d?(?![\\d:])))?${getDaySource(lexicon)}(?! ?[ap]\\.?m)${year()}`,
    )
    .map(({ groups, ...range }) =>
      createMention(range, {
        kind: 'named',
        day: Number(groups[12]),
        month: getMonth(groups),
        year: parseYear(groups[13]),
      }),
    );
  // Two readings overlap in "17 Sept 28 Sept" and "Sept 17 Sept 28". In English the first to start decides.
  const dates: DateMention[] = [];
  const ownMonthFirstDates = monthFirstDates.filter(
    (date) => lexicon.language === 'en' || !dayFirstDates.some((other) => overlaps(date, other)),
  );
  for (const date of [...dayFirstDates, ...ownMonthFirstDates].sort((first, second) => first.start - second.start)) {
    if (!dates.some((other) => overlaps(date, other))) dates.push(date);
  }
  return dates;
}

/** Finds dates such as "5月14日". */
function findSuffixedDates(sentence: Sentence): DateMention[] {
  if (!sentence.has('monthSuffix')) return [];
  const { lexicon } = sentence;
  return sentence
    .matchSource('suffixedDate', () => {
      const number = `((?<!\\d)\\d\\d?|${lexicon.getNumberWordSource()}{1,3})`;
      return `(?:(${YEAR}) ?${lexicon.getSource('yearSuffix')} ?)?${number} ?${lexicon.getSource('monthSuffix')} ?${number} ?${lexicon.getSource('daySuffix')}?`;
    })
    .map(({ groups: [yearText, monthText = '', dayText = ''], ...range }) =>
      createMention(range, {
        kind: 'named',
        year: parseYear(yearText),
        month: lexicon.parseNumber(monthText),
        day: lexicon.parseNumber(dayText),
      }),
    );
}

function isQuantity(sentence: Sentence, range: TextRange): boolean {
  return (['hourSuffix', 'am', 'pm', 'noon', 'midnight', 'minute', 'gigabyte', 'megabyte'] as const).some((concept) =>
    sentence.find(concept).some(({ start }) => start >= range.end && start <= range.end + 1),
  );
}

/** "10.03" is a date only in the languages that write dates so, and not as a time or a decimal. */
function isDottedDate(sentence: Sentence, range: TextRange): boolean {
  return (
    sentence.lexicon.language !== 'en' && !isQuantity(sentence, range) && !sentence.findNear('hourPrefix', range, 1)
  );
}

function findNumericDates(sentence: Sentence): DateMention[] {
  if (!sentence.hasDigit) return [];
  const yearFirstDates = sentence
    .matchRegExp(YEAR_FIRST_DATE)
    .map(({ groups: [year, month, day], ...range }) =>
      createMention(range, { kind: 'named', year: Number(year), month: Number(month), day: Number(day) }),
    );
  const fullDates = sentence
    .matchRegExp(FULL_NUMERIC_DATE)
    .map(({ groups: [first, separator, second, longYear, shortYear], ...range }) =>
      createMention(range, {
        kind: 'numeric',
        first: Number(first),
        second: Number(second),
        year: parseYear(longYear ?? shortYear),
        isDotted: separator === '.',
      }),
    );
  const shortDates = sentence
    .matchRegExp(SHORT_NUMERIC_DATE)
    .filter((match) => match.groups[3] === undefined || isDottedDate(sentence, match))
    .filter((match) => !sentence.findNear('half', match, 0) || !isQuantity(sentence, match))
    .filter(
      (match) =>
        !sentence.findNear('threeQuarter', match, 0) &&
        !/^(?:16\/9|9\/16)$/.test(sentence.lexicon.language === 'fr' ? sentence.getText(match) : ''),
    )
    .map(({ groups: [first, slashed, ...dotted], ...range }) =>
      createMention(range, {
        kind: 'numeric',
        first: Number(first),
        second: Number(slashed ?? dotted.find(Boolean)),
        year: null,
        isDotted: !slashed,
      }),
    )
    .filter(({ parts }) => parts.kind === 'numeric' && parts.second > 0 && Math.min(parts.first, parts.second) <= 12);
  return [...yearFirstDates, ...fullDates, ...shortDates];
}

function createWeekdayMention(sentence: Sentence, range: TextRange, weekday: number): DateMention {
  const dayOfMonth = /^,? (\d\d?)(?:st|nd|rd|th)?(?![\d:a-z]|\.\d)/.exec(sentence.text.slice(range.end));
  // In English a word after the number makes it a count: "by Friday, 2 takes each".
  const isCount =
    sentence.lexicon.language === 'en' &&
    /^,? \d\d? (?!at |by |before |noon|mid|eod|cob)[a-z]/.test(sentence.text.slice(range.end));
  if (dayOfMonth && !isCount && !isQuantity(sentence, { start: range.end, end: range.end + dayOfMonth[0].length })) {
    const end = range.end + dayOfMonth[0].length;
    return { start: range.start, end, weekday, parts: { kind: 'dayOfMonth', day: Number(dayOfMonth[1]) } };
  }
  const nextWeek = sentence.findNear('nextWeek', range, 12);
  const next = sentence.findNear('nextWeekday', range, 1);
  const week = nextWeek ? 'following' : next ? 'ambiguous' : 'upcoming';
  return { ...joinRanges(range, nextWeek ?? next ?? range), weekday, parts: { kind: 'weekday', week } };
}

/** Joins "tomorrow (15 January)" into one mention with the explicit date. */
function mergeRestatedDates(dates: DateMention[]): DateMention[] {
  const mergedDates: DateMention[] = [];
  for (const date of dates) {
    const previous = mergedDates[mergedDates.length - 1];
    const isCounted = previous && ['relative', 'hoursAhead'].includes(previous.parts.kind);
    const isRestated = isCounted && getGap(previous, date) <= 3;
    if (isRestated)
      mergedDates[mergedDates.length - 1] = {
        ...(date.parts.kind === 'weekday' ? previous : date),
        ...joinRanges(previous, date),
      };
    else mergedDates.push(date);
  }
  return mergedDates;
}

function addWeekLater(sentence: Sentence, date: DateMention): DateMention {
  const isNamedDay = date.parts.kind === 'weekday' || (date.parts.kind === 'relative' && date.parts.dayCount <= 1);
  const term = isNamedDay && sentence.findNear('weekLater', date, 1);
  return term ? { ...date, ...joinRanges(date, term), isWeekLater: true } : date;
}

/** Returns the dates that `sentence` states, in text order. A weekday beside a date becomes part of it. */
export function findDateMentions(sentence: Sentence): DateMention[] {
  if (!sentence.hasDigit && !sentence.mayMatch(sentence.lexicon.dateWords)) return [];
  const explicitDates = keepLongest([
    ...findNamedDates(sentence),
    ...findSuffixedDates(sentence),
    ...findNumericDates(sentence),
    ...findDatesInWords(sentence),
  ]);
  const relativeDates = findRelativeDates(sentence).filter(
    (date) => !explicitDates.some((other) => getGap(date, other) === 0),
  );
  const dates = keepLongest([...explicitDates, ...relativeDates]);
  const weekdayDates: DateMention[] = [];
  const { weekdays } = sentence.lexicon;
  const matches = sentence.mayMatch(weekdays)
    ? sentence.matchSource('weekday', () => captureEach(weekdays.sources))
    : [];
  for (const match of matches) {
    const weekday = match.groups.findIndex(Boolean);
    const date = findNearest(
      dates.filter((other) => other.weekday === null),
      match,
    );
    const isAttached =
      date &&
      getGap(date, match) <= MAX_WEEKDAY_GAP &&
      !sentence.has('rangeConnector', { start: Math.min(date.end, match.end), end: Math.max(date.start, match.start) });
    if (isAttached) Object.assign(date, joinRanges(date, match), { weekday });
    else
      weekdayDates.push(findWeekdayOfMonth(sentence, match, weekday) ?? createWeekdayMention(sentence, match, weekday));
  }
  return mergeRestatedDates(keepLongest([...dates, ...weekdayDates])).map((date) => addWeekLater(sentence, date));
}
