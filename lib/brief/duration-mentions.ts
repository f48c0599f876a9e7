import type { Lexicon } from './lexicon';
import { contains, getGap, joinRanges, keepLongest, type Sentence } from './sentence';
import type { TextRange } from './types';

export interface DurationMention extends TextRange {
  seconds: number;
  /** The lower end of a range. */
  lowerSeconds: number | null;
  /** False for "1:30" and "a minute", which are durations only beside a limit. */
  isExplicit: boolean;
}

const CLOCK_DURATION = /(?<![\d:])(\d\d?)?:([0-5]\d|(?<!\d:)[6-9]\d)(?![\d:]| ?[ap]\.?m\b)/g;
const PRIME_DURATION = /(?<![\d'"])(\d\d?)['′](?:([0-5]\d)(?:"|''|′′)?)?(?![\da-z])|(?<![\d'"])(\d{2,3})(?:''|′′)/g;

function createUnitSource(lexicon: Lexicon): string {
  const half = `( ?${lexicon.getSource('half')})?`;
  const second = lexicon.getSource('second');
  const extraSeconds = `(?:\\.? ?(?:${lexicon.getSource('and')} ?)?(${lexicon.smallNumberSource}) ?${second}| ?([0-5]\\d)(?![\\d/:]|[.,]\\d| ?[mg][bo]))?`;
  return `${half}[ -]?(?:(${lexicon.getSource('minute')})${half}${extraSeconds}|${second})`;
}

function findUnitDurations(sentence: Sentence): DurationMention[] {
  const { lexicon } = sentence;
  return sentence
    .matchAfterNumber('duration', () => createUnitSource(lexicon))
    .flatMap(({ start, end, groups }) => {
      const [numberText = '', halfBefore, minuteUnit, halfAfter, namedSeconds, bareSeconds] = groups;
      const count = lexicon.parseNumber(numberText) + (halfBefore || halfAfter ? 0.5 : 0);
      const seconds = minuteUnit ? count * 60 + lexicon.parseNumber(namedSeconds ?? bareSeconds ?? '0') : count;
      // "23時59分" is a time and "a second take" no duration.
      if (seconds < 2 || sentence.find('hourSuffix').some((suffix) => suffix.end <= start && start - suffix.end <= 1))
        return [];
      return {
        start,
        end,
        seconds,
        lowerSeconds: null,
        isExplicit: /\d/.test(numberText) || count !== 1 || sentence.has('video') || sentence.has('scene'),
      };
    });
}

/** Returns the bare number that starts a range, such as the 60 of "60-90 seconds". */
function findLowerNumber(sentence: Sentence, mention: DurationMention) {
  const { lexicon } = sentence;
  return sentence
    .matchAfterNumber(
      'rangeStart',
      () =>
        `[ -]?(?:[-~]|${lexicon.getSource('rangeConnector')}|${lexicon.getSource('and')}|${lexicon.getSource('or')})`,
    )
    .find(({ end }) => end <= mention.start && mention.start - end <= 1);
}

function mergeRanges(sentence: Sentence, mentions: DurationMention[]): DurationMention[] {
  const mergedMentions: DurationMention[] = [];
  for (const mention of mentions) {
    const previous = mergedMentions[mergedMentions.length - 1];
    const between = { start: previous?.end ?? 0, end: mention.start };
    const isConnected =
      previous &&
      getGap(previous, mention) <= 9 &&
      previous.seconds < mention.seconds &&
      (/^ ?[-~] ?$/.test(sentence.getText(between)) ||
        sentence.has('rangeConnector', between) ||
        (sentence.has('and', between) && sentence.has('between')));
    const lowerNumber = findLowerNumber(sentence, mention);
    if (isConnected) {
      mergedMentions[mergedMentions.length - 1] = {
        ...mention,
        ...joinRanges(previous, mention),
        lowerSeconds: previous.seconds,
      };
    } else if (lowerNumber) {
      const count = sentence.lexicon.parseNumber(lowerNumber.groups[0] ?? '0');
      const lowerSeconds = sentence.has('minute', mention) && count * 60 < mention.seconds ? count * 60 : count;
      mergedMentions.push(
        lowerSeconds < mention.seconds ? { ...mention, start: lowerNumber.start, lowerSeconds } : mention,
      );
    } else mergedMentions.push(mention);
  }
  return mergedMentions;
}

/** "At least 20 seconds, at most 45": the last number has the unit of `previous`. */
function findElidedDuration(sentence: Sentence, previous: DurationMention | undefined): DurationMention[] {
  const { lexicon } = sentence;
  const rest = { start: previous?.end ?? 0, end: sentence.text.length };
  if (!previous || !sentence.has('max', rest)) return [];
  const [match] = sentence.matchAfterNumber('finalNumber', () => `( ${lexicon.getSource('half')})?\\.?$`);
  if (
    !match ||
    sentence.text[match.start - 1] !== ' ' ||
    !contains(rest, match) ||
    getGap(previous, match) > 28 ||
    !sentence.findNear('max', match, 6)
  )
    return [];
  const between = { start: previous.end, end: match.start };
  if (!sentence.getText(between).includes(',') && !sentence.has('negation', between)) return [];
  const count = lexicon.parseNumber(match.groups[0] ?? '0') + (match.groups[1] ? 0.5 : 0);
  const seconds = count * (sentence.has('minute', previous) ? 60 : 1);
  return [{ start: match.start, end: match.end, seconds, lowerSeconds: null, isExplicit: true }];
}

/** Returns the durations that `sentence` states, in text order. */
export function findDurationMentions(sentence: Sentence): DurationMention[] {
  const fixedDurations = sentence.lexicon.fixedDurations.flatMap(([seconds, pattern]) =>
    sentence
      .matchPattern(pattern)
      .map(({ start, end }) => ({ start, end, seconds, lowerSeconds: null, isExplicit: true })),
  );
  const notatedDurations = (
    sentence.hasDigit ? [...sentence.matchRegExp(CLOCK_DURATION), ...sentence.matchRegExp(PRIME_DURATION)] : []
  ).flatMap((match) => {
    const [minutes = '0', seconds = match.groups[2] ?? '0'] = match.groups;
    const unit = sentence.find('minute').find(({ start }) => start >= match.end && start <= match.end + 1);
    const isTimeOfDay =
      Number(minutes) > 8 ||
      (!unit &&
        (sentence.has('deadline') || sentence.has('hourPrefix', { start: match.start - 8, end: match.start })) &&
        !sentence.findNear('max', match, 3));
    if (
      isTimeOfDay ||
      /\d$/.test(sentence.text.slice(0, match.start)) ||
      (match.groups[0] === undefined && /[^ (]$/.test(sentence.text.slice(0, match.start)))
    )
      return [];
    return {
      ...joinRanges(match, unit ?? match),
      seconds: Number(minutes) * 60 + Number(seconds),
      lowerSeconds: null,
      isExplicit: unit !== undefined,
    };
  });
  const mentions = keepLongest([...findUnitDurations(sentence), ...notatedDurations, ...fixedDurations]);
  if (mentions.length === 0) return [];
  return mergeRanges(sentence, [...mentions, ...findElidedDuration(sentence, mentions[mentions.length - 1])]);
}
