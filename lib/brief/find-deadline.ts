import { addDays, countDaysBetween } from './calendar';
import { findDateMentions } from './date-mentions';
import type { DateMention } from './date-parts';
import { inferDateOrder, resolveDate, type DateOrder, type ResolvedDate } from './resolve-date';
import { mergeDateRanges, MIN_DEADLINE_SCORE, scoreDeadline } from './score-deadline';
import { contains, findBest, findNearest, getGap, joinRanges, type Sentence } from './sentence';
import { readSource } from './source-text';
import { CHAT_TIMESTAMP } from './split-sentences';
import { findTimeMentions, findZoneMentions, type TimeMention } from './time-mentions';
import type { BriefLanguage, DeadlineSuggestion, ParseBriefOptions, TextRange } from './types';

interface Candidate extends ResolvedDate {
  sentence: Sentence;
  nextSentence: Sentence | undefined;
  mention: DateMention;
  /** The text between the neighbouring dates. */
  window: TextRange;
  /** Whether the date is in an older message that a reply quotes. */
  isQuoted: boolean;
  score: number;
}

/** "Tomorrow" counts from a message's own date if that is at most this long before the import. */
const MAX_MESSAGE_AGE_DAYS = 30;
const MAX_TIME_GAP = 45;
const MIN_OVERDUE_SCORE = 4;
const OVERDUE_PENALTY = 1.5;
const QUOTED_PENALTY = 3;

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
  const isAnnounced = previousSentence?.has('deadline') === true && !previousSentence.has('negation');
  const isExtended =
    previousSentence?.has('extension') === true && !previousSentence.has('negation') && !previousSentence.has('shoot');
  const isTimed = candidate.date > referenceDate && findTime(candidate)?.sentence === candidate.sentence;
  if (candidate.score >= MIN_DEADLINE_SCORE) return (isExtended ? 4 : 0) + (isTimed ? 0.5 : 0);
  // Of the dates that no term explains, one with a time and a label or zone is the deadline.
  const { sentence } = candidate;
  const isScheduled = isTimed && (sentence.getLabel() !== null || findZoneMentions(sentence).length > 0);
  return isScheduled || isAnnounced ? MIN_DEADLINE_SCORE : 0;
}

function listCandidates(
  sentences: Sentence[],
  mentions: DateMention[][],
  order: DateOrder,
  referenceDate: string,
): Candidate[] {
  let messageDate = referenceDate;
  let isQuoted = false;
  return sentences.flatMap((sentence, sentenceIndex) => {
    const dates = mergeDateRanges(sentence, mentions[sentenceIndex] ?? []);
    isQuoted ||= sentence.has('replyHeader');
    if (dates[0] && isMessageHeader(sentence)) {
      const sentDate = resolveDate(dates[0], order, referenceDate)?.date ?? referenceDate;
      const ageDays = countDaysBetween(sentDate, referenceDate);
      if (ageDays >= 0 && ageDays <= MAX_MESSAGE_AGE_DAYS) messageDate = sentDate;
      return [];
    }
    return dates.flatMap((mention, index) => {
      const resolvedDate = resolveDate(mention, order, messageDate);
      if (!resolvedDate) return [];
      const window = { start: dates[index - 1]?.end ?? 0, end: dates[index + 1]?.start ?? sentence.text.length };
      const nextSentence = mentions[sentenceIndex + 1]?.length === 0 ? sentences[sentenceIndex + 1] : undefined;
      const candidate = {
        ...resolvedDate,
        sentence,
        nextSentence,
        mention,
        window,
        isQuoted,
        score: scoreDeadline(sentence, dates, index),
      };
      const previousSentence = mentions[sentenceIndex - 1]?.length === 0 ? sentences[sentenceIndex - 1] : undefined;
      return { ...candidate, score: candidate.score + scoreContext(candidate, previousSentence, referenceDate) };
    });
  });
}

