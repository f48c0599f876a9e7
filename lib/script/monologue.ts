import { getLabel, type ClassifiedLine } from './line-kinds';
import { splitSourceLines, type SourceLine } from './source-lines';
import { joinWrappedLines, parseSpeech, removeEnclosingQuotes } from './speech';
import { endsSentence, isInstruction, resemblesSpeech } from './text-features';
import type { ParsedLine } from './types';
import { MONOLOGUE_TITLES, ROLE_LABELS } from './vocabulary';

const MAX_NAME_LENGTH = 32;

function splitParagraphs<Line extends SourceLine>(lines: Line[]): Line[][] {
  const paragraphs: Line[][] = [];
  for (const line of lines) {
    const paragraph = paragraphs.at(-1);
    if (paragraph && !line.followsBlank) paragraph.push(line);
    else paragraphs.push([line]);
  }
  return paragraphs;
}

const joinLines = (lines: SourceLine[]) => joinWrappedLines(lines.map((line) => line.text));

function createLine(speaker: string, lines: SourceLine[]): ParsedLine {
  const range = { start: lines[0]?.start ?? 0, end: lines.at(-1)?.end ?? 0 };
  return { speaker, ...parseSpeech(removeEnclosingQuotes(joinLines(lines))), action: '', range };
}

/** Returns the leading paragraphs of `lines` that read as a speech and not as instructions. */
export function takeSpokenParagraphs(lines: ClassifiedLine[]): ClassifiedLine[] {
  const textEndIndex = lines.findIndex((line) => line.kind !== 'text');
  const paragraphs = splitParagraphs(textEndIndex < 0 ? lines : lines.slice(0, textEndIndex));
  const endIndex = paragraphs
    .map(joinLines)
    .findIndex((text) => isInstruction(text) || !resemblesSpeech(text) || !(endsSentence(text) || text.endsWith('」')));
  return (endIndex < 0 ? paragraphs : paragraphs.slice(0, endIndex)).flat();
}

function findRoleName(lines: ClassifiedLine[]): string | undefined {
  const roleLine = lines.find((line) => ROLE_LABELS.includes(getLabel(line.text)?.toLowerCase() ?? ''));
  return roleLine?.text
    .split(/[:：]/)[1]
    ?.split(/[,，、،(（]| [-–—] /)[0]
    ?.trim();
}

/** Finds a speech that has a title such as "Monologue (Edith)" in place of a cue. */
export function findMonologue(lines: ClassifiedLine[]): ParsedLine[] {
  const titleIndex = lines.map((line) => line.kind).lastIndexOf('title');
  const title = lines[titleIndex]?.text;
  if (title === undefined) return [];
  const titleWord = MONOLOGUE_TITLES.find((word) => title.toLowerCase().includes(word));
  const nameInTitle = titleWord && /(?:[(（]|[-–—] )([^\d()（）:：]+)[)）]?[:：]?$/.exec(title)?.[1];
  const speaker = nameInTitle?.trim() ?? findRoleName(lines) ?? titleWord?.toUpperCase();
  const spokenLines = takeSpokenParagraphs(lines.slice(titleIndex + 1));
  return speaker && speaker.length <= MAX_NAME_LENGTH && spokenLines.length > 0
    ? [createLine(speaker, spokenLines)]
    : [];
}

/** Reads all of `text` as spoken by `speaker`, one line per paragraph, for pasted sides that name no speaker. */
export function parseMonologue(text: string, speaker: string): ParsedLine[] {
  return splitParagraphs(splitSourceLines(text))
    .map((paragraph) => createLine(speaker, paragraph))
    .filter((line) => line.text !== '');
}
