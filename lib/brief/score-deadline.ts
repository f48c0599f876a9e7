import { resemblesSpeech } from '@/lib/script/text-features';

import type { DateMention } from './date-parts';
import { isNegated } from './negation';
import { contains, findBest, getGap, joinRanges, type Sentence, type Term } from './sentence';
import type { TextRange } from './types';

/** A date needs this much evidence to be suggested. */
export const MIN_DEADLINE_SCORE = 2;

const EVENT_SCORES = { deadline: 4, submit: 2, shoot: -4, otherEvent: -4 };
const UNTIL_SCORE = 2;
const VIDEO_SCORE = 0.75;
const EXTENSION_SCORE = 7;
/** The largest gap between "by" and its date, which leaves room for a time and a zone. */
const MAX_UNTIL_GAP = 28;
const OTHER_CLAUSE_DISTANCE = 60;
/** A request without a verb of delivery is terse: "by Friday at the latest". */
const MAX_TERSE_REQUEST_LENGTH = 70;

type EventTerm = Term<keyof typeof EVENT_SCORES>;

const findEvents = (sentence: Sentence) => sentence.findAny(['otherEvent', 'deadline', 'shoot', 'submit']);

/** "5 to 30 April" is a range whose first date has no month. */
function followsBareDay(sentence: Sentence, date: TextRange): boolean {
  const connectors = sentence.matchSource(
    'bareDay',
    () => `\\d\\d?\\.? ?(?:-|${sentence.lexicon.getSource('rangeConnector')})`,
  );
  return connectors.some(({ end }) => end <= date.start && end >= date.start - 1);
}

/** Joins "1 June to 13 June" into one mention with the later date. */
export function mergeDateRanges(sentence: Sentence, dates: DateMention[]): (DateMention & { isRange: boolean })[] {
  const mergedDates: (DateMention & { isRange: boolean })[] = [];
  for (const date of dates) {
    const previous = mergedDates[mergedDates.length - 1];
    const between = { start: previous?.end ?? 0, end: date.start };
    const isRange =
      previous &&
      between.end - between.start <= 20 &&
      !/[,;] ?[^\d ]/.test(sentence.getText(between)) &&
      (sentence.has('rangeConnector', between) ||
        (sentence.has('between') && sentence.has('and', between)) ||
        /[-~]/.test(sentence.getText(between))) &&
      !findEvents(sentence).some((term) => contains(between, term));
    if (isRange) mergedDates[mergedDates.length - 1] = { ...date, ...joinRanges(previous, date), isRange };
    else mergedDates.push({ ...date, isRange: followsBareDay(sentence, date) });
  }
  return mergedDates;
}

