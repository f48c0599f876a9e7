import { FRAMINGS, type Framing } from '@/shared/framing';
import { ASPECT_RATIOS, RATIOS, type Ratio } from '@/shared/ratio';

import { isNegated } from './negation';
import { getGap, type Sentence, type Term } from './sentence';
import { findSubject } from './subject';
import type { Suggestion, TextRange } from './types';

const NUMERIC_RATIO = /(?<![\d:/.])(16|9|4) ?([:x/]|by|대|比) ?(9|16|5)(?![\d/]|:\d| ?[ap]\.?m\b)/g;
const RESOLUTION = /(?<!\d)(\d{3,4}) ?[x*х] ?(\d{3,4})(?!\d)/g;
/** The largest gap between a shot's name and its explanation: "close-up (head and shoulders)". */
const MAX_GLOSS_GAP = 14;

type RatioMention = TextRange & { ratio: Ratio };

function findNumericRatios(sentence: Sentence): RatioMention[] {
  if (!sentence.hasDigit) return [];
  // With a slash, only the French "16/9" is a ratio; elsewhere it is a date.
  const ratios = sentence
    .matchRegExp(NUMERIC_RATIO)
    .filter(({ groups }) => groups[1] !== '/' || (sentence.lexicon.language === 'fr' && groups[0] !== '4'));
  return [...ratios, ...sentence.matchRegExp(RESOLUTION)].flatMap(({ start, end, groups }) => {
    const aspectRatio = Number(groups[0]) / Number(groups[groups.length - 1]);
    const ratio = RATIOS.find((candidate) => Math.abs(ASPECT_RATIOS[candidate] - aspectRatio) < 0.01);
    return ratio ? { start, end, ratio } : [];
  });
}

function isAboutPhoto(sentence: Sentence, range: TextRange): boolean {
  const subject = findSubject(sentence, range, ['video', 'scene', 'photo', 'headshot']);
  return (subject?.concept === 'photo' || subject?.concept === 'headshot') && subject.scope !== 'sentence';
}

export function findRatios(sentences: Sentence[]): Suggestion<Ratio>[] {
  const requested = new Map<Ratio, Suggestion<Ratio>>();
  let implied: Suggestion<Ratio> | undefined;
  for (const sentence of sentences) {
    const numericRatios = findNumericRatios(sentence);
    const orientations = sentence
      .findAny(['landscape', 'portrait'])
      .filter(
        (term) =>
          !numericRatios.some(
            (other) => other.ratio === '4:5' && term.concept === 'portrait' && getGap(term, other) <= 3,
          ),
      )
      .map(({ start, end, concept }): RatioMention => ({
        start,
        end,
        ratio: concept === 'landscape' ? '16:9' : '9:16',
      }));
    if (numericRatios.length + orientations.length === 0) continue;
    const mentions = [...numericRatios, ...orientations].sort((first, second) => first.start - second.start);
    // "Portrait or landscape" leaves the choice open.
    const [first, second] = orientations;
    if (
      first &&
      second &&
      first.ratio !== second.ratio &&
      getGap(first, second) <= 12 &&
      sentence.has('or', { start: first.end, end: second.start })
    )
      continue;
    for (const mention of mentions.filter((candidate) => !isAboutPhoto(sentence, candidate))) {
      const synonym = mentions.find((other) => other.ratio === mention.ratio && getGap(other, mention) <= 3) ?? mention;
      const rivals = mentions.filter(({ ratio }) => ratio !== mention.ratio);
      if (isNegated(sentence, mention, rivals) || isNegated(sentence, synonym, rivals)) {
        if (mention.ratio !== '4:5') implied ??= sentence.suggest(mention.ratio === '16:9' ? '9:16' : '16:9', mention);
      } else if (!requested.has(mention.ratio)) requested.set(mention.ratio, sentence.suggest(mention.ratio, mention));
    }
  }
  return requested.size === 0 && implied ? [implied] : [...requested.values()];
}

/** True for "head and shoulders for the slate and the scene", whose one framing describes both. */
function isSharedWithScene(sentence: Sentence, slate: TextRange): boolean {
  const [scene] = sentence.find('scene', { start: slate.end, end: sentence.getClause(slate).end });
  return (
    scene !== undefined &&
    sentence.has('and', { start: slate.end, end: scene.start }) &&
    sentence.findAny(FRAMINGS).length === 1
  );
}

/** Returns whether the framing at `term` describes the slate, a photo or an added shot rather than the scene. */
function isExtraShot(sentence: Sentence, term: Term<Framing>): boolean {
  const subject = findSubject(sentence, term, ['scene', 'video', 'slate', 'photo', 'headshot', 'profiles', 'hands']);
  if (subject?.concept === 'scene' && subject.scope === 'clause') return false;
  // In "film full length and slate first" the slate is a request of its own.
  const untilSubject = { start: term.end, end: Math.max(term.end, subject?.start ?? 0) };
  if (
    subject?.concept === 'slate' &&
    (sentence.has('and', untilSubject) || sentence.getText(untilSubject).includes(':'))
  )
    return false;
  if (subject?.concept === 'slate' && term.concept !== 'fullBody' && isSharedWithScene(sentence, subject)) return false;
  const isOtherSubject = subject !== null && subject.concept !== 'scene' && subject.concept !== 'video';
  if (term.concept !== 'fullBody')
    return (
      isOtherSubject &&
      (subject.scope === 'label' ||
        (subject.scope === 'clause' &&
          getGap(subject, term) <= 20 &&
          !sentence.has('and', { start: Math.min(subject.end, term.end), end: Math.max(subject.start, term.start) })))
    );
  const clause = sentence.getClause(term);
  // Beside an orientation, the framing describes the whole video.
  const hasOrientation = sentence.has('landscape', clause) || sentence.has('portrait', clause);
  return (
    isOtherSubject || sentence.has('also', clause) || (subject === null && !hasOrientation && sentence.has('slate'))
  );
}

/** Returns the scene's framing, and a full-body shot that is requested in addition to it. */
export function findFraming(sentences: Sentence[]): {
  framing: Suggestion<Framing> | null;
  fullBodyShot: TextRange | null;
} {
  const mentions = sentences.flatMap((sentence, index) => {
    const terms = sentence.findAny(FRAMINGS);
    return terms
      .filter((term) => !isNegated(sentence, term, terms))
      .map((term) => ({
        sentence,
        term,
        isExtra: isExtraShot(sentence, term),
        followsSlate: sentences[index - 1]?.has('slate'),
      }));
  });
  const sceneMentions = mentions.filter(({ isExtra }) => !isExtra);
  const first =
    sceneMentions.find(({ term }) => term.concept !== 'fullBody') ??
    sceneMentions.find(({ followsSlate }) => !followsSlate) ??
    sceneMentions[0];
  const gloss =
    first &&
    sceneMentions.find(
      ({ sentence, term }) =>
        sentence === first.sentence &&
        term.start > first.term.start &&
        term.concept !== 'fullBody' &&
        getGap(term, first.term) <= MAX_GLOSS_GAP &&
        !sentence.has('or', { start: first.term.end, end: term.start }),
    );
  const scene = gloss ?? first;
  const extra = mentions.find(
    ({ sentence, term, isExtra, followsSlate }) =>
      term.concept === 'fullBody' &&
      (isExtra || scene?.term.concept !== 'fullBody' || (followsSlate && sentence !== scene.sentence)),
  );
  return {
    framing: scene ? scene.sentence.suggest(scene.term.concept, scene.term) : null,
    fullBodyShot: extra ? extra.sentence.suggest(null, extra.term).range : null,
  };
}
