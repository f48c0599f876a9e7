import { addDays } from './calendar';
import { findDateMentions } from './date-mentions';
import { findTime, listCandidates, MAX_TIME_GAP, type Candidate } from './deadline-candidates';
import { inferDateOrder } from './resolve-date';
import { MIN_DEADLINE_SCORE } from './score-deadline';
import { findBest, findNearest, getGap, joinRanges, type Sentence } from './sentence';
import { readSource } from './source-text';
import { findTimeMentions, type TimeMention } from './time-mentions';
import type { BriefLanguage, DeadlineSuggestion, ParseBriefOptions, TextRange } from './types';
import { findZoneMentions } from './zone-mentions';

const MIN_OVERDUE_SCORE = 4;
const OVERDUE_PENALTY = 1.5;
const QUOTED_PENALTY = 3;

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
    time: best.time ?? timed?.time.time ?? null,
    utcOffsetMinutes: zoned?.zone.getOffsetMinutes(date) ?? null,
  };
  return {
    ...best.sentence.suggest(deadline, range),
    alternativeDate: best.alternativeDate ?? rival?.date ?? null,
    timeZoneName: zoned ? readSource(source, zoned.sentence, zoned.zone).value : null,
  };
}
