import { groupBy } from '@/lib/collections';

import { CUE_FORMATS, getSpeakerKey, type Cue, type CueFormat } from './cue-formats';
import type { ClassifiedLine, LineKind } from './line-kinds';
import { countReplies, selectDialogue, type Run } from './select-dialogue';
import { startsLowerCase } from './text-features';

const ANNOUNCING_KINDS: LineKind[] = ['heading', 'title', 'start'];
/** The most lines between a heading and its first cue, and between two cues of one run. */
const MAX_GAP_LINE_COUNT = 40;

function listCandidates(lines: ClassifiedLine[], format: CueFormat): Cue[] {
  const matches = lines.flatMap((line, lineIndex) => {
    const match = line.kind === 'text' ? format.match(line.text) : undefined;
    return match ? [{ ...match, lineIndex, format: format.name }] : [];
  });
  const bySpeaker = groupBy(matches, getSpeakerKey);
  const isRepeated = (cue: Cue) => (bySpeaker.get(getSpeakerKey(cue))?.length ?? 0) > 1;
  const headsParagraph = ({ lineIndex }: Cue) =>
    format.name === 'block' && lines[lineIndex]?.followsBlank && lines[lineIndex + 1]?.followsBlank === false;
  const cues = matches.filter((cue) => isRepeated(cue) || !cue.isAmbiguous || headsParagraph(cue));
  if (format.name !== 'block') return cues;
  // A name alone on its line needs a speech on the next, and that speech is no cue even if it looks like one.
  return cues.filter((cue, index) => {
    const [previous, next] = [cues[index - 1], cues[index + 1]];
    if (previous?.lineIndex === cue.lineIndex - 1 && isRepeated(previous) && !isRepeated(cue)) return false;
    if (next?.lineIndex === cue.lineIndex + 1 && (isRepeated(next) || !isRepeated(cue))) return false;
    const nextLine = lines[cue.lineIndex + 1];
    const continuesName = startsLowerCase(nextLine?.text ?? '') && !startsLowerCase(cue.speaker);
    return nextLine !== undefined && (isRepeated(cue) || (nextLine.kind === 'text' && !continuesName));
  });
}

function splitRuns(lines: ClassifiedLine[], cues: Cue[]): Run[] {
  const runs: Run[] = [];
  const hasHeaderLines = lines.some((line) => line.kind === 'label');
  let previousIndex = -1;
  for (const cue of cues) {
    const gap = lines.slice(previousIndex + 1, cue.lineIndex);
    const kinds = gap.map((line) => line.kind).filter((kind) => kind !== 'text' && kind !== 'action');
    const run = runs.at(-1);
    if (run && kinds.length === 0 && gap.length <= MAX_GAP_LINE_COUNT) run.cues.push(cue);
    else {
      const lastKind = kinds.filter((kind) => kind !== 'rule').at(-1);
      const isAnnounced = lastKind !== undefined && ANNOUNCING_KINDS.includes(lastKind);
      runs.push({ cues: [cue], isAnnounced, opensText: cue.lineIndex === 0 && !hasHeaderLines });
    }
    previousIndex = cue.lineIndex;
  }
  return runs;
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
