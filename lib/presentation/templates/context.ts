import { createRow, createSection, createStack, createText, type Element } from '@/lib/presentation/elements';
import {
  isMeasurementKey,
  type Fields,
  type ListKey,
  type MeasurementKey,
  type TextKey,
} from '@/lib/presentation/fields';
import { listUnits, toAmounts } from '@/lib/presentation/measurements';
import type { PageSize, UnitSystem } from '@/lib/presentation/options';
import type { PrintPhoto } from '@/lib/presentation/photo';
import type { TextStyle } from '@/lib/presentation/text-metrics';
import type { AppTranslate } from '@/locales/app';

export interface TemplateContext {
  fields: Fields;
  photos: PrintPhoto[];
  units: UnitSystem;
  size: PageSize;
  t: AppTranslate;
  formatNumber(value: number): string;
}

type ValueKey = TextKey | MeasurementKey;

export const BODY_STYLE: TextStyle = { sizePt: 9.5, lineHeightPt: 14 };
export const PARAGRAPH_STYLE: TextStyle = { sizePt: 10, lineHeightPt: 15.5, align: 'natural' };
export const LABEL_STYLE: TextStyle = { sizePt: 7.5, lineHeightPt: 11, isCaps: true, isBold: true, color: 'accent' };
/** A hairline below a box that adds no height. */
export const HAIRLINE_CSS = 'background:linear-gradient(var(--tint),var(--tint)) bottom/100% 0.75pt no-repeat';

export function formatField({ fields, units, t, formatNumber }: TemplateContext, key: ValueKey): string {
  if (!isMeasurementKey(key)) return fields[key].trim();
  const value = fields[key];
  if (!value) return '';
  const unitNames = listUnits(key, units);
  const amounts = toAmounts(value, unitNames);
  return unitNames
    .map((unit, index) => `${formatNumber(amounts[index] ?? 0)}\u00a0${t(`presentation.unit.${unit}`)}`)
    .join(' ');
}

/** Returns the label and the value of each of `keys` that is filled in. */
export function listFacts(context: TemplateContext, keys: readonly ValueKey[]) {
  return keys
    .map((key) => ({ label: context.t(`presentation.field.${key}`), value: formatField(context, key) }))
    .filter(({ value }) => value !== '');
}

export const listRows = ({ fields }: TemplateContext, key: ListKey) =>
  fields[key].map((row) => row.map((cell) => cell.trim())).filter((row) => row.some(Boolean));

export function createFactTable(context: TemplateContext, keys: readonly ValueKey[], style = BODY_STYLE): Element {
  const rows = listFacts(context, keys).map(({ label, value }) =>
    createRow([createText(label, style), createText(value, { ...style, isBold: true, align: 'end' })], {
      gapPt: 6,
      weights: [4, 5],
    }),
  );
  return createStack(rows, 4);
}

/** Stacks the values of `keys` without labels. Names are bold. */
export function createValueList(context: TemplateContext, keys: readonly ValueKey[], style = BODY_STYLE): Element {
  return createStack(
    keys.map((key) => createText(formatField(context, key), { ...style, isBold: key === 'agency' || key === 'name' })),
  );
}

export const createLabelledSection = (title: string, body: Element, gapPt = 6) =>
  createSection(createText(title, LABEL_STYLE), body, gapPt);
