import { findEvents } from './date-events';
import type { DateMention } from './date-parts';
import { contains, getGap, joinRanges, type Sentence } from './sentence';
import type { TextRange } from './types';

/** The longest text between the dates of a range, on either side of its connector. It leaves room for a time. */
const MAX_CONNECTOR_GAP = 16;
/** A dash, then at most a time. */
const RANGE_DASH = /[-~](?= ?(?:\d[^ ]* ?(?:[ap]m )?)?$)/;

/** "5 to 30 April" is a range whose first date has no month. */
function followsBareDay(sentence: Sentence, date: TextRange): boolean {
  if (!/\d/.test(sentence.text.slice(Math.max(0, date.start - MAX_CONNECTOR_GAP), date.start))) return false;
  const connectors = sentence.matchSource(
    'bareDay',
    () => `\\d\\d?\\.? ?(?:-|${sentence.lexicon.getSource('rangeConnector')})`,
  );
  return connectors.some(({ end }) => end <= date.start && end >= date.start - 1);
}

/** Returns the "to" or the dash that makes one period of `first` and `last`. */
function findConnector(sentence: Sentence, first: TextRange, last: TextRange): TextRange | undefined {
  const between = { start: first.end, end: last.start };
  const text = sentence.getText(between);
  if (text.length > MAX_CONNECTOR_GAP * 2 || /[,;] ?[^\d ]|\([^)]*$/.test(text)) return undefined;
  if (findEvents(sentence).some((term) => contains(between, term))) return undefined;
  const dashIndex = text.search(RANGE_DASH);
  return [
    ...sentence.find('rangeConnector', between),
    ...(sentence.has('between') ? sentence.find('and', between) : []),
    ...(dashIndex === -1 ? [] : [{ start: first.end + dashIndex, end: first.end + dashIndex + 1 }]),
  ].find((term) => getGap(term, first) <= MAX_CONNECTOR_GAP && getGap(term, last) <= MAX_CONNECTOR_GAP);
}

/** Joins "1 June to 13 June" into one mention with the later date. */
export function mergeDateRanges(sentence: Sentence, dates: DateMention[]): DateMention[] {
  const mergedDates: DateMention[] = [];
  for (const date of dates) {
    const previous = mergedDates[mergedDates.length - 1];
    const connector = previous && findConnector(sentence, previous, date);
    if (connector)
      mergedDates[mergedDates.length - 1] = {
        ...date,
        ...joinRanges(previous, date),
        isRange: true,
        rangeEnd: { connector, date },
      };
    else mergedDates.push({ ...date, isRange: followsBareDay(sentence, date) });
  }
  return mergedDates;
}
