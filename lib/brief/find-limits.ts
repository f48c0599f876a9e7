import { findDurationMentions, type DurationMention } from './duration-mentions';
import { contains, findBest, findNearest, getGap, type Sentence } from './sentence';
import { findSubject } from './subject';
import type { ParsedBrief, Suggestion, TextRange } from './types';

const MAX_BOUND_GAP = 40;
const MAX_DURATION_SEC = 3600;
/** A longer duration with neither a bound nor the video as its subject is the production's. */
const MAX_UNATTRIBUTED_DURATION_SEC = 600;
const MIN_DURATION_SCORE = 1;
const CORRECTION_SCORE = 2;
/** A limit this small with no subject is a photo's or a document's. */
const MAX_ATTACHMENT_MB = 10;

interface DurationCandidate {
  sentence: Sentence;
  mention: DurationMention;
  bound: 'min' | 'max' | null;
  score: number;
}

/** True for the last value of "60 seconds, not 2 minutes". */
function isReplaced(sentence: Sentence, value: TextRange): boolean {
  const isBound = (term: TextRange) => sentence.findNear('max', term, 0) !== undefined;
  return (
    sentence.find('superseded').some((term) => term.end <= value.start && getGap(term, value) <= 1 && !isBound(term)) ||
    (sentence.has('extension') &&
      sentence.find('supersededAfter').some((term) => term.start >= value.end && getGap(term, value) <= 1))
  );
}

/** A correction outranks the limit that an earlier message gave. */
const getCorrectionScore = (sentence: Sentence) => (sentence.has('extension') ? CORRECTION_SCORE : 0);

/** Returns the bound that is nearest to `mention` and nearer to it than to any other of `mentions`. */
function findBound(sentence: Sentence, mention: DurationMention, mentions: DurationMention[]): 'min' | 'max' | null {
  const clause = sentence.getClause(mention);
  const bounds = sentence.findAny(['min', 'max']).filter((term) => {
    const clauseMentions = mentions.filter((other) => contains(sentence.getClause(term), other));
    const owner = findNearest(clauseMentions.length > 0 ? clauseMentions : mentions, term);
    return (
      getGap(term, mention) <= (contains(clause, term) ? MAX_BOUND_GAP : MAX_BOUND_GAP / 3) &&
      (owner === mention || getGap(term, mention) <= 6)
    );
  });
  return findBest(bounds, (term) => -getGap(term, mention) - (term.start > mention.start ? 0.5 : 0))?.concept ?? null;
}

function scoreDuration(
  sentence: Sentence,
  mention: DurationMention,
  isBounded: boolean,
  hasSeparateFiles: boolean,
): number {
  const clause = sentence.getClause(mention);
  const subject = findSubject(sentence, mention, ['video', 'scene', 'slate', 'otherLength']);
  const isTotal = sentence.has('total', clause);
  const isLength = sentence.has('length', clause) || sentence.heading?.has('length');
  if (!isBounded && !mention.isExplicit && !isLength) return 0;

  let score = (isBounded ? 2 : 0) + (isLength ? 1 : 0);
  if (subject?.concept === 'video' || subject?.concept === 'scene') score += subject.scope === 'clause' ? 1.5 : 1;
  else {
    if (!isBounded && mention.seconds > MAX_UNATTRIBUTED_DURATION_SEC) return 0;
    const isIncluded =
      subject?.concept === 'slate' && (isTotal || sentence.findNear('including', subject, 12) !== undefined);
    if ((subject?.scope === 'clause' || subject?.scope === 'label') && !(isIncluded && isBounded)) return 0;
    // A length in a list of technical requirements is the video's.
    if (sentence.findAny(['landscape', 'portrait', 'subtitles', 'megabyte']).length > 0) score += 1;
    else if (subject) score -= subject.concept === 'slate' && subject.scope === 'heading' ? 1.5 : 0.5;
  }
  if (isTotal) score += hasSeparateFiles ? -0.5 : 2;
  if (sentence.has('each', clause)) score += hasSeparateFiles ? 1 : -0.5;
  return score;
}