function findTime({
  sentence,
  nextSentence,
  mention,
  window,
}: Candidate): { sentence: Sentence; time: TimeMention } | null {
  const times = findTimeMentions(sentence, [mention]).filter(
    (time) => contains(window, time) && getGap(time, mention) <= MAX_TIME_GAP,
  );
  // A time directly after the previous date is that date's.
  const ownTimes = times.filter(
    ({ start }) => window.start === 0 || start > mention.start || start - window.start > mention.start - start,
  );
  const time = findNearest(ownTimes, mention);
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

/** Finds the time of "we need it by 4pm that day". */
function findSameDayTime(sentences: Sentence[]): { sentence: Sentence; time: TimeMention } | undefined {
  return sentences
    .filter((sentence) => sentence.has('sameDay') && (sentence.has('submit') || sentence.has('deadline')))
    .filter((sentence) => !sentence.has('otherEvent') && !sentence.has('shoot'))
    .flatMap((sentence) => findTimeMentions(sentence, []).map((time) => ({ sentence, time })))[0];
}

function findZone(sentences: Sentence[], sentence: Sentence, range: TextRange) {
  const zones = findZoneMentions(sentence).filter((zone) => getGap(zone, range) <= MAX_TIME_GAP);
  const zone = findNearest(zones, range);
  if (zone) return { sentence, zone };
  const noteSentence = sentences.find((other) => other.has('allTimes'));
  const noteZone = noteSentence && findZoneMentions(noteSentence)[0];
  return noteSentence && noteZone ? { sentence: noteSentence, zone: noteZone } : null;
}

export function findDeadline(
  source: string,
  sentences: Sentence[],
  { language, locale, referenceDate }: ParseBriefOptions & { language: BriefLanguage | null },
): DeadlineSuggestion | null {
  const mentions = sentences.map(findDateMentions);
  const allCandidates = listCandidates(
    sentences,
    mentions,
    inferDateOrder(mentions.flat(), language, locale),
    referenceDate,
  );
  const candidates = allCandidates.filter(
    ({ score, date }) => score >= (date < referenceDate ? MIN_OVERDUE_SCORE : MIN_DEADLINE_SCORE),
  );
  const getRank = ({ score, date, isQuoted }: Candidate) =>
    score - (date < referenceDate ? OVERDUE_PENALTY : 0) - (isQuoted ? QUOTED_PENALTY : 0);
  // Without a vocabulary nothing tells the dates apart, and the deadline precedes the callback and the shoot.
  const best =
    findBest(candidates, getRank) ??
    findBest(
      language ? [] : allCandidates.filter(({ date, score }) => date > referenceDate && score >= 0),
      ({ date }) => -Date.parse(date),
    );
  if (!best) return null;

  const rival = candidates.find((other) => other.date !== best.date && getRank(best) - getRank(other) < 1);
  // A brief may repeat its deadline and give the time once, or extend it to another day at the "same time".
  const keepsTime = best.sentence.has('sameTime') || best.nextSentence?.has('sameTime');
  const restatements = keepsTime
    ? allCandidates.filter(({ score }) => score >= -1)
    : candidates.filter(({ date }) => date === best.date);
  const timed = [best, ...restatements.slice(0, 20)].map(findTime).find(Boolean) ?? findSameDayTime(sentences);
  const zoned = findZone(sentences, timed?.sentence ?? best.sentence, timed?.time ?? best.mention);
  const range = timed?.sentence === best.sentence ? joinRanges(best.mention, timed.time) : best.mention;
  const date = timed?.time.isNextDay ? addDays(best.date, 1) : best.date;
  const deadline = {
    date,
    time: timed?.time.time ?? null,
    utcOffsetMinutes: zoned?.zone.getOffsetMinutes(date) ?? null,
  };
  return {
    ...best.sentence.suggest(deadline, range),
    alternativeDate: best.alternativeDate ?? rival?.date ?? null,
    timeZoneName: zoned ? readSource(source, zoned.sentence, zoned.zone).value : null,
  };
}
