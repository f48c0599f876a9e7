import type { ChecklistTopic, Deadline, TakeKind } from '@/lib/requirements/requirements';
import type { ParsedLine } from '@/lib/script/types';
import type { Framing } from '@/shared/framing';
import type { Ratio } from '@/shared/ratio';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** A proposed value with the range of the text that states it. */
export interface Suggestion<Value> {
  value: Value;
  range: TextRange;
}

export interface DeadlineSuggestion extends Suggestion<Deadline> {
  /** The other reading (yyyy-MM-dd) of 04/06 or "next Friday", or a second date that is as likely the deadline. */
  alternativeDate: string | null;
  /** The time zone as the brief writes it, such as "PT" or "heure de Paris". */
  timeZoneName: string | null;
}

export interface ChecklistSuggestion extends Suggestion<ChecklistTopic> {
  /** For `slate`: what to state, as the brief writes it, such as "name, height, city". */
  detail: string | null;
  /** For `slate`: true where the brief puts it before the scene. */
  isFirst?: boolean;
}

export interface RequiredFileValue {
  kind: TakeKind;
  /** The brief's own name for the file, such as "Scene 2". */
  label: string | null;
}

export const BRIEF_LANGUAGES = ['en', 'es', 'fr', 'de', 'it', 'pt', 'zh', 'ja', 'ko', 'hi', 'ru', 'ar'] as const;
export type BriefLanguage = (typeof BRIEF_LANGUAGES)[number];

export interface ParseBriefOptions {
  /** The device's BCP 47 locale. It decides the day and month order where the brief gives no evidence. */
  locale: string;
  /** The day of import, yyyy-MM-dd. */
  referenceDate: string;
}

/** Every range indexes the text passed to `parseBrief`. A field is null or empty where the brief says nothing. */
export interface ParsedBrief {
  /** Null for a language without a vocabulary. */
  language: BriefLanguage | null;
  title: Suggestion<string> | null;
  role: Suggestion<string> | null;
  deadline: DeadlineSuggestion | null;
  framing: Suggestion<Framing> | null;
  maxFileMB: Suggestion<number> | null;
  ratios: Suggestion<Ratio>[];
  maxDurationSec: Suggestion<number> | null;
  minDurationSec: Suggestion<number> | null;
  subtitlesRequired: Suggestion<true> | null;
  fileNameRule: Suggestion<string> | null;
  submitTo: Suggestion<string> | null;
  /** Empty unless the brief asks for separate files. */
  requiredFiles: Suggestion<RequiredFileValue>[];
  checklistTopics: ChecklistSuggestion[];
  script: ParsedLine[];
}
