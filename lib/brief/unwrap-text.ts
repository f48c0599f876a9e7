import { foldPattern, foldText, type FoldedText } from './fold-text';
import { isHeadingRow, isRuleRow, joinCells, listUnusedHeadings, splitCells } from './table-rows';
import type { TextRange } from './types';
import { VOCABULARIES } from './vocabulary';

interface Line extends FoldedText {
  /** Columns in the source, without the quote markers. */
  width: number;
  isQuoted: boolean;
  isTableRow: boolean;
  /** Empty unless the line is a table row. */
  cells: FoldedText[];
}

const MIN_WRAP_WIDTH = 36;
const MAX_WRAP_WIDTH = 110;
/** A mail program may count characters, and then a line of Korean is nearly twice as wide. */
const MAX_WRAP_LENGTH = 80;
/** Proportional type wraps raggedly, so a wrapped line can be this much shorter than the longest. */
const RAGGED_FRACTION = 0.85;

const WIDE_CHARACTERS = /[\u3000-\u9fff\uac00-\ud7af\uff01-\uff60]+/g;
const UNSPACED_CHARACTER = /[\u3000-\u9fff]/;
const MAX_ORPHAN_WIDTH = 14;
const DANGLING_WORDS = new Set(
  Object.values(VOCABULARIES).flatMap(({ terms }) => terms.danglingWords?.split('|').map(foldPattern) ?? []),
);

const HYPHENATED_END = /[a-zа-я]-$/;
const QUOTE_PREFIX = /^[>\s]*/;
const ITEM_START = /^(?:[-*+•·▪◆■●○★※→✓✔▶▷◇□・[【]|[\ud83c-\ud83e]|[^.,:;()]{1,24}[^\d.,:;()]:(?!\/))/;
const CHAT_MESSAGE_START = /^\d[\d./]{5,9},? \d\d?:\d\d(?: ?[ap]m)? - [^:]{1,30}:/;
const ITEM_NUMBER = /^(\d{1,2})[.)] (?!\d)/;
const PAGE_NUMBER =
  /(?:^| )(?:page|seite|pagina|pag\.|стр\.?|страница) \d+(?: ?(?:of|von|de|di|sur|из|\/) ?\d+)?$|^- ?\d+ ?-$/;

function createLine(source: string, sourceOffset: number): Line {
  const prefixLength = QUOTE_PREFIX.exec(source)?.[0].length ?? 0;
  const content = source.slice(prefixLength).trimEnd();
  const wideCount = content.length - content.replace(WIDE_CHARACTERS, '').length;
  const isTableRow = /\t|\s{3}|\.{4}|\s\|\s|^\|.*\|$/.test(content);
  const { text, offsets } = foldText(content, sourceOffset + prefixLength);
  return {
    text,
    offsets,
    width: content.length + wideCount,
    isQuoted: source.slice(0, prefixLength).includes('>'),
    isTableRow,
    cells: isTableRow ? splitCells(content, sourceOffset + prefixLength) : [],
  };
}

function splitLines(source: string, ranges: TextRange[]): Line[] {
  return ranges.flatMap(({ start, end }) =>
    Array.from(source.slice(start, end).matchAll(/([^\r\n\f\u2028]*)(?:\r\n|[\r\n\f\u2028]|$)/g), (match) =>
      createLine(match[1] ?? '', start + match.index),
    ),
  );
}

/** Moves the column headings of each table into its rows, where they stand beside the values that they name. */
function inlineColumnHeadings(allLines: Line[]): Line[] {
  const lines = allLines.filter(({ cells }) => !isRuleRow(cells));
  let headings: FoldedText[] = [];
  return lines.flatMap((line, index) => {
    if (isHeadingRow(headings, line.cells)) return { ...line, ...joinCells(line.cells, headings) };
    headings = isHeadingRow(line.cells, lines[index + 1]?.cells ?? []) ? line.cells : [];
    if (headings.length === 0) return line;
    const unusedHeadings = listUnusedHeadings(headings, lines[index + 1]?.cells ?? []);
    return unusedHeadings.length > 0 ? { ...line, ...joinCells(unusedHeadings, []) } : [];
  });
}

/** Groups lines into paragraphs. A page break inside a paragraph does not end it. */
function splitParagraphs(lines: Line[]): Line[][] {
  const paragraphs: Line[][] = [];
  let hasBlankLine = true;
  let hasPageBreak = false;
  for (const line of lines) {
    if (line.text === '') hasBlankLine = true;
    else if (PAGE_NUMBER.test(line.text) && line.text.length < MAX_WRAP_WIDTH) hasPageBreak = true;
    else {
      const paragraph = paragraphs[paragraphs.length - 1];
      if (paragraph && (!hasBlankLine || (hasPageBreak && paragraph[0]?.isQuoted === line.isQuoted)))
        paragraph.push(line);
      else paragraphs.push([line]);
      hasBlankLine = false;
      hasPageBreak = false;
    }
  }
  return paragraphs;
}

