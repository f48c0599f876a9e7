import { resemblesSpeech } from '@/lib/script/text-features';

import type { DateMention } from './date-parts';
import { findColumnEvent, findEvents, findOwnEvent, type EventTerm } from './date-events';
import { isNegated } from './negation';
import { contains, findBest, getGap, type Sentence } from './sentence';
import { findTimeMentions } from './time-mentions';
import type { TextRange } from './types';

/** A date needs this much evidence to be suggested. */
export const MIN_DEADLINE_SCORE = 2;

const EVENT_SCORES = { deadline: 4, submit: 2, shoot: -4, otherEvent: -4 };
const UNTIL_SCORE = 2;
const VIDEO_SCORE = 0.75;
const OWN_REQUEST_SCORE = 3;
const UNCHANGED_SCORE = 4;
const EXTENSION_SCORE = 7;
/** The largest gap between "by" and its date, which leaves room for a time and a zone. */
const MAX_UNTIL_GAP = 28;
/** Leaves room for an adjective: "for the summer". */
const MAX_PURPOSE_LENGTH = 16;
/** A request without a verb of delivery is terse: "by Friday at the latest". */
const MAX_TERSE_REQUEST_LENGTH = 48;

function getHeadingScore({ heading }: Sentence): number {
  const event = heading && findBest(findEvents(heading), ({ concept }) => Math.abs(EVENT_SCORES[concept]));
  return event ? EVENT_SCORES[event.concept] + (event.concept === 'deadline' ? 1 : 0) : 0;
}

