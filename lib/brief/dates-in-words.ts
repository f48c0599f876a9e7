import { captureEach, createMention, type DateMention } from './date-parts';
import { BOUNDARY } from './lexicon';
import { joinRanges, type Match, type Sentence } from './sentence';
import type { TextRange } from './types';

function matchMonths(sentence: Sentence): Match[] {
  const { lexicon } = sentence;
  return sentence.matchSource(
    'month',
    () => `${captureEach(lexicon.months.sources)}|(\\d\\d?) ?${lexicon.getSource('monthSuffix')}`,
  );
}

const getMatchedMonth = ({ groups }: Match) => Number(groups[12] ?? groups.findIndex(Boolean) + 1);

function createSpelledMention(day: Match, month: Match): DateMention {
  const parts = { year: null, month: getMatchedMonth(month), day: day.groups.findIndex(Boolean) + 1 };
  return createMention(joinRanges(day, month), { kind: 'named', ...parts });
}

/** Finds dates such as "the third of March". */
function findSpelledDates(sentence: Sentence, months: Match[]): DateMention[] {
  const { lexicon } = sentence;
  if (!sentence.mayMatch(lexicon.spelledDays)) return [];
  // Without "of", English "the second may be shorter" would be a date.
  const connector = () => `(?: ${lexicon.getSource('dateConnector')})${lexicon.language === 'en' ? '' : '?'}`;
  return months.flatMap((month) => {
    if (/\d/.test(sentence.text.slice(Math.max(0, month.start - 6), month.start))) return [];
    const day = sentence
      .matchSource(
        'spelledDay',
        () => `${captureEach(lexicon.spelledDays.sources)}${connector()}(?= (?:${lexicon.months.sources.join('|')}))`,
      )
      .find(({ end }) => end === month.start - 1);
    return day ? createSpelledMention(day, month) : [];
  });
}

/** Finds dates such as "March third". A word after the day makes it an adverb or adjective: "you may first read". */
function findMonthFirstSpelledDates(sentence: Sentence, months: Match[]): DateMention[] {
  const { lexicon } = sentence;
  if (lexicon.language !== 'en' || !sentence.mayMatch(lexicon.spelledDays)) return [];
  return months.flatMap((month) => {
    if (!/^ [a-z]/.test(sentence.text.slice(month.end))) return [];
    const day = sentence
      .matchSource('trailingSpelledDay', () => {
        const nextTerms = (['hourPrefix', 'untilAfter', 'clauseBreak'] as const).map((term) => lexicon.getSource(term));
        return `(?:the )?${captureEach(lexicon.spelledDays.sources)}(?=[ -]?(?:$|[^a-z -]|(?:${nextTerms.join('|')})${BOUNDARY}))`;
      })
      .find(({ start }) => start === month.end + 1);
    return day ? createSpelledMention(day, month) : [];
  });
}

function findMonthEnds(sentence: Sentence, months: Match[]): DateMention[] {
  if (!sentence.has('endOfMonth')) return [];
  return [
    ...sentence.find('thisMonth').map((range) => ({ range, month: null })),
    ...months.map((range) => ({ range, month: getMatchedMonth(range) })),
  ].flatMap(({ range, month }) => {
    const term = sentence.findNear('endOfMonth', range, 1);
    return term ? createMention(joinRanges(range, term), { kind: 'endOfMonth', month }) : [];
  });
}

/** Returns the date of "the first Monday in April", given the range of its weekday. */
export function findWeekdayOfMonth(sentence: Sentence, range: TextRange, weekday: number): DateMention | undefined {
  const term = sentence.findAny(['firstOfMonth', 'lastOfMonth']).find(({ end }) => end === range.start - 1);
  const month =
    term && matchMonths(sentence).find(({ start }) => start > range.end && start <= range.end + ' of '.length);
  if (!term || !month) return undefined;
  const parts = { month: getMatchedMonth(month), isLast: term.concept === 'lastOfMonth' };
  return { ...createMention(joinRanges(term, month), { kind: 'weekdayOfMonth', ...parts }), weekday };
}

/** Finds the dates whose day is not written in digits. */
export function findDatesInWords(sentence: Sentence): DateMention[] {
  if (!sentence.mayMatch(sentence.lexicon.spelledDays) && !sentence.has('endOfMonth')) return [];
  const months = matchMonths(sentence);
  return [
    ...findSpelledDates(sentence, months),
    ...findMonthFirstSpelledDates(sentence, months),
    ...findMonthEnds(sentence, months),
  ];
}