/** Returns the event that `date` belongs to: the nearest in its clause, preferring one before it. */
function findOwnEvent(
  sentence: Sentence,
  date: TextRange,
  window: TextRange,
  events: EventTerm[],
): EventTerm | undefined {
  const clause = sentence.getClause(date);
  const label = sentence.getLabel();
  // A term between two dates of one clause belongs to the nearer one.
  const isForNextDate = (event: EventTerm) =>
    window.end < sentence.text.length &&
    event.start > date.start &&
    sentence.getClause(event).end >= window.end &&
    window.end - event.end < getGap(event, date);
  // "Results on 4 May, party on 9 May": a term in the previous date's clause is that date's.
  const isForPreviousDate = (event: EventTerm) =>
    window.start > 0 && sentence.getClause(event).start <= window.start && !contains(clause, event);
  const ownEvents = events.filter(
    (event) =>
      contains(window, event) &&
      !isForNextDate(event) &&
      !isForPreviousDate(event) &&
      (event.start < date.start ||
        contains(clause, event) ||
        event.concept === 'deadline' ||
        event.concept === 'submit'),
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

function getHeadingScore({ heading }: Sentence): number {
  const event = heading && findBest(findEvents(heading), ({ concept }) => Math.abs(EVENT_SCORES[concept]));
  return event ? EVENT_SCORES[event.concept] + (event.concept === 'deadline' ? 1 : 0) : 0;
}

/** True for the first date of "not by Friday but by Monday" and of "Friday, or Monday at the latest". */
function yieldsToNextDate(sentence: Sentence, date: TextRange, window: TextRange): boolean {
  if (window.end === sentence.text.length) return false;
  const between = { start: date.end, end: window.end };
  const isLinkedBy = (concept: 'contrast' | 'or') =>
    between.end - between.start <= MAX_UNTIL_GAP && sentence.has(concept, between);
  return (
    (isLinkedBy('contrast') && isNegated(sentence, date)) ||
    (isLinkedBy('or') && sentence.has('untilAfter', { start: date.end, end: sentence.text.length }))
  );
}

function isSuperseded(sentence: Sentence, date: TextRange, window: TextRange): boolean {
  return (
    yieldsToNextDate(sentence, date, window) ||
    sentence
      .find('superseded', { start: window.start, end: date.start })
      .some(
        (term) =>
          getGap(term, date) <= 20 &&
          !sentence.has('until', { start: term.end, end: date.start }) &&
          !sentence.has('extension', { start: term.end, end: date.start }),
      ) ||
    sentence.find('supersededAfter', { start: date.end, end: window.end }).some((term) => getGap(term, date) <= 6)
  );
}

function hasUntilTerm(sentence: Sentence, date: TextRange, window: TextRange): boolean {
  const clause = sentence.getClause(date);
  return [
    ...sentence.find('until', { start: window.start, end: date.end }),
    ...sentence.find('untilAfter', { start: date.start, end: window.end }),
  ].some((term) => getGap(term, date) <= (contains(clause, term) ? MAX_UNTIL_GAP : MAX_UNTIL_GAP / 2));
}

function isSynopsis(sentence: Sentence): boolean {
  const label = sentence.getLabel();
  const hasLabel = label !== null && sentence.has('synopsis', label);
  // A heading can outlast its section, so under one a deadline term still counts.
  const hasHeading = sentence.heading?.has('synopsis') === true && !sentence.has('deadline');
  return (hasLabel || hasHeading) && !sentence.has('video');
}

/** True for a long sentence in the third person that says nothing about the video, as in an unlabelled plot summary. */
function isNarration(sentence: Sentence): boolean {
  return (
    sentence.text.length > MAX_TERSE_REQUEST_LENGTH &&
    !sentence.hasDigit &&
    !sentence.has('video') &&
    !resemblesSpeech(sentence.text)
  );
}

/** Returns the evidence that `dates[index]` is the deadline. A negative score is evidence of another event. */
export function scoreDeadline(
  sentence: Sentence,
  dates: (DateMention & { isRange: boolean })[],
  index: number,
): number {
  const date = dates[index];
  if (!date) return 0;
  const window = { start: dates[index - 1]?.end ?? 0, end: dates[index + 1]?.start ?? sentence.text.length };
  if (isSuperseded(sentence, date, window)) return -1;
  if (isSynopsis(sentence)) return EVENT_SCORES.otherEvent;

  const hasUntil = hasUntilTerm(sentence, date, window);
  const allEvents = findEvents(sentence);
  // In "shoot it and send it by Friday" the shoot is the performer's.
  const isOwnShoot =
    hasUntil && !date.isRange && allEvents.some((event) => EVENT_SCORES[event.concept] > 0 && contains(window, event));
  const events = allEvents.filter(({ concept }) => !(isOwnShoot && concept === 'shoot'));
  const event = findOwnEvent(sentence, date, window, events);
  if (event && EVENT_SCORES[event.concept] < 0) return EVENT_SCORES[event.concept];

  const previousDate = dates[index - 1];
  const replacesPreviousDate =
    previousDate !== undefined && isSuperseded(sentence, previousDate, { start: 0, end: date.start });
  const isExtension = replacesPreviousDate || sentence.find('extension').some((term) => !isNegated(sentence, term));
  // "Your kit left on 16 April and should be there by 22 April" is about the kit throughout.
  const isOtherSubject = (term: EventTerm) => term.concept === 'otherEvent' && contains(sentence.getClause(date), term);
  const earlierEvent = events.find(
    (term) => term.start < date.start && (isExtension || term.concept === 'shoot' || isOtherSubject(term)),
  );
  const subject = event ?? earlierEvent;
  const hasDeadlineTerm = events.some((term) => term.concept === 'deadline' && contains(window, term));
  const eventScore = subject
    ? EVENT_SCORES[hasDeadlineTerm && event ? 'deadline' : subject.concept]
    : getHeadingScore(sentence);
  if (eventScore < 0) return eventScore;
  // "Today" and weekdays occur in small talk: "sending you this today".
  const isCasual =
    date.parts.kind === 'relative' && date.parts.dayCount === 0 && !hasUntil && eventScore < EVENT_SCORES.deadline;
  // In "moved from 4 May to 9 May" the later mention is the new date.
  if (isExtension) return EXTENSION_SCORE + (eventScore > 0 ? 1 : 0) + Math.min(index, 1) * 2;
  // "Within 14 days" is as often the sender's promise.
  if (eventScore === 0 && date.parts.kind === 'relative' && date.parts.dayCount > 2) return 0;
  if (eventScore === 0 && isNarration(sentence)) return 0;
  const isPeriodEnd = date.isRange && eventScore > 0;
  const score = eventScore + (hasUntil || isPeriodEnd ? UNTIL_SCORE : 0) - (isCasual ? 1 : 0);
  // Of a schedule's several deliveries, the video's is the deadline.
  const isAboutVideo = sentence.find('video', window).some((term) => contains(sentence.getClause(date), term));
  return score >= MIN_DEADLINE_SCORE && isAboutVideo ? score + VIDEO_SCORE : score;
}
