// "Name: text" is also the shape of a header line or a cast list. These rules tell them apart by structure.
import { groupBy } from '@/lib/collections';

import { getSpeakerKey, type Cue } from './cue-formats';
import { getLabel, type ClassifiedLine } from './line-kinds';
import {
  containsHeaderLabel,
  endsSentence,
  isHeaderLabel,
  isInstruction,
  isUpperCase,
  resemblesSpeech,
  startsLowerCase,
} from './text-features';

/** Consecutive cues with no heading or header line between them. */
export interface Run {
  cues: Cue[];
  /** True when a scene heading, a title or START precedes the run. */
  isAnnounced: boolean;
  /** True when the run is the very start of a text that has no header lines. */
  opensText: boolean;
}

interface Candidate extends Cue {
  /** The first lines of the speech. */
  excerpt: string;
  followsBlank: boolean;
  indent: number;
  /** True when the speech is a sentence and neither it nor the name belongs to a brief. */
  isPlausible: boolean;
}

const MAX_EXCERPT_LINE_COUNT = 8;
const MAX_EXCERPT_LENGTH = 400;
/** Centred names of different lengths start up to this many columns apart. */
const MAX_INDENT_VARIATION = 10;
/** Japanese and Korean dialogue often has no full stop, and ends in a quotation mark, hiragana or a verb ending. */
const UNPUNCTUATED_SENTENCE_END = /[」』\u3041-\u309f요야어아지까네]/;
const CONTRACTION = /\b(?:it|that|he|she|there)['’]s\b|n['’]t\b/i;
/** "35-45, any ethnicity" or "Female, 30s" after a name describes the role. */
const ROLE_DESCRIPTION =
  /^[^.?!。]{0,24}?(?:\b\d\d ?(?:[-–~〜]|to|a|à|bis) ?\d\d|\b[1-8]0['’]?s\b|\d\d ?(?:años|ans|anni|anos|Jahre|лет|岁|歲|歳|代|세|대|साल))[^?!]*$/;

function describeCue(lines: ClassifiedLine[], cue: Cue, nextCue?: Cue): Candidate {
  const texts = [cue.speech].filter(Boolean);
  const endIndex = Math.min(nextCue?.lineIndex ?? lines.length, cue.lineIndex + MAX_EXCERPT_LINE_COUNT);
  for (const line of lines.slice(cue.lineIndex + 1, endIndex)) {
    if (line.kind !== 'text' || (line.followsBlank && texts.length > 0)) break;
    texts.push(line.text);
  }
  const excerpt = texts.join(' ').slice(0, MAX_EXCERPT_LENGTH);
  // Who types names in lower case omits full stops too.
  const isSentence =
    (startsLowerCase(cue.speaker) && resemblesSpeech(excerpt)) ||
    texts.some((text) => endsSentence(text) || UNPUNCTUATED_SENTENCE_END.test(text.slice(-1)));
  const headsHeaderLines =
    cue.format === 'block' && getLabel(texts[0] ?? '') !== undefined && !endsSentence(texts[0] ?? '');
  const isPlausible = isSentence && !headsHeaderLines && !isInstruction(excerpt) && !containsHeaderLabel(cue.speaker);
  const { followsBlank = false, indent = 0 } = lines[cue.lineIndex] ?? {};
  return { ...cue, excerpt, isPlausible, followsBlank, indent };
}

/** Counts the cues whose speaker has spoken before and differs from the previous one. */
export function countReplies(cues: Cue[]): number {
  const keys = cues.map(getSpeakerKey);
  const seenKeys = new Set<string>();
  let replyCount = 0;
  for (const [index, key] of keys.entries()) {
    if (seenKeys.has(key) && key !== keys[index - 1]) replyCount++;
    seenKeys.add(key);
  }
  return replyCount;
}

/** Drops the leading cues that give an age, or that stand under a title such as "Characters" and address nobody. */
function dropCastList(lines: ClassifiedLine[], candidates: Candidate[]): Candidate[] {
  const title = lines[(candidates[0]?.lineIndex ?? 0) - 1]?.text.replace(/ ?[:：]$/, '');
  const hasTitle = title !== undefined && isHeaderLabel(title);
  const listedKeys = new Set<string>();
  for (const [index, cue] of candidates.entries()) {
    const isListed = hasTitle && !listedKeys.has(getSpeakerKey(cue)) && !resemblesSpeech(cue.excerpt);
    if (!isListed && !ROLE_DESCRIPTION.test(cue.excerpt)) return candidates.slice(index);
    listedKeys.add(getSpeakerKey(cue));
  }
  return [];
}

function isExchange(candidates: Candidate[], run: Run): boolean {
  const replyCount = countReplies(candidates);
  if (run.isAnnounced) return replyCount >= 1;
  const hasScreenplayLayout = candidates.every((cue) => cue.format === 'block' && cue.followsBlank && cue.isPlausible);
  if (replyCount < (candidates.every((cue) => cue.isAmbiguous) && !hasScreenplayLayout ? 2 : 1)) return false;
  if (!run.opensText && candidates.filter((cue) => cue.isPlausible).length * 2 < candidates.length) return false;
  // Two speakers who take turns need no question or pronoun to be a dialogue.
  const isDuologue = replyCount >= 2 && new Set(candidates.map(getSpeakerKey)).size === 2;
  return candidates.some(
    ({ speaker, excerpt }) =>
      isUpperCase(speaker) || resemblesSpeech(excerpt) || (isDuologue && CONTRACTION.test(excerpt)),
  );
}

/** True for a monologue or two single lines, which have no replies to go by. */
function resemblesShortScene(candidates: Candidate[], run: Run): boolean {
  const hasSeveralCues = candidates.length > 1;
  const hasSpeech = candidates.some((cue) => resemblesSpeech(cue.excerpt));
  if (run.isAnnounced) return hasSeveralCues || hasSpeech;
  if (hasSeveralCues && candidates.every((cue) => cue.format === 'bracket' && cue.isPlausible)) return true;
  const [first, second] = candidates;
  const isQuestionAndAnswer =
    first?.followsBlank && /[?？؟]$/.test(first.excerpt) && second?.lineIndex === first.lineIndex + 1;
  if (isQuestionAndAnswer && candidates.every((cue) => cue.isPlausible)) return true;
  const usesCapitals = candidates.every((cue) => isUpperCase(cue.speaker));
  return run.opensText && [hasSeveralCues, hasSpeech, usesCapitals].filter(Boolean).length >= 2;
}

/** A name that appears once at the edge of an exchange may be a header line, so it has to look like the others. */
function trimExchange(candidates: Candidate[], run: Run, knownSpeakers: ReadonlySet<string>): Candidate[] {
  const bySpeaker = groupBy(candidates, getSpeakerKey);
  const bySpelling = groupBy(candidates, (cue) => cue.speaker);
  // Prose that wraps before "Nuala." is no cue of NUALA.
  const countRepeats = (cue: Candidate) =>
    (cue.isAmbiguous ? bySpelling.get(cue.speaker) : bySpeaker.get(getSpeakerKey(cue)))?.length ?? 0;
  const isEstablished = candidates.map((cue) => knownSpeakers.has(getSpeakerKey(cue)) || countRepeats(cue) > 1);
  const [firstIndex, lastIndex] = [isEstablished.indexOf(true), isEstablished.lastIndexOf(true)];
  const usesCapitals = isUpperCase(candidates[firstIndex]?.speaker ?? '');
  const minIndent = Math.min(candidates[firstIndex]?.indent ?? 0, candidates[lastIndex]?.indent ?? 0);
  const usesBlanks = candidates.slice(firstIndex + 1, lastIndex + 1).every((cue) => cue.followsBlank);
  return candidates.filter((cue, index) => {
    if (index >= firstIndex && index <= lastIndex) return true;
    if (!cue.isPlausible || isUpperCase(cue.speaker) !== usesCapitals) return false;
    if (cue.indent < minIndent - MAX_INDENT_VARIATION) return false;
    if (index > lastIndex) return usesCapitals || usesBlanks || !cue.followsBlank;
    if (run.isAnnounced || run.opensText) return true;
    return index === firstIndex - 1 && (usesBlanks || !candidates[firstIndex]?.followsBlank);
  });
}

/** Returns the cues of `run` that are dialogue. `knownSpeakers` holds the keys of those who spoke in earlier runs. */
export function selectDialogue(lines: ClassifiedLine[], run: Run, knownSpeakers: ReadonlySet<string>): Cue[] {
  const candidates = dropCastList(
    lines,
    run.cues.map((cue, index) => describeCue(lines, cue, run.cues[index + 1])),
  );
  if (isExchange(candidates, run)) return trimExchange(candidates, run, knownSpeakers);
  const isShortScene = resemblesShortScene(candidates, run);
  return candidates.filter(
    (cue) => cue.isPlausible && (knownSpeakers.has(getSpeakerKey(cue)) || (isShortScene && !cue.isAmbiguous)),
  );
}
