import type { TextRange } from './types';

export type DateParts =
  | { kind: 'named'; year: number | null; month: number; day: number }
  | { kind: 'numeric'; year: number | null; first: number; second: number; isDotted: boolean }
  | { kind: 'dayOfMonth'; day: number }
  | { kind: 'endOfMonth'; month: number | null }
  | { kind: 'relative'; dayCount: number }
  | { kind: 'weekday'; week: 'upcoming' | 'following' | 'ambiguous' };

export interface DateMention extends TextRange {
  parts: DateParts;
  /** 0 is Monday. */
  weekday: number | null;
}

export function createMention({ start, end }: TextRange, parts: DateParts): DateMention {
  return { start, end, parts, weekday: null };
}

export function captureEach(sources: string[]): string {
  return `(?:${sources.map((source) => `(${source})`).join('|')})`;
}
