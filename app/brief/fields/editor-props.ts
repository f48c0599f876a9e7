import type { ReviewValues } from '@/lib/review/review-values';

export interface EditorProps {
  values: ReviewValues;
  onSave(changes: Partial<ReviewValues>): void;
  /** Reports unsaved input, which keeps a stray swipe from closing the sheet. */
  onInput(): void;
}
