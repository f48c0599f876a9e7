import { clamp } from '@/lib/math';

import { joinBlocks, sumHeightsPt, type Block, type Element } from './elements';
import { markup, type Html } from './html';
import type { PageSize } from './options';

/** Distributes `blocks` over pages whose usable heights `getCapacityPt` returns. No block is lost. */
export function paginateBlocks(blocks: readonly Block[], getCapacityPt: (pageIndex: number) => number): Block[][] {
  const pages: Block[][] = [];
  const queue = [...blocks];
  let page: Block[] = [];
  for (let block = queue.shift(); block; block = queue.shift()) {
    if (block.isSpacer && page.length === 0) continue;
    const freePt = getCapacityPt(pages.length) - sumHeightsPt(page);
    if (block.heightPt <= freePt) {
      page.push(block);
      continue;
    }
    const parts = block.split?.(freePt);
    const headingIndex = page.findLastIndex((other) => !other.keepsWithNext) + 1;
    const isNextPageLarger = getCapacityPt(pages.length + 1) > getCapacityPt(pages.length);
    if (parts) {
      page.push(parts[0]);
      queue.unshift(parts[1]);
    } else if (headingIndex > 0 || isNextPageLarger) {
      queue.unshift(...page.splice(headingIndex), block);
    } else {
      // No page has room for this block, so its page grows and the print engine breaks it.
      page.push(block);
    }
    pages.push(page);
    page = [];
  }
  return page.length > 0 ? [...pages, page] : pages;
}

export interface Column {
  content: Element;
  /** The share of the page's width. The shares of the non-empty columns are scaled to fill it. */
  weight?: number;
  /** Start, then end. */
  paddingPt: [number, number];
  isTinted?: boolean;
}

interface PageLayout {
  /** Runs from edge to edge at the top of the first page. */
  header?: Element;
  columns: Column[];
  marginPt: number;
  /** The space between `header` and the columns. */
  headerGapPt?: number;
  /** Centres the columns vertically when they fit one page. */
  isSinglePageCentered?: boolean;
}

function flowColumns(size: PageSize, { header, columns, marginPt, headerGapPt = marginPt }: PageLayout) {
  const headerBlocks = header?.(size.widthPt) ?? [];
  const getTopPt = (pageIndex: number) => (pageIndex === 0 && headerBlocks.length > 0 ? headerGapPt : marginPt);
  const getCapacityPt = (pageIndex: number) =>
    size.heightPt - marginPt - getTopPt(pageIndex) - (pageIndex === 0 ? sumHeightsPt(headerBlocks) : 0);

  const filledColumns = columns.filter(({ content }) => content(size.widthPt).length > 0);
  const totalWeight = filledColumns.reduce((total, { weight = 1 }) => total + weight, 0);
  const flows = filledColumns.map(({ content, weight = 1, paddingPt, isTinted }) => {
    const widthPt = (size.widthPt * weight) / totalWeight;
    const [startPt, endPt] = filledColumns.length > 1 ? paddingPt : [Math.max(...paddingPt), Math.max(...paddingPt)];
    const css = `width:${widthPt}pt;padding-inline:${startPt}pt ${endPt}pt;${isTinted ? 'background:var(--tint)' : ''}`;
    return { css, pages: paginateBlocks(content(widthPt - startPt - endPt), getCapacityPt) };
  });

  const pageCount = Math.max(headerBlocks.length > 0 ? 1 : 0, ...flows.map(({ pages }) => pages.length));
  const contentHeightPt = Math.max(0, ...flows.map(({ pages }) => sumHeightsPt(pages[0] ?? [])));
  const freePt = pageCount === 1 ? getCapacityPt(0) - contentHeightPt : 0;
  return { headerBlocks, flows, pageCount, freePt, getTopPt };
}

/** Flows each column over as many pages as it needs, and returns the content of each page. */
export function layoutPages(size: PageSize, layout: PageLayout): Html[] {
  const { headerBlocks, flows, pageCount, freePt, getTopPt } = flowColumns(size, layout);
  const offsetPt = layout.isSinglePageCentered ? freePt / 2 : 0;
  return Array.from({ length: pageCount }, (_, pageIndex) => {
    const cells = flows.map(
      ({ css, pages }) =>
        markup`<div style="padding-top:${getTopPt(pageIndex) + offsetPt}pt;${css}">${joinBlocks(pages[pageIndex] ?? [])}</div>`,
    );
    return markup`${pageIndex === 0 ? joinBlocks(headerBlocks) : ''}<div class="columns">${cells}</div>`;
  });
}

/** Like `layoutPages`, but passes `createLayout` the height that a single page leaves free, up to `maxExtraPt`, for its photos. */
export function layoutFilledPages(
  size: PageSize,
  maxExtraPt: number,
  createLayout: (extraPt: number) => PageLayout,
): Html[] {
  const { freePt } = flowColumns(size, createLayout(0));
  return layoutPages(size, createLayout(clamp(Math.floor(freePt), 0, maxExtraPt)));
}
