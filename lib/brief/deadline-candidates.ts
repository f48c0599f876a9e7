import { addHours, countDaysBetween } from './calendar';
import type { DateMention } from './date-parts';
import { mergeDateRanges } from './date-ranges';
import { resolveDate, type DateOrder, type ResolvedDate } from './resolve-date';
import { MIN_DEADLINE_SCORE, scoreDeadline } from './score-deadline';
import { contains, findNearest, getGap, type Sentence } from './sentence';
import { CHAT_TIMESTAMP } from './split-sentences';
import { findTimeMentions, type TimeMention } from './time-mentions';
import type { TextRange } from './types';
import { findZoneMentions } from './zone-mentions';

export interface Candidate extends ResolvedDate {
  sentence: Sentence;
  nextSentence: Sentence | undefined;
  mention: DateMention;
  /** The text between the neighbouring dates. */
  window: TextRange;
  /** Whether the date is in an older message that a reply quotes. */
  isQuoted: boolean;
  score: number;
  /** HH:mm, for a number of hours after the message's own time. */
  time?: string;
}

/** "Tomorrow" counts from a message's own date if that is at most this long before the import. */
const MAX_MESSAGE_AGE_DAYS = 30;
export const MAX_TIME_GAP = 45;
const MAX_ANCHOR_GAP = 36;

function isMessageHeader(sentence: Sentence): boolean {
  const label = sentence.getLabel();
  return (
    CHAT_TIMESTAMP.test(sentence.text) ||
    sentence.has('replyHeader') ||
    (label !== null && sentence.find('sentHeader').some(({ start, end }) => start === 0 && end >= label.end - 2))
  );
}

/** Returns the evidence beyond the date's own sentence terms. `previousSentence` is one without dates. */
function scoreContext(candidate: Candidate, previousSentence: Sentence | undefined, referenceDate: string): number {
  if (candidate.score < 0) return 0;
  const isAnswer = previousSentence?.answer && previousSentence.has('submit') && !previousSentence.has('otherEvent');
  const isAnnounced = (previousSentence?.has('deadline') || isAnswer) && !previousSentence?.has('negation');
  const isExtended =
    previousSentence?.has('extension') === true && !previousSentence.has('negation') && !previousSentence.has('shoot');
  const isTimed = candidate.date > referenceDate && findTime(candidate)?.sentence === candidate.sentence;
  if (candidate.score >= MIN_DEADLINE_SCORE) return (isExtended ? 4 : 0) + (isTimed ? 0.5 : 0);
  // Of the dates that no term explains, one with a time and a label or zone is the deadline.
  const { sentence } = candidate;
  const isScheduled = isTimed && (sentence.getLabel() !== null || findZoneMentions(sentence).length > 0);
  return isScheduled || isAnnounced ? MIN_DEADLINE_SCORE : 0;
}

/** Returns the date that "the day before" at `dates[index]` counts from: the next in its clause, else the last one. */
function findAnchor(
  sentence: Sentence,
  dates: DateMention[],
  index: number,
  previousSentenceDates: DateMention[],
): DateMention | undefined {
  const [mention, nextDate] = [dates[index], dates[index + 1]];
  if (mention?.parts.kind !== 'before') return undefined;
  if (nextDate && getGap(mention, nextDate) <= MAX_ANCHOR_GAP && contains(sentence.getClause(mention), nextDate))
    return nextDate;
  // "The day before the shoot" names an event whose date may be anywhere.
  const rest = { start: mention.end, end: mention.end + MAX_ANCHOR_GAP };
  if (sentence.has('shoot', rest) || sentence.has('otherEvent', rest)) return undefined;
  return dates[index - 1] ?? previousSentenceDates[previousSentenceDates.length - 1];
}

export function listCandidates(
  sentences: Sentence[],
  mentions: DateMention[][],
  order: DateOrder,
  referenceDate: string,
): Candidate[] {
  let messageDate = referenceDate;
  let messageTime: string | undefined;
  let isQuoted = false;
  return sentences.flatMap((sentence, sentenceIndex) => {
    isQuoted ||= sentence.has('replyHeader');
    const dates = mergeDateRanges(sentence, mentions[sentenceIndex] ?? []);
    if (dates[0] && isMessageHeader(sentence)) {
      const sentDate = resolveDate(dates[0], order, referenceDate)?.date ?? referenceDate;
      const ageDays = countDaysBetween(sentDate, referenceDate);
      if (ageDays >= 0 && ageDays <= MAX_MESSAGE_AGE_DAYS)
        [messageDate, messageTime] = [sentDate, findTimeMentions(sentence, dates)[0]?.time];
      return [];
    }
    return dates.flatMap((mention, index) => {
      const anchor = findAnchor(sentence, dates, index, mentions[sentenceIndex - 1] ?? []);
      const originDate =
        mention.parts.kind === 'before' ? anchor && resolveDate(anchor, order, messageDate)?.date : messageDate;
      const resolvedDate = originDate && resolveDate(mention, order, originDate);
      if (!resolvedDate) return [];
      const window = { start: dates[index - 1]?.end ?? 0, end: dates[index + 1]?.start ?? sentence.text.length };
      const nextSentence = mentions[sentenceIndex + 1]?.length === 0 ? sentences[sentenceIndex + 1] : undefined;
      const moment =
        mention.parts.kind === 'hoursAhead' && messageTime
          ? addHours(messageDate, messageTime, mention.parts.hourCount)
          : undefined;
      const candidate: Candidate = {
        date: moment?.date ?? resolvedDate.date,
        time: moment?.time,
        alternativeDate: resolvedDate.alternativeDate,
        sentence,
        nextSentence,
        mention,
        window,
        isQuoted,
        score: scoreDeadline(sentence, dates, index),
      };
      const previousSentence = mentions[sentenceIndex - 1]?.length === 0 ? sentences[sentenceIndex - 1] : undefined;
      candidate.score += scoreContext(candidate, previousSentence, referenceDate);
      return candidate;
    });
  });
}

export function findTime(candidate: Candidate): { sentence: Sentence; time: TimeMention } | null {
  const { sentence, nextSentence } = candidate;
  const { rangeEnd } = candidate.mention;
  const mention = rangeEnd?.date ?? candidate.mention;
  const window = { start: rangeEnd?.connector.end ?? candidate.window.start, end: candidate.window.end };
  const times = findTimeMentions(sentence, [mention]).filter(
    (time) => contains(window, time) && getGap(time, mention) <= MAX_TIME_GAP,
  );
  // A time directly after the previous date is that date's.
  const ownTimes = times.filter(
    ({ start }) =>
      window.start === 0 ||
      rangeEnd !== undefined ||
      start > mention.start ||
      start - window.start > mention.start - start,
  );
  // "5pm ET (2pm PT)" restates its time in parentheses.
  const time =
    findNearest(
      ownTimes.filter((ownTime) => !sentence.isParenthesized(ownTime)),
      mention,
    ) ?? findNearest(ownTimes, mention);
  if (time) return { sentence, time };
  if (!nextSentence || CHAT_TIMESTAMP.test(nextSentence.text)) return null;

  const [nextTime] = findTimeMentions(nextSentence, []);
  const isContinuation =
    nextTime &&
    !nextSentence.has('otherEvent') &&
    !nextSentence.has('max') &&
    (nextTime.start <= 8 || nextSentence.has('deadline'));
  return isContinuation ? { sentence: nextSentence, time: nextTime } : null;
}
