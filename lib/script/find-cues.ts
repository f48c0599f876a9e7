import { groupBy } from '@/lib/collections';

import { CUE_FORMATS, type CueFormat, type CueMatch } from './cue-formats';
import type { LineKind } from './line-kinds';
import type { SourceLine } from './source-lines';
import { containsHeaderLabel, endsSentence, isInstruction, isUpperCase } from './text-features';

export interface ClassifiedLine extends SourceLine {
  kind: LineKind;
}

export interface Cue extends CueMatch {
  lineIndex: number;
  format: CueFormat['name'];
}

/** Consecutive cues with no heading or header line between them. */
interface Run {
  cues: Cue[];
  /** True when a scene heading, a title, START or the start of bare sides precedes the run. */
  isAnnounced: boolean;
}

const ANNOUNCING_KINDS: LineKind[] = ['heading', 'title', 'start'];
/** The most lines between a heading and its first cue, and between two cues of one run. */
const MAX_GAP_LINE_COUNT = 40;
/** "35-45, any ethnicity" or "Female, 30s" after a name describes the role. */
const ROLE_DESCRIPTION =
  /^[^.?!。]{0,24}?(?:\b\d\d ?(?:[-–~〜]|to|a|à|bis) ?\d\d|\b[1-8]0['’]?s\b|\d\d ?(?:años|ans|anni|anos|Jahre|лет|岁|歲|歳|代|세|대|साल))[^?!]*$/;

export const getSpeakerKey = (cue: Pick<Cue, 'speaker'>) => cue.speaker.toLowerCase();

/** Returns the first few lines of the speech of `cue`, which stop before `nextCue`. */
function peekSpeech(lines: ClassifiedLine[], cue: Cue, nextCue?: Cue): string[] {
  const texts = [cue.speech];
  const endIndex = Math.min(nextCue?.lineIndex ?? lines.length, cue.lineIndex + 8);
  for (const line of lines.slice(cue.lineIndex + 1, endIndex)) {
    if (line.kind !== 'text' || (line.followsBlank && texts.some(Boolean))) break;
    texts.push(line.text);
  }
  return texts.filter(Boolean);
}

function listCandidates(lines: ClassifiedLine[], format: CueFormat): Cue[] {
  const matches = lines.flatMap((line, lineIndex) => {
    const match = line.kind === 'text' ? format.match(line.text) : undefined;
    return match ? [{ ...match, lineIndex, format: format.name }] : [];
  });
  const bySpeaker = groupBy(matches, getSpeakerKey);
  const isRepeated = (cue: Cue) => (bySpeaker.get(getSpeakerKey(cue))?.length ?? 0) > 1;
  const cues = matches.filter((cue) => isRepeated(cue) || !(cue.isAmbiguous || containsHeaderLabel(cue.speaker)));
  if (format.name !== 'block') return cues;
  // A name alone on its line needs a speech on the next, and that speech is no cue even if it looks like one.
  return cues.filter((cue, index) => {
    const [previous, next] = [cues[index - 1], cues[index + 1]];
    if (previous?.lineIndex === cue.lineIndex - 1 && isRepeated(previous) && !isRepeated(cue)) return false;
    if (next?.lineIndex === cue.lineIndex + 1 && (isRepeated(next) || !isRepeated(cue))) return false;
    const nextLine = lines[cue.lineIndex + 1];
    return nextLine !== undefined && (nextLine.kind === 'text' || isRepeated(cue));
  });
}

function splitRuns(lines: ClassifiedLine[], cues: Cue[]): Run[] {
  const runs: Run[] = [];
  const isBareSides = !lines.some((line) => line.kind === 'label');
  let previousIndex = -1;
  for (const cue of cues) {
    const gap = lines.slice(previousIndex + 1, cue.lineIndex);
    const kinds = gap.map((line) => line.kind).filter((kind) => kind !== 'text' && kind !== 'action');
    const run = runs.at(-1);
    if (run && kinds.length === 0 && gap.length <= MAX_GAP_LINE_COUNT) run.cues.push(cue);
    else {
      const lastKind = kinds.filter((kind) => kind !== 'rule').at(-1);
      const isAnnounced = lastKind ? ANNOUNCING_KINDS.includes(lastKind) : isBareSides && cue.lineIndex === 0;
      runs.push({ cues: [cue], isAnnounced });
    }
    previousIndex = cue.lineIndex;
  }
  return runs;
}

/** Counts the cues whose speaker has spoken before and differs from the previous one. */
function countReplies(cues: Cue[]): number {
  const keys = cues.map(getSpeakerKey);
  const seenKeys = new Set<string>();
  let replyCount = 0;
  for (const [index, key] of keys.entries()) {
    if (seenKeys.has(key) && key !== keys[index - 1]) replyCount++;
    seenKeys.add(key);
  }
  return replyCount;
}

/** Returns the cues of `run` that are dialogue. `knownSpeakers` holds the keys of those who spoke in earlier runs. */
function selectDialogue(lines: ClassifiedLine[], run: Run, knownSpeakers: ReadonlySet<string>): Cue[] {
  const described = run.cues.map((cue, index) => {
    const texts = peekSpeech(lines, cue, run.cues[index + 1]);
    const isSentence = texts.some((text) => endsSentence(text) || /[」』]$/.test(text));
    return { cue, speech: texts.join(' '), isSentence };
  });
  const firstSpeechIndex = described.findIndex(({ speech }) => !ROLE_DESCRIPTION.test(speech.slice(0, 200)));
  const entries = firstSpeechIndex < 0 ? [] : described.slice(firstSpeechIndex);
  const cues = entries.map(({ cue }) => cue);
  const bySpeaker = groupBy(cues, getSpeakerKey);
  const isEstablished = (cue: Cue) =>
    knownSpeakers.has(getSpeakerKey(cue)) || (bySpeaker.get(getSpeakerKey(cue))?.length ?? 0) > 1;
  const isPlausible = (entry: (typeof entries)[number]) => entry.isSentence && !isInstruction(entry.speech);

  const replyCount = countReplies(cues);
  const isAmbiguous = cues.every((cue) => cue.isAmbiguous);
  const isExchange =
    replyCount >= (isAmbiguous && !run.isAnnounced ? 2 : 1) &&
    (run.isAnnounced || entries.filter(isPlausible).length * 2 >= entries.length);
  if (!isExchange) {
    const isSpeech = (cue: Cue) => knownSpeakers.has(getSpeakerKey(cue)) || (run.isAnnounced && !cue.isAmbiguous);
    return entries.filter((entry) => isSpeech(entry.cue) && isPlausible(entry)).map(({ cue }) => cue);
  }

  // A name that appears once at the edge of an exchange may be a header line, so it has to look like the others.
  const established = cues.map(isEstablished);
  const [firstIndex, lastIndex] = [established.indexOf(true), established.lastIndexOf(true)];
  const usesCapitals = isUpperCase(cues[firstIndex]?.speaker ?? '');
  const followsBlank = (cue?: Cue) => cue && lines[cue.lineIndex]?.followsBlank;
  const usesBlanks = cues.slice(firstIndex + 1, lastIndex + 1).every(followsBlank);
  return entries
    .filter((entry, index) => {
      if (index >= firstIndex && index <= lastIndex) return true;
      if (!isPlausible(entry) || isUpperCase(entry.cue.speaker) !== usesCapitals) return false;
      if (index > lastIndex) return usesCapitals || usesBlanks || !followsBlank(entry.cue);
      return run.isAnnounced || (index === firstIndex - 1 && (usesBlanks || !followsBlank(cues[firstIndex])));
    })
    .map(({ cue }) => cue);
}

function findFormatCues(lines: ClassifiedLine[], format: CueFormat): Cue[] {
  const knownSpeakers = new Set<string>();
  return splitRuns(lines, listCandidates(lines, format)).flatMap((run) => {
    const cues = selectDialogue(lines, run, knownSpeakers);
    for (const cue of cues) knownSpeakers.add(getSpeakerKey(cue));
    return cues;
  });
}

/** Returns the cues in the format that explains the most dialogue, and those of separate sides in another format. */
export function findCues(lines: ClassifiedLine[]): Cue[] {
  const [best, ...others] = CUE_FORMATS.map((format) => findFormatCues(lines, format))
    .map((cues) => ({ cues, replyCount: countReplies(cues) }))
    .sort((first, second) => second.replyCount - first.replyCount || second.cues.length - first.cues.length);
  let cues = best?.cues ?? [];
  for (const other of others) {
    const [firstIndex, lastIndex] = [cues[0]?.lineIndex ?? 0, cues.at(-1)?.lineIndex ?? 0];
    const before = other.cues.filter((cue) => cue.lineIndex < firstIndex);
    const after = other.cues.filter((cue) => cue.lineIndex > lastIndex + 1);
    cues = [...(countReplies(before) > 0 ? before : []), ...cues, ...(countReplies(after) > 0 ? after : [])];
  }
  return cues;
}
