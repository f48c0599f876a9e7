import { foldText, type FoldedText } from './fold-text';

const CELL = /[^\s|](?:[^\s|]|[^\S\t]{1,2}(?=[^\s|]))*/g;
const MAX_HEADING_LENGTH = 32;
/** A row of two cells is usually a label and its value. */
const MIN_COLUMN_COUNT = 3;

const hasDigit = ({ text }: FoldedText) => /\d/.test(text);

/** Splits `source` at tabs, pipes and runs of three spaces. */
export function splitCells(source: string, sourceOffset: number): FoldedText[] {
  return Array.from(source.matchAll(CELL), (match) => foldText(match[0], sourceOffset + match.index)).filter(
    ({ text }) => text !== '',
  );
}

export const isRuleRow = (cells: FoldedText[]) => cells.length > 1 && cells.every(({ text }) => /^[-:=]+$/.test(text));

/** True when `headings` can name the columns of `cells`. */
export function isHeadingRow(headings: FoldedText[], cells: FoldedText[]): boolean {
  return (
    headings.length > 1 &&
    headings.length === cells.length &&
    headings.every((heading) => !hasDigit(heading) && heading.text.length <= MAX_HEADING_LENGTH) &&
    (cells.length >= MIN_COLUMN_COUNT ? cells.some(hasDigit) : cells.every(hasDigit))
  );
}

/** Returns the headings that `joinCells` does not move into `cells`. */
export function listUnusedHeadings(headings: FoldedText[], cells: FoldedText[]): FoldedText[] {
  const isUsed = cells.map(hasDigit);
  return headings.filter((_, index) => !isUsed[index]);
}

/**
 * Returns one clause for each cell that holds a number, with its column heading before it: "opens 1 nov; closes
 * 12 nov". A heading takes the offset of its cell, so that offsets keep ascending.
 */
export function joinCells(cells: FoldedText[], headings: FoldedText[]): FoldedText {
  const firstNumberIndex = cells.findIndex(hasDigit);
  const parts = cells.map((cell, index) => {
    const separator = index === 0 ? '' : index > firstNumberIndex && hasDigit(cell) ? '; ' : ' | ';
    const prefix = hasDigit(cell) ? `${separator}${headings[index]?.text ?? ''} ` : separator;
    return {
      text: prefix + cell.text,
      offsets: [...new Array<number>(prefix.length).fill(cell.offsets[0] ?? 0), ...cell.offsets],
    };
  });
  return { text: parts.map(({ text }) => text).join(''), offsets: parts.flatMap(({ offsets }) => offsets) };
}
