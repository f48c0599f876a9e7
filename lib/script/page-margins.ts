import { groupBy } from '@/lib/collections';

import { isSceneHeading } from './line-kinds';
import type { SourceLine } from './source-lines';
import { endsSentence, isUpperCase } from './text-features';

const MAX_MARGIN_LENGTH = 140;
/** Matches lower-case text, like `WATERMARK`: the i flag would double the time to compile. */
const PAGE_NUMBER =
  /^[-–— ]*\d{1,3}[a-z]?\.?[-–— ]*$|^\d{1,3} ?\/ ?\d{1,3}$|(?:^|[\s(])(?:page|página|pág\.|pagina|seite|стр\.|страница|पृष्ठ|صفحة|p\.) ?\d{1,3}(?: ?(?:of|de|sur|von|di|из|من|\/) ?\d{1,3})?\)?$|^第? ?\d{1,3} ?(?:页|頁|ページ|쪽)|\S {4,}\d{1,3}[a-z]?\.$/;
const CONTINUATION =
  /^\((?:more|continued|cont['’]d|más|sigue|continúa|suite|à suivre|weiter|mehr|segue|continua|mais)\)$|^(?:\d+[A-Z]? +)?CONTINUED:?(?: \(\d+\))?(?: +\d+[A-Z]?\.?)?$/i;
const REVISION_HEADER = /\b(?:rev\.|revised|revisions?|draft)\W.{0,20}\d{1,2}[/.]\d{1,2}[/.]\d{2}/i;
const NUMBERED_TITLE = /^("?\p{Lu}{2}.{4,80}) (\d{1,3})\.$/u;
const WATERMARK =
  /^(?:©|copyright\b|scanned (?:with|by)\b|property of\b|sides by\b)|\b(?:do not (?:copy|distribute|duplicate)|(?:audition|casting) (?:use|purposes) only|not for distribution)\b|^confiden[tc]i[ae]l\b|^vertraulich$/;

/** A running head whose spacing the PDF extraction has collapsed: "SALT HOUSE 101 13." */
const isTitleWithPageNumber = (text: string) =>
  /^[^:.]{6,} \d{1,3}\.$/.test(text) && isUpperCase(text) && !isSceneHeading(text);

const isPageMark = ({ text }: SourceLine) =>
  text.length <= MAX_MARGIN_LENGTH &&
  (CONTINUATION.test(text) ||
    (/\d/.test(text) &&
      (PAGE_NUMBER.test(text.toLowerCase()) || REVISION_HEADER.test(text) || isTitleWithPageNumber(text))));

const isWatermark = ({ text }: SourceLine) =>
  text.length <= MAX_MARGIN_LENGTH && WATERMARK.test(text.toLowerCase()) && (!endsSentence(text) || isUpperCase(text));

/** Returns the indices of lines that repeat, digits aside, and only ever beside a page mark: running heads and names. */
function findRunningHeads(lines: SourceLine[], isMargin: boolean[]): number[] {
  const indices = lines.map((_, index) => index).filter((index) => !isMargin[index]);
  const groups = groupBy(indices, (index) => lines[index]?.text.replace(/\d+/g, '0') ?? '');
  const isAtPageEdge = (index: number) =>
    index === 0 || index === lines.length - 1 || isMargin[index - 1] || isMargin[index + 1];
  return [...groups]
    .filter(([text, group]) => group.length > 1 && !endsSentence(text) && !text.endsWith(')') && !text.endsWith('」'))
    .filter(([text, group]) => group.every(isAtPageEdge) && !isSceneHeading(text))
    .flatMap(([, group]) => group);
}

/** Returns the indices of lines in which one title precedes consecutive page numbers: "SALT HOUSE - Ep. 3 15." */
function findNumberedTitles(lines: SourceLine[]): number[] {
  const titles = lines.flatMap(({ text }, index) => {
    const [, title, pageNumber] = NUMBERED_TITLE.exec(text) ?? [];
    return title && !isSceneHeading(text) ? [{ index, title, pageNumber: Number(pageNumber) }] : [];
  });
  return [...groupBy(titles, ({ title }) => title).values()]
    .filter(([first, second]) => first && second?.pageNumber === first.pageNumber + 1)
    .flatMap((group) => group.map(({ index }) => index));
}

/** Returns the indices of bare numbers that answer a question, and so are speeches and not page numbers. */
function findSpokenNumbers(lines: SourceLine[]): number[] {
  return lines.flatMap(({ text, followsBlank }, index) => {
    if (followsBlank || !/^\d{1,3}\.$/.test(text)) return [];
    const [question = '', name = ''] = [lines[index - 2]?.text, lines[index - 1]?.text];
    const isSpeaker = lines[index + 1]?.text !== name && isUpperCase(name) && /^[^\d()]{1,24}$/.test(name);
    return isSpeaker && question.endsWith('?') ? index : [];
  });
}

/** Removes page numbers, running heads, (MORE) and watermarks, and flags the line after each. */
export function removePageMargins(lines: SourceLine[]): SourceLine[] {
  const isMargin = lines.map((line) => isPageMark(line) || isWatermark(line));
  for (const index of findSpokenNumbers(lines)) isMargin[index] = false;
  for (const index of findNumberedTitles(lines)) isMargin[index] = true;
  for (const index of findRunningHeads(lines, isMargin)) isMargin[index] = true;
  return lines
    .map((line, index) => (isMargin[index - 1] ? { ...line, followsPageBreak: true } : line))
    .filter((_, index) => !isMargin[index]);
}
