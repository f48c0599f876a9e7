import { sum } from '@/lib/math';

import { markup, type Html } from './html';
import { CAPS_SPACING_EM, estimateWidthPt, wrapText, type TextStyle } from './text-metrics';

/** The unit of pagination. `heightPt` is an upper estimate. */
export interface Block {
  html: Html;
  heightPt: number;
  /** Dropped at the top of a page. */
  isSpacer?: boolean;
  keepsWithNext?: boolean;
  /** Returns the part that fits `maxHeightPt` and the rest, or null if too little fits. */
  split?(maxHeightPt: number): [Block, Block] | null;
}

/** Lays content out at a width. Empty content returns no block, which is how an empty field leaves no gap. */
export type Element = (widthPt: number) => Block[];

export const EMPTY_ELEMENT: Element = () => [];
export const sumHeightsPt = (blocks: readonly Block[]) => sum(blocks.map((block) => block.heightPt));
export const joinBlocks = (blocks: readonly Block[]) => blocks.map((block) => block.html);

const MIN_SPLIT_LINE_COUNT = 2;
const ALIGNMENTS = { start: 'var(--start)', end: 'var(--end)', center: 'center', natural: 'start' };
/** Letter spacing and slant damage the joined letters of Arabic and Indic scripts. */
const COMPLEX_SCRIPT_PATTERN = /[\u0590-\u0fff]/;

export function toTextCss(text: string, style: TextStyle): string {
  const isComplex = COMPLEX_SCRIPT_PATTERN.test(text);
  return [
    `font:${style.isItalic && !isComplex ? 'italic' : ''} ${style.isBold ? 700 : 400} ${style.sizePt}pt/${style.lineHeightPt}pt var(--${style.isSerif ? 'serif' : 'sans'})`,
    `color:var(--${style.color ?? 'ink'})`,
    `text-align:${ALIGNMENTS[style.align ?? 'start']}`,
    style.isCaps && !isComplex ? `text-transform:uppercase;letter-spacing:${CAPS_SPACING_EM}em` : '',
  ].join(';');
}

function toTextBlock(lines: string[], style: TextStyle): Block {
  const text = lines.join('').trimEnd();
  return {
    html: markup`<p style="${toTextCss(text, style)}">${text}</p>`,
    heightPt: lines.length * style.lineHeightPt,
    split(maxHeightPt) {
      const lineCount = Math.min(Math.floor(maxHeightPt / style.lineHeightPt), lines.length - MIN_SPLIT_LINE_COUNT);
      if (lineCount < MIN_SPLIT_LINE_COUNT) return null;
      return [toTextBlock(lines.slice(0, lineCount), style), toTextBlock(lines.slice(lineCount), style)];
    },
  };
}

export function createText(text: string, style: TextStyle): Element {
  const content = text
    .trim()
    .replace(/\r\n?/g, '\n')
    .replace(/[ \t]+/g, ' ');
  return (widthPt) => (content ? [toTextBlock(wrapText(content, style, widthPt), style)] : []);
}

const MIN_TITLE_SIZE_PT = 12;

/** Shrinks `text` from `style.sizePt` until it fits `maxLineCount` lines without a break inside a word. */
export function createTitle(text: string, style: Omit<TextStyle, 'lineHeightPt'>, maxLineCount = 2): Element {
  return (widthPt) => {
    const createStyle = (sizePt: number) => ({ ...style, sizePt, lineHeightPt: Math.round(sizePt * 1.18) });
    const fitsWidth = (candidate: TextStyle) =>
      wrapText(text, candidate, widthPt).length <= maxLineCount &&
      text.split(' ').every((word) => estimateWidthPt(word, candidate) <= widthPt);
    let { sizePt } = style;
    while (sizePt > MIN_TITLE_SIZE_PT && !fitsWidth(createStyle(sizePt))) sizePt -= 1;
    return createText(text, createStyle(sizePt))(widthPt);
  };
}

