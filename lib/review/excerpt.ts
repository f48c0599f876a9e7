import type { TextRange } from '@/lib/brief/types';

export interface TextSegment {
  text: string;
  /** `selected` is the line of the selected suggestion; `source` is the wording of any other. */
  emphasis: 'none' | 'source' | 'selected';
}

const MAX_LINE_CONTEXT_LENGTH = 100;
const SENTENCE_BREAK_PATTERN = /\n|[.!?।]\s+|[。！？]/g;

/** Extends `range` to its line, or to its sentence within a paragraph, by a bounded number of characters. */
export function expandToLine(text: string, range: TextRange): TextRange {
  const before = text.slice(Math.max(0, range.start - MAX_LINE_CONTEXT_LENGTH), range.start);
  const after = text.slice(range.end, range.end + MAX_LINE_CONTEXT_LENGTH);
  const prefix = before.split(SENTENCE_BREAK_PATTERN).at(-1) ?? '';
  const nextBreak = [...after.matchAll(SENTENCE_BREAK_PATTERN)][0];
  const suffixLength = nextBreak ? nextBreak.index + nextBreak[0].trimEnd().length : after.length;
  return { start: range.start - prefix.length, end: range.end + suffixLength };
}

/** Returns about `length` characters around `focus`, in whole lines, so that rendering never depends on the text's size. */
export function getExcerptRange(text: string, focus: TextRange, length: number): TextRange {
  const margin = Math.max(0, length - (focus.end - focus.start));
  const end = Math.min(text.length, Math.max(focus.end + Math.floor(margin / 2), length));
  const start = Math.max(0, Math.min(focus.start, end - length));
  return expandToLine(text, { start, end });
}

/** Splits the `excerpt` of `text` wherever its emphasis changes. */
export function splitIntoSegments(
  text: string,
  excerpt: TextRange,
  { sources, selected }: { sources: TextRange[]; selected: TextRange[] },
): TextSegment[] {
  const innerOffsets = [...sources, ...selected]
    .flatMap(({ start, end }) => [start, end])
    .filter((offset) => offset > excerpt.start && offset < excerpt.end);
  const offsets = [...new Set([excerpt.start, ...innerOffsets])].sort((first, second) => first - second);
  const segments: TextSegment[] = [];
  for (const [index, offset] of offsets.entries()) {
    const containsOffset = ({ start, end }: TextRange) => start <= offset && offset < end;
    const emphasis = selected.some(containsOffset) ? 'selected' : sources.some(containsOffset) ? 'source' : 'none';
    const segmentText = text.slice(offset, offsets[index + 1] ?? excerpt.end);
    const previous = segments.at(-1);
    if (previous?.emphasis === emphasis) previous.text += segmentText;
    else segments.push({ text: segmentText, emphasis });
  }
  return segments;
}
