import type { TextRange } from '@/lib/brief/types';

import { splitIntoSegments } from './excerpt';
import { splitIntoParts } from './text-parts';

const PARAGRAPH_BREAK_PATTERN = /(\n\s*\n)/;

/** Returns the ranges of the paragraphs of `text`, trimmed. One longer than `maxLength` is split into several. */
export function listParagraphRanges(text: string, maxLength: number): TextRange[] {
  const ranges: TextRange[] = [];
  let offset = 0;
  for (const part of text.split(PARAGRAPH_BREAK_PATTERN).flatMap((block) => splitIntoParts(block, maxLength))) {
    const start = offset + part.length - part.trimStart().length;
    const end = offset + part.trimEnd().length;
    if (start < end) ranges.push({ start, end });
    offset += part.length;
  }
  return ranges;
}

/** Returns the segments of `paragraph`, and the keys in `sourceRanges` that have a range starting inside it. */
export function annotateParagraph(text: string, paragraph: TextRange, sourceRanges: Map<string, TextRange[]>) {
  const startsInside = ({ start }: TextRange) => paragraph.start <= start && start < paragraph.end;
  return {
    segments: splitIntoSegments(text, paragraph, { sources: [...sourceRanges.values()].flat(), selected: [] }),
    sourceKeys: [...sourceRanges].filter(([, ranges]) => ranges.some(startsInside)).map(([key]) => key),
  };
}