/** Stacks the non-empty `elements`, `gapPt` apart. A page can break between any two. */
export function createStack(elements: readonly Element[], gapPt = 0): Element {
  const spacer: Block = { html: markup`<div style="height:${gapPt}pt"></div>`, heightPt: gapPt, isSpacer: true };
  return (widthPt) =>
    elements
      .map((element) => element(widthPt))
      .filter((blocks) => blocks.length > 0)
      .flatMap((blocks, index) => (index > 0 && gapPt > 0 ? [spacer, ...blocks] : blocks));
}

interface RowOptions {
  gapPt?: number;
  /** The relative widths of the cells. With weights, an empty cell keeps its width, as in a table. */
  weights?: readonly number[];
  align?: 'flex-start' | 'center' | 'flex-end';
}

export function createRow(
  elements: readonly Element[],
  { gapPt = 0, weights, align = 'flex-start' }: RowOptions,
): Element {
  return (widthPt) => {
    const cells = weights ? elements : elements.filter((element) => element(widthPt).length > 0);
    const cellWeights = weights ?? cells.map(() => 1);
    const unitPt = (widthPt - gapPt * (cells.length - 1)) / sum(cellWeights);
    const columns = cells.map((element, index) => {
      const cellWidthPt = unitPt * (cellWeights[index] ?? 1);
      return { cellWidthPt, blocks: element(cellWidthPt) };
    });
    if (columns.every(({ blocks }) => blocks.length === 0)) return [];
    const content = columns.map(
      ({ cellWidthPt, blocks }) => markup`<div style="width:${cellWidthPt}pt">${joinBlocks(blocks)}</div>`,
    );
    const html = markup`<div style="display:flex;justify-content:space-between;align-items:${align}">${content}</div>`;
    return [{ html, heightPt: Math.max(...columns.map(({ blocks }) => sumHeightsPt(blocks))) }];
  };
}

interface BoxOptions {
  /** Vertical, then horizontal. */
  paddingPt: [number, number];
  /** Declarations that leave the size unchanged. */
  css?: string;
  /** The content is centred vertically in this height. */
  minHeightPt?: number;
}

/** Keeps `element` on one page, inside a padded box. */
export function createBox(
  element: Element,
  { paddingPt: [verticalPt, horizontalPt], css = '', minHeightPt = 0 }: BoxOptions,
): Element {
  return (widthPt) => {
    const blocks = element(widthPt - 2 * horizontalPt);
    if (blocks.length === 0) return [];
    const html = markup`<div class="box" style="min-height:${minHeightPt}pt;padding:${verticalPt}pt ${horizontalPt}pt;${css}">${joinBlocks(blocks)}</div>`;
    return [{ html, heightPt: Math.max(minHeightPt, sumHeightsPt(blocks) + 2 * verticalPt) }];
  };
}

export function createRule(color: 'accent' | 'tint' | 'ink', thicknessPt = 0.75, length = '100%'): Element {
  const html = markup`<div style="width:${length};height:${thicknessPt}pt;background:var(--${color})"></div>`;
  return () => [{ html, heightPt: thicknessPt }];
}

/** Puts `heading` above `body` and on the same page as its start. An empty `body` hides both. */
export function createSection(heading: Element, body: Element, gapPt: number): Element {
  return (widthPt) => {
    const bodyBlocks = body(widthPt);
    if (bodyBlocks.length === 0) return [];
    const headingBlocks = heading(widthPt);
    const html = markup`<div style="padding-bottom:${gapPt}pt">${joinBlocks(headingBlocks)}</div>`;
    return [{ html, heightPt: sumHeightsPt(headingBlocks) + gapPt, keepsWithNext: true }, ...bodyBlocks];
  };
}

/** Arranges `elements` in rows of `columnCount` equal cells. */
export function createGrid(elements: readonly Element[], columnCount: number, gapPt: number): Element {
  const weights = Array<number>(columnCount).fill(1);
  const rows = Array.from({ length: Math.ceil(elements.length / columnCount) }, (_, rowIndex) =>
    createRow(
      weights.map((__, index) => elements[rowIndex * columnCount + index] ?? EMPTY_ELEMENT),
      { gapPt, weights },
    ),
  );
  return createStack(rows, gapPt);
}
