import type { TextRange } from './types';

export type DateParts =
  | { kind: 'named'; year: number | null; month: number; day: number }
  | { kind: 'numeric'; year: number | null; first: number; second: number; isDotted: boolean }
  | { kind: 'dayOfMonth'; day: number }
  | { kind: 'endOfMonth'; month: number | null }
  | { kind: 'weekdayOfMonth'; month: number; isLast: boolean }
  | { kind: 'relative'; dayCount: number }
  | { kind: 'hoursAhead'; hourCount: number }
  /** Counts back from another date of the brief. */
  | { kind: 'before'; dayCount: number }
  | { kind: 'weekday'; week: 'upcoming' | 'following' | 'ambiguous' };

export interface DateMention extends TextRange {
  parts: DateParts;
  /** 0 is Monday. */
  weekday: number | null;
  /** True for "a week on Friday". */
  isWeekLater?: boolean;
  /** True for the last day of a period. */
  isRange?: boolean;
  /** The second half of a period whose first date is written out too. */
  rangeEnd?: { connector: TextRange; date: TextRange };
}

export function createMention({ start, end }: TextRange, parts: DateParts): DateMention {
  return { start, end, parts, weekday: null };
}

export function captureEach(sources: string[]): string {
  return `(?:${sources.map((source) => `(${source})`).join('|')})`;
}