export function findDurations(
  sentences: Sentence[],
  hasSeparateFiles: boolean,
): Pick<ParsedBrief, 'maxDurationSec' | 'minDurationSec'> {
  const candidates = sentences.flatMap((sentence) => {
    const mentions = findDurationMentions(sentence).filter(
      ({ seconds }) => seconds >= 2 && seconds <= MAX_DURATION_SEC,
    );
    return mentions.flatMap((mention): DurationCandidate[] => {
      const bound = mention.lowerSeconds === null ? findBound(sentence, mention, mentions) : 'max';
      const score = scoreDuration(sentence, mention, bound !== null, hasSeparateFiles);
      if (score < MIN_DURATION_SCORE || isReplaced(sentence, mention)) return [];
      return [{ sentence, mention, bound, score: score + getCorrectionScore(sentence) }];
    });
  });
  // Of equally likely lengths the longest is the whole video's, and the others are its parts.
  const getRank = ({ score, mention }: DurationCandidate) => score + Math.log2(mention.seconds) / 2;
  const max = findBest(
    candidates.filter(({ bound }) => bound !== 'min'),
    getRank,
  );
  const min = max?.mention.lowerSeconds
    ? max
    : findBest(
        candidates.filter(
          ({ bound, mention }) => bound === 'min' && mention.seconds < (max?.mention.seconds ?? Infinity),
        ),
        getRank,
      );
  return {
    maxDurationSec: max ? max.sentence.suggest(Math.round(max.mention.seconds), max.mention) : null,
    minDurationSec: min
      ? min.sentence.suggest(Math.ceil(min.mention.lowerSeconds ?? min.mention.seconds), min.mention)
      : null,
  };
}

export function findMaxFileSize(sentences: Sentence[]): Suggestion<number> | null {
  const candidates = sentences.flatMap((sentence, index) => {
    const { lexicon } = sentence;
    if (!sentence.mayMatch(lexicon.getPattern('megabyte')) && !sentence.mayMatch(lexicon.getPattern('gigabyte')))
      return [];
    const matches = sentence.matchAfterNumber(
      'fileSize',
      () => `[ -]?(?:(${lexicon.getSource('gigabyte')})|${lexicon.getSource('megabyte')})(?!\\/s)`,
    );
    return matches.flatMap((match) => {
      const sizeMB = Math.round(lexicon.parseNumber(match.groups[0] ?? '0') * (match.groups[1] ? 1000 : 1) * 10) / 10;
      const subjects = ['video', 'scene', 'photo', 'headshot', 'resume'] as const;
      const subject = findSubject(sentence, match, subjects);
      const isVideo = subject?.concept === 'video' || subject?.concept === 'scene';
      const previousSubject = sentences[index - 1]?.findAny(subjects).pop()?.concept;
      const isSmall = sizeMB <= MAX_ATTACHMENT_MB;
      const isAttachment = subject
        ? !isVideo && (subject.scope === 'clause' || subject.scope === 'label' || sizeMB < 50)
        : isSmall && previousSubject !== undefined && previousSubject !== 'video';
      const isMinimum =
        findNearest(
          sentence.findAny(['min', 'max']).filter((term) => getGap(term, match) <= 3),
          match,
        )?.concept === 'min';
      if (sizeMB <= 0 || isAttachment || isMinimum || isReplaced(sentence, match)) return [];
      return {
        suggestion: sentence.suggest(sizeMB, match),
        score: (isVideo ? 1 : 0) + (sentence.has('max') ? 1 : 0) - (isSmall ? 2 : 0) + getCorrectionScore(sentence),
      };
    });
  });
  return findBest(candidates, ({ score }) => score)?.suggestion ?? null;
}
