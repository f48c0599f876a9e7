import { getSpeakerKey, type Cue } from './cue-formats';
import { findCues } from './find-cues';
import { classifyLines, type ClassifiedLine } from './line-kinds';
import { findMonologue, takeSpokenParagraphs } from './monologue';
import { removePageMargins } from './page-margins';
import { splitSourceLines } from './source-lines';
import { joinWrappedLines, parseSpeech, removeEnclosingQuotes } from './speech';
import { findSpeechEnd, measureLayout } from './speech-extent';
import type { ParsedLine, SourceRange } from './types';

interface SpeechSource {
  speaker: string;
  texts: string[];
  action: string;
  range: SourceRange;
}

/** Keeps the cues between START and END, or all of them when no such section holds one. */
function selectMarkedCues(lines: ClassifiedLine[], cues: Cue[]): Set<Cue> {
  let isInside = false;
  const isMarked = lines.map(({ kind }) => (isInside = kind === 'start' || (isInside && kind !== 'end')));
  const markedCues = cues.filter((cue) => isMarked[cue.lineIndex]);
  return new Set(markedCues.length > 0 ? markedCues : cues);
}

/** Returns the heading and action in `gap`. Before the first speech, only what follows a heading or title is action. */
function formatAction(gap: ClassifiedLine[], isFirstSpeech: boolean): string {
  const kinds = gap.map((line) => line.kind);
  const headingIndex = kinds.lastIndexOf('heading');
  const boundaryIndex = Math.max(kinds.lastIndexOf('title'), kinds.lastIndexOf('start'));
  const startIndex = Math.max(headingIndex, boundaryIndex);
  if (startIndex < 0 && isFirstSpeech) return '';
  const actionLines = gap.slice(Math.max(0, startIndex)).filter(({ kind }) => kind === 'text' || kind === 'action');
  const heading = headingIndex > boundaryIndex ? gap[headingIndex]?.text.replace(/ +/g, ' ') : '';
  return [heading, joinWrappedLines(actionLines.map((line) => line.text))].filter(Boolean).join('\n');
}

function collectSpeeches(lines: ClassifiedLine[], cues: Cue[]): SpeechSource[] {
  const layout = measureLayout(lines, cues);
  const markedCues = selectMarkedCues(lines, cues);
  const spellings = new Map([...cues].reverse().map((cue) => [getSpeakerKey(cue), cue.speaker]));
  const speeches: SpeechSource[] = [];
  let previousEndIndex = 0;
  for (const [index, cue] of cues.entries()) {
    const gap = lines.slice(previousEndIndex, cue.lineIndex);
    let endIndex = findSpeechEnd(lines, cue, cues[index + 1]?.lineIndex ?? lines.length, layout);
    if (cues.length === 1) endIndex += takeSpokenParagraphs(lines.slice(endIndex)).length;
    previousEndIndex = endIndex;
    const [cueLine, ...speechLines] = lines.slice(cue.lineIndex, endIndex);
    if (!cueLine || !markedCues.has(cue)) continue;

    const speaker = spellings.get(getSpeakerKey(cue)) ?? cue.speaker;
    const texts = [cue.speech, ...speechLines.map((line) => line.text)].filter(Boolean);
    const end = (speechLines.at(-1) ?? cueLine).end;
    const previous = speeches.at(-1);
    if (previous?.speaker === speaker && cueLine.followsPageBreak && gap.length === 0) {
      for (const text of texts) previous.texts.push(text);
      previous.range.end = end;
    } else {
      speeches.push({ speaker, texts, action: formatAction(gap, !previous), range: { start: cueLine.start, end } });
    }
  }
  return speeches;
}

/** Returns the dialogue in `text`, which is a whole brief or sides alone. A brief without sides gives an empty list. */
export function parseScript(text: string): ParsedLine[] {
  const lines = classifyLines(removePageMargins(splitSourceLines(text)));
  const cues = findCues(lines);
  if (cues.length === 0) return findMonologue(lines);
  return collectSpeeches(lines, cues)
    .map(({ texts, ...line }) => ({ ...line, ...parseSpeech(removeEnclosingQuotes(joinWrappedLines(texts))) }))
    .filter((line) => line.text !== '');
}
