import type { SourceRange } from './types';

/** A non-empty line of the source, without quoting, revision marks and emphasis. */
export interface SourceLine extends SourceRange {
  text: string;
  indent: number;
  followsBlank: boolean;
  /** Set by `removePageMargins`. */
  followsPageBreak?: boolean;
}

const LINE = /([^\r\n\f\u2028\u2029]*)(?:\r\n|[\r\n\f\u2028\u2029]|$)/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const QUOTE_PREFIX = /^ {0,3}(?:> ?)+/;
/** A START or END arrow in the margin of a line of the script. */
const MARGIN_MARKER = /^(START ?[-=]{0,4}[>→]) *(\S.*)$|^(.*\S) {1,80}([<←][-=]{0,4} ?END)$/;

function cleanLine(rawLine: string): string {
  return rawLine
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\u00a0\u2007\u2009\u202f]/g, ' ')
    .replace(/[\t\u3000]/g, '  ')
    .replace(QUOTE_PREFIX, '')
    .replace(/\*/g, '')
    .trimEnd();
}

function splitMarginMarker(text: string): string[] {
  const match = text.startsWith('START') || text.endsWith('END') ? MARGIN_MARKER.exec(text) : null;
  return match ? match.slice(1).filter(Boolean) : [text];
}

export function splitSourceLines(source: string): SourceLine[] {
  const lines: SourceLine[] = [];
  let followsBlank = true;
  for (const match of source.matchAll(LINE)) {
    const rawLine = match[1] ?? '';
    const indentedText = cleanLine(rawLine);
    const trimmedText = indentedText.trimStart();
    if (trimmedText === '') {
      followsBlank = true;
      continue;
    }
    const start = match.index + rawLine.length - rawLine.trimStart().length;
    const end = match.index + rawLine.trimEnd().length;
    for (const text of splitMarginMarker(trimmedText)) {
      lines.push({ text, start, end, indent: indentedText.length - trimmedText.length, followsBlank });
    }
    followsBlank = false;
  }
  return lines;
}
