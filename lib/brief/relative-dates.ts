import { createMention, type DateMention, type DateParts } from './date-parts';
import type { Sentence } from './sentence';

/** Matches a `concept` whose pattern holds a number, and passes that number to `createParts`. */
function findCountedDates(
  sentence: Sentence,
  concept: 'inDays' | 'inHours' | 'inWeeks' | 'daysBefore' | 'hoursBefore' | 'dayOfMonth',
  createParts: (count: number) => DateParts,
): DateMention[] {
  const { lexicon } = sentence;
  if (!sentence.mayMatch(lexicon.getPattern(concept))) return [];
  const number =
    concept === 'dayOfMonth' ? '(?<![\\d:./])(\\d\\d?)(?![\\d:/]|\\.\\d)' : `(${lexicon.smallNumberSource})`;
  return sentence
    .matchSource(`counted ${concept}`, () => lexicon.getSource(concept).replace(/#/g, number))
    .map((match) => createMention(match, createParts(lexicon.parseNumber(match.groups.find(Boolean) ?? '0'))));
}

/** Finds the dates that count from the day of the message or from another date. */
export function findRelativeDates(sentence: Sentence): DateMention[] {
  const createRelativeParts = (dayCount: number): DateParts => ({ kind: 'relative', dayCount: Math.floor(dayCount) });
  const dayCounts = { today: 0, tomorrow: 1, dayAfterTomorrow: 2 };
  return [
    ...sentence
      .findAny(['today', 'tomorrow', 'dayAfterTomorrow'])
      .map((term) => createMention(term, { kind: 'relative', dayCount: dayCounts[term.concept] })),
    ...sentence.lexicon.fixedDayCounts.flatMap(([dayCount, pattern]) =>
      sentence.matchPattern(pattern).map((match) => createMention(match, createRelativeParts(dayCount))),
    ),
    ...findCountedDates(sentence, 'inDays', createRelativeParts),
    ...findCountedDates(sentence, 'inHours', (hourCount) => ({ kind: 'hoursAhead', hourCount })),
    ...findCountedDates(sentence, 'inWeeks', (weekCount) => createRelativeParts(weekCount * 7)),
    ...sentence.find('dayBefore').map((term) => createMention(term, { kind: 'before', dayCount: 1 })),
    ...findCountedDates(sentence, 'daysBefore', (dayCount) => ({ kind: 'before', dayCount: Math.ceil(dayCount) })),
    ...findCountedDates(sentence, 'hoursBefore', (hourCount) => ({
      kind: 'before',
      dayCount: Math.floor(hourCount / 24),
    })),
    ...findCountedDates(sentence, 'dayOfMonth', (day) => ({ kind: 'dayOfMonth', day })),
  ];
}
