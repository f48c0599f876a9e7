import { contains, findBest, getGap, type Sentence, type Term } from './sentence';
import type { TextRange } from './types';

const OTHER_CLAUSE_DISTANCE = 60;
/** The longest text between two cells of a row, which leaves room for a time and a zone. */
const MAX_CELL_GAP = 20;

export type EventTerm = Term<'otherEvent' | 'deadline' | 'shoot' | 'submit'>;

export const findEvents = (sentence: Sentence): EventTerm[] =>
  sentence.findAny(['otherEvent', 'deadline', 'shoot', 'submit']);

const isDelivery = ({ concept }: EventTerm) => concept === 'deadline' || concept === 'submit';

/** Returns the event that `date` belongs to: the nearest in its clause, preferring one before it. */
export function findOwnEvent(
  sentence: Sentence,
  date: TextRange,
  window: TextRange,
  events: EventTerm[],
): EventTerm | undefined {
  const clause = sentence.getClause(date);
  const label = sentence.getLabel();
  // A term between two dates of one clause belongs to the nearer one, and more often precedes its date.
  const isForNextDate = (event: EventTerm) =>
    window.end < sentence.text.length &&
    event.start > date.start &&
    sentence.getClause(event).end >= window.end &&
    window.end - event.end < getGap(event, date) * 2;
  // "Results on 4 May, party on 9 May": a term in the previous date's clause is that date's.
  const isForPreviousDate = (event: EventTerm) =>
    window.start > 0 && sentence.getClause(event).start <= window.start && !contains(clause, event);
  const ownEvents = events.filter(
    (event) =>
      contains(window, event) &&
      !isForNextDate(event) &&
      !isForPreviousDate(event) &&
      (event.start < date.start || contains(clause, event) || isDelivery(event)),
  );
  const labelEvents =
    label && window.start === 0 ? ownEvents.filter((event) => contains(label, event) && contains(clause, event)) : [];
  // "Callback deadline" is about the callback, and "shoot tapes due" about the tapes.
  const labelEvent =
    labelEvents.find(({ concept }) => concept === 'otherEvent') ??
    labelEvents.find(({ concept }) => concept === 'deadline');
  return (
    labelEvent ??
    findBest(ownEvents, (event) => {
      const distance = event.start < date.start ? getGap(event, date) : getGap(event, date) * 2 + 12;
      return -distance - (contains(clause, event) ? 0 : OTHER_CLAUSE_DISTANCE);
    })
  );
}

/** Returns one term for each column heading in `events`. "Tape due" is one heading, and so is "shoot dates". */
const listColumns = (events: EventTerm[]) =>
  events.filter((event, index) => {
    const previous = events[index - 1];
    return !previous || !isDelivery(event) || !isDelivery(previous);
  });

/**
 * Returns the heading of `dates[index]` in a table whose columns have collapsed to single spaces: a row of dates and no
 * events, after as many events and no punctuation. The headings may be in the same sentence, if the lines were joined.
 */
export function findColumnEvent(sentence: Sentence, dates: TextRange[], index: number): EventTerm | undefined {
  const [firstDate, secondDate] = dates;
  if (!firstDate || !secondDate) return undefined;
  const ownEvents = findEvents(sentence);
  const isRow = dates.every((date, dateIndex) => getGap(date, dates[dateIndex - 1] ?? date) <= MAX_CELL_GAP);
  if (!isRow || ownEvents.some(({ start }) => start > firstDate.start) || sentence.has('until')) return undefined;
  const headingLine = ownEvents.length > 0 ? sentence : sentence.previous;
  if (!headingLine) return undefined;
  const events = findEvents(headingLine);
  const headingText = headingLine.text.slice(events[0]?.start, events[events.length - 1]?.end);
  if (
    events.length === 0 ||
    /[,;:\d]/.test(headingText) ||
    (headingLine !== sentence && /[\d.!?:]$/.test(headingLine.text))
  )
    return undefined;
  const columns = listColumns(events);
  return columns.length === dates.length ? columns[index] : undefined;
}
