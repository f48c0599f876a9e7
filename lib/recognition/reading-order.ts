import type { RecognizedLine } from './types';

type Frame = NonNullable<RecognizedLine['frame']>;
type FramedLine = RecognizedLine & { frame: Frame };

const hasFrame = (line: RecognizedLine): line is FramedLine => line.frame !== undefined;
const getMiddle = ({ top, height }: Frame) => top + height / 2;
const getBottom = ({ top, height }: Frame) => top + height;

function isSameRow(first: Frame, second: Frame): boolean {
  const isSideBySide = first.left + first.width <= second.left || second.left + second.width <= first.left;
  return isSideBySide && getMiddle(second) <= getBottom(first);
}

/**
 * Joins `lines` from top to bottom. ML Kit groups them by block, which separates a table's labels from their values
 * and a screenplay's speakers from their speeches. Vertical text keeps ML Kit's order.
 */
export function joinInReadingOrder(lines: RecognizedLine[]): string {
  const horizontalCount = lines.filter(({ frame }) => frame && frame.width >= frame.height).length;
  if (!lines.every(hasFrame) || horizontalCount * 2 < lines.length) return lines.map((line) => line.text).join('\n');

  const rows: { frame: Frame; cells: FramedLine[] }[] = [];
  for (const line of [...lines].sort((first, second) => getMiddle(first.frame) - getMiddle(second.frame))) {
    const row = rows.at(-1);
    if (row && isSameRow(row.frame, line.frame)) row.cells.push(line);
    else rows.push({ frame: line.frame, cells: [line] });
  }
  return rows
    .map(({ frame, cells }, index) => {
      const previousFrame = rows[index - 1]?.frame;
      const startsParagraph = previousFrame && frame.top - getBottom(previousFrame) > frame.height * 1.2;
      const texts = cells.sort((first, second) => first.frame.left - second.frame.left).map((cell) => cell.text);
      return (startsParagraph ? '\n' : '') + texts.join(' ');
    })
    .join('\n');
}