/** True for the first date of "Friday → Monday", "not by Friday but by Monday" and "Friday, or Monday at the latest". */
function yieldsToNextDate(sentence: Sentence, date: TextRange, window: TextRange): boolean {
  if (window.end === sentence.text.length) return false;
  const between = { start: date.end, end: window.end };
  const isLinkedBy = (concept: 'contrast' | 'or') =>
    between.end - between.start <= MAX_UNTIL_GAP && sentence.has(concept, between);
  return (
    /^ ?(?:\d[^ ]* ?)?(?:→|⇒|->) ?$/.test(sentence.getText(between)) ||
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
  // The comma of "by noon (GMT), Friday" ends no clause.
  const isInClause = (term: TextRange) =>
    contains(clause, term) ||
    (term.end <= date.start && findTimeMentions(sentence, [date]).some((time) => getGap(term, time) <= 1));
  return [
    ...sentence.find('until', { start: window.start, end: date.end }),
    ...sentence.find('untilAfter', { start: date.start, end: window.end }),
  ].some(
    (term) => getGap(term, date) <= MAX_UNTIL_GAP / 2 || (getGap(term, date) <= MAX_UNTIL_GAP && isInClause(term)),
  );
}

/** True for 9 May in "send it the day before 9 May" and in "we watch tapes on 9 May, so send it the day before". */
function isAnchor(sentence: Sentence, dates: DateMention[], index: number, window: TextRange): boolean {
  const [previousDate, date, nextDate] = [dates[index - 1], dates[index], dates[index + 1]];
  if (date && previousDate?.parts.kind === 'before') return contains(sentence.getClause(previousDate), date);
  return nextDate?.parts.kind === 'before' && !sentence.has('deadline', { start: window.start, end: date?.end ?? 0 });
}

function isSynopsis(sentence: Sentence): boolean {
  const label = sentence.getLabel();
  const hasLabel = label !== null && sentence.has('synopsis', label);
  // A heading can outlast its section, so under one a deadline term still counts.
  const hasHeading = sentence.heading?.has('synopsis') === true && !sentence.has('deadline');
  return (hasLabel || hasHeading) && !sentence.has('video');
}

/** True for a sentence in the third person that says nothing about the video, as in an unlabelled plot summary. */
function isNarration(sentence: Sentence, date: TextRange, hasEvent: boolean): boolean {
  if (sentence.has('video') || sentence.has('scene') || resemblesSpeech(sentence.text)) return false;
  if (sentence.has('story')) return true;
  const otherLength = sentence.text.length - (date.end - date.start);
  const isInStory = sentence.previous?.has('story') === true && otherLength > MAX_TERSE_REQUEST_LENGTH / 2;
  const isSchedule =
    sentence.getLabel() !== null || sentence.text.includes('@') || findTimeMentions(sentence, [date]).length > 0;
  return !hasEvent && (isInStory || (otherLength > MAX_TERSE_REQUEST_LENGTH && !isSchedule));
}

/** Returns the events that can own `date`, without those that the request for the video only mentions. */
function listRelevantEvents(sentence: Sentence, date: DateMention, window: TextRange, hasUntil: boolean): EventTerm[] {
  const events = findEvents(sentence);
  const isRequest = hasUntil && events.some((event) => EVENT_SCORES[event.concept] > 0 && contains(window, event));
  const isIncidental = (event: EventTerm) => {
    // The event beside "the day before" is the one that it counts from.
    if (date.parts.kind === 'before') return isRequest || event.start >= date.end;
    // In "shoot it and send it by Friday" the shoot is the performer's.
    if (event.concept === 'shoot') return isRequest && !date.isRange;
    // "Send your tape for the workshop by Friday", "send your tape and contract by Friday".
    if (!isRequest || event.end > date.start || !sentence.has('video', { start: window.start, end: event.start }))
      return false;
    const lastWords = { start: event.start - MAX_PURPOSE_LENGTH, end: event.start };
    return (
      sentence.findNear('paperwork', event, 0) !== undefined ||
      (sentence.has('purpose', lastWords) && !sentence.has('and', lastWords))
    );
  };
  return events.filter((event) => EVENT_SCORES[event.concept] > 0 || !isIncidental(event));
}

/** Returns the score of the event that `date` belongs to: its own, an earlier one that carries over, or the heading's. */
function scoreEvent(
  sentence: Sentence,
  date: TextRange,
  window: TextRange,
  events: EventTerm[],
  isExtension: boolean,
): number {
  const event = findOwnEvent(sentence, date, window, events);
  if (event && EVENT_SCORES[event.concept] < 0) return EVENT_SCORES[event.concept];
  // "Your kit left on 16 April and should be there by 22 April" is about the kit throughout.
  const isOtherSubject = (term: EventTerm) => term.concept === 'otherEvent' && contains(sentence.getClause(date), term);
  if (!event) {
    const earlierEvent = events.find(
      (term) => term.start < date.start && (isExtension || term.concept === 'shoot' || isOtherSubject(term)),
    );
    return earlierEvent ? EVENT_SCORES[earlierEvent.concept] : getHeadingScore(sentence);
  }
  if (events.some((term) => term.concept === 'deadline' && contains(window, term))) return EVENT_SCORES.deadline;
  const isArrival = sentence.findNear('arrival', event, 0) && !sentence.has('video', window);
  const isOtherArrival = isArrival && events.some((term) => term.start < event.start && isOtherSubject(term));
  return EVENT_SCORES[isOtherArrival ? 'otherEvent' : event.concept];
}

/** Returns the evidence that ranks `date` above the brief's other deadlines. */
function scorePrecedence(sentence: Sentence, date: TextRange, window: TextRange): number {
  // Of a schedule's several deliveries, the video's is the deadline.
  const isAboutVideo = sentence.find('video', window).some((term) => contains(sentence.getClause(date), term));
  // An agent who names casting's deadline still needs the tape earlier.
  const isOwnRequest =
    sentence.has('ownRequest', { start: window.start, end: date.start }) &&
    (sentence.has('deadline') || sentence.previous?.has('deadline'));
  const isConfirmed =
    sentence.has('deadline', window) && sentence.has('unchanged', window) && sentence.previous?.has('extension');
  return (
    (isAboutVideo ? VIDEO_SCORE : 0) + (isOwnRequest ? OWN_REQUEST_SCORE : 0) + (isConfirmed ? UNCHANGED_SCORE : 0)
  );
}

/** Returns the evidence that `dates[index]` is the deadline. A negative score is evidence of another event. */
export function scoreDeadline(sentence: Sentence, dates: DateMention[], index: number): number {
  const [previousDate, date] = [dates[index - 1], dates[index]];
  if (!date) return 0;
  const window = { start: previousDate?.end ?? 0, end: dates[index + 1]?.start ?? sentence.text.length };
  if (isSuperseded(sentence, date, window)) return -1;
  if (isSynopsis(sentence) || isAnchor(sentence, dates, index, window)) return EVENT_SCORES.otherEvent;
  const columnEvent = findColumnEvent(sentence, dates, index);
  if (columnEvent) return EVENT_SCORES[columnEvent.concept] > 0 ? EVENT_SCORES.deadline : EVENT_SCORES.otherEvent;

  const hasUntil = date.parts.kind === 'before' || hasUntilTerm(sentence, date, window);
  const replacesPreviousDate =
    previousDate !== undefined && isSuperseded(sentence, previousDate, { start: 0, end: date.start });
  const isExtension = replacesPreviousDate || sentence.find('extension').some((term) => !isNegated(sentence, term));
  const events = listRelevantEvents(sentence, date, window, hasUntil);
  const eventScore = scoreEvent(sentence, date, window, events, isExtension);
  if (eventScore < 0) return eventScore;
  // In "moved from 4 May to 9 May" the later mention is the new date, unlike in "moved to 9 May (was 4 May)".
  if (isExtension)
    return EXTENSION_SCORE + (eventScore > 0 ? 1 : 0) + (index > 0 && !sentence.isParenthesized(date) ? 2 : 0);
  // "Within 14 days" is as often the sender's promise, and "don't cut your hair before 19 March" asks for no delivery.
  const isPeriod = date.parts.kind === 'relative' && date.parts.dayCount > 2;
  if (eventScore === 0 && (isPeriod || isNegated(sentence, date))) return 0;
  const isNamed = eventScore >= EVENT_SCORES.deadline;
  if (!isNamed && isNarration(sentence, date, eventScore > 0)) return -1;

  // "Today" occurs in small talk: "sending you this today".
  const isCasual = date.parts.kind === 'relative' && date.parts.dayCount === 0 && !hasUntil && !isNamed;
  const isPeriodEnd = date.isRange === true && eventScore > 0;
  const score = eventScore + (hasUntil || isPeriodEnd ? UNTIL_SCORE : 0) - (isCasual ? 1 : 0);
  return score < MIN_DEADLINE_SCORE ? score : score + scorePrecedence(sentence, date, window);
}
