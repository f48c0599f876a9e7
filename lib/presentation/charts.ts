import { sum } from '@/lib/math';

import { createRow, createStack, createText, EMPTY_ELEMENT, type Element } from './elements';
import { markup } from './html';
import type { TextStyle } from './text-metrics';

export interface ChartEntry {
  label: string;
  value: number;
  formattedValue: string;
}

const LABEL_STYLE: TextStyle = { sizePt: 9, lineHeightPt: 13 };
const VALUE_STYLE: TextStyle = { ...LABEL_STYLE, isBold: true, align: 'end' };
const BAR_THICKNESS_PT = 6;
const COLUMN_CHART_HEIGHT_PT = 52;
const MAX_COLUMN_COUNT = 6;
const MAX_COLUMN_LABEL_LENGTH = 7;

const getMaxValue = (entries: readonly ChartEntry[]) => Math.max(1, ...entries.map(({ value }) => value));

export function createBarChart(entries: readonly ChartEntry[]): Element {
  const maxValue = getMaxValue(entries);
  const bars = entries.map(({ label, value, formattedValue }): Element => (widthPt) => {
    const caption = createRow([createText(label, LABEL_STYLE), createText(formattedValue, VALUE_STYLE)], {
      weights: [2, 1],
    })(widthPt);
    const fill = markup`<div style="width:${(100 * value) / maxValue}%;height:100%;border-radius:3pt;background:var(--accent)"></div>`;
    const track = markup`<div style="margin-top:2pt;height:${BAR_THICKNESS_PT}pt;border-radius:3pt;background:var(--tint)">${fill}</div>`;
    const heightPt = sum(caption.map((block) => block.heightPt)) + BAR_THICKNESS_PT + 2;
    return [{ html: markup`${caption.map((block) => block.html)}${track}`, heightPt }];
  });
  return createStack(bars, 6);
}

/** Falls back to bars when the columns would be too narrow for their labels. */
export function createColumnChart(entries: readonly ChartEntry[]): Element {
  if (entries.length === 0) return EMPTY_ELEMENT;
  if (entries.length > MAX_COLUMN_COUNT || entries.some(({ label }) => label.length > MAX_COLUMN_LABEL_LENGTH)) {
    return createBarChart(entries);
  }
  const maxValue = getMaxValue(entries);
  const columns = entries.map(({ value, formattedValue }) => {
    const heightPt = Math.max(1, (COLUMN_CHART_HEIGHT_PT * value) / maxValue);
    const color = value === maxValue ? 'accent' : 'ink';
    const html = markup`<div style="height:${heightPt}pt;border-radius:3pt 3pt 0 0;background:var(--${color})"></div>`;
    return createStack(
      [createText(formattedValue, { ...VALUE_STYLE, align: 'center' }), () => [{ html, heightPt }]],
      2,
    );
  });
  const labels = entries.map(({ label }) => createText(label, { sizePt: 8, lineHeightPt: 12, align: 'center' }));
  const options = { gapPt: 6, weights: entries.map(() => 1) };
  const chart = createStack([createRow(columns, { ...options, align: 'flex-end' }), createRow(labels, options)], 3);
  return createRow([chart], {});
}
