import type { AgeSignal } from '@/shared/hosting';

export const ADULT_AGE = 18;

/** Returns the signal for the age range that a store reports. A null bound is one that the store did not share. */
export function classifyAgeRange(range: { lowerBound: number | null; upperBound: number | null }): AgeSignal {
  if (range.upperBound !== null && range.upperBound < ADULT_AGE) return 'minor';
  return range.lowerBound !== null && range.lowerBound >= ADULT_AGE ? 'adult' : 'unknown';
}