/** A line is full when the next line's first word would not have fitted on it. */
function isFull(line: Line, nextLine: Line, wrapWidth: number): boolean {
  const firstWordWidth = /^[^ \u3000-\u9fff]*/.exec(nextLine.text)?.[0].length ?? 0;
  return line.width + 1 + firstWordWidth > wrapWidth * RAGGED_FRACTION;
}

function isUnfinished({ text }: Line): boolean {
  return DANGLING_WORDS.has(text.slice(text.lastIndexOf(' ') + 1)) || text.lastIndexOf('(') > text.lastIndexOf(')');
}

const getMaxWidth = (lines: Line[]) => lines.reduce((width, line) => Math.max(width, line.width), 0);

const parseItemNumber = ({ text }: Line) => Number(ITEM_NUMBER.exec(text)?.[1]);

/** "24. First rehearsal" may continue "due January", so a number starts an item only in a sequence. */
function startsItem(line: Line, itemNumbers: ReadonlySet<number>): boolean {
  const itemNumber = parseItemNumber(line);
  return (
    ITEM_START.test(line.text) ||
    CHAT_MESSAGE_START.test(line.text) ||
    itemNumbers.has(itemNumber - 1) ||
    itemNumbers.has(itemNumber + 1)
  );
}

/** Returns, for each line of a paragraph, whether it continues on the next line. */
function findWrappedLines(lines: Line[], documentWidth: number, itemNumbers: ReadonlySet<number>): boolean[] {
  const wrapWidth = getMaxWidth(lines);
  const canContinue = lines.map((line, index) => {
    const nextLine = lines[index + 1];
    return nextLine !== undefined && !line.isTableRow && !nextLine.isTableRow && !startsItem(nextLine, itemNumbers);
  });
  const fullLines = lines.map(
    (line, index) => canContinue[index] === true && isFull(line, lines[index + 1] ?? line, wrapWidth),
  );
  const fullCount = fullLines.filter(Boolean).length;
  // Every list has a longest line, so one full line proves a wrap only at the width of the whole text.
  const isWrapped =
    wrapWidth >= MIN_WRAP_WIDTH &&
    (wrapWidth <= MAX_WRAP_WIDTH || lines.every((line) => line.text.length <= MAX_WRAP_LENGTH)) &&
    (fullCount > 1 || wrapWidth >= documentWidth * RAGGED_FRACTION);
  const isProse = fullCount > 1 && fullCount * 3 >= lines.length - 1;
  return lines.map((line, index) => {
    // Wrapping twice, as quoting does, leaves a word or two on a line of their own.
    const isOrphan = fullLines[index - 1] === true && line.width <= MAX_ORPHAN_WIDTH;
    const isNearlyFull = canContinue[index] === true && (isOrphan || (isProse && line.width * 2 > wrapWidth));
    return (
      HYPHENATED_END.test(line.text) || isUnfinished(line) || (isWrapped && (fullLines[index] === true || isNearlyFull))
    );
  });
}

function getSeparator(line: Line, nextLine: Line | undefined, isWrapped: boolean): string {
  if (!nextLine) return '\n\n';
  if (!isWrapped) return '\n';
  const isUnspaced = UNSPACED_CHARACTER.test(line.text.slice(-1) + nextLine.text.charAt(0));
  return isUnspaced || /[a-zа-я\d]-$/.test(line.text) ? '' : ' ';
}

/** Returns `ranges` of `source` folded, without quote markers, page numbers or hard wraps. */
export function unwrapText(source: string, ranges: TextRange[]): FoldedText {
  const parts: string[] = [];
  const offsets: number[] = [];
  const paragraphs = splitParagraphs(inlineColumnHeadings(splitLines(source, ranges)));
  const documentWidth = getMaxWidth(paragraphs.flat());
  const itemNumbers = new Set(paragraphs.flat().map(parseItemNumber).filter(Number.isInteger));
  for (const lines of paragraphs) {
    const wrappedLines = findWrappedLines(lines, documentWidth, itemNumbers);
    lines.forEach((line, index) => {
      const separator = getSeparator(line, lines[index + 1], wrappedLines[index] === true);
      const isHyphenated = separator === '' && HYPHENATED_END.test(line.text);
      const text = (isHyphenated ? line.text.slice(0, -1) : line.text) + separator;
      const lastOffset = line.offsets[line.offsets.length - 1] ?? 0;
      parts.push(text);
      for (let column = 0; column < text.length; column++) offsets.push(line.offsets[column] ?? lastOffset);
    });
  }
  return { text: parts.join(''), offsets };
}
