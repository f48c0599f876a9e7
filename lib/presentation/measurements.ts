import { sum } from '@/lib/math';
import { normalizeDigits } from '@/shared/digits';

import type { MeasurementKey } from './fields';
import type { UnitSystem } from './options';

/** The size of each unit in centimetres or kilograms. */
const UNIT_SIZES = { cm: 1, in: 2.54, ft: 30.48, kg: 1, lb: 0.45359237 };
export type Unit = keyof typeof UNIT_SIZES;
const INCHES_PER_FOOT = 12;

export function listUnits(key: MeasurementKey, system: UnitSystem): Unit[] {
  if (system === 'metric') return [key === 'petWeight' ? 'kg' : 'cm'];
  if (key === 'height') return ['ft', 'in'];
  return [key === 'petWeight' ? 'lb' : 'in'];
}

const roundToHalf = (value: number) => Math.round(value * 2) / 2;

/** Returns the stored `value` as one amount for each of `units`. */
export function toAmounts(value: number, units: readonly Unit[]): number[] {
  const [unit = 'cm'] = units;
  if (unit === 'cm') return [Math.round(value)];
  if (unit === 'kg' || unit === 'lb') return [Math.round((value / UNIT_SIZES[unit]) * 10) / 10];
  const inches = roundToHalf(value / UNIT_SIZES.in);
  return unit === 'in' ? [inches] : [Math.floor(inches / INCHES_PER_FOOT), inches % INCHES_PER_FOOT];
}

export const fromAmounts = (amounts: readonly number[], units: readonly Unit[]) =>
  sum(units.map((unit, index) => (amounts[index] ?? 0) * UNIT_SIZES[unit]));

/** Parses a non-negative number with a decimal point or comma. Returns null for any other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeDigits(text)
    .trim()
    .replace(/[,\u066b]/, '.')
    .replace(/\s*%$/, '');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalizedText) ? Number(normalizedText) : null;
}

/** Parses a whole number, in which separators group the thousands. Returns null for any other text. */
export function parseCount(text: string): number | null {
  const digits = normalizeDigits(text).replace(/[\s.,'\u066c]/g, '');
  return /^\d+$/.test(digits) ? Number(digits) : null;
}
