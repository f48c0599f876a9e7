import type { SubtitleCue } from '@/lib/draft/draft';
import { getLanguageCode } from '@/locales/languages';
import { SECOND_MS } from '@/shared/units';

export const MAX_LINE_COUNT = 2;
export const MIN_CUE_DURATION_MS = 834;
export const MAX_CUE_DURATION_MS = 7000;

export interface ReadingLimits {
  charactersPerLine: number;
  charactersPerSecond: number;
}

const DEFAULT_READING_LIMITS: ReadingLimits = { charactersPerLine: 42, charactersPerSecond: 17 };
const READING_LIMITS: Record<string, ReadingLimits> = {
  ja: { charactersPerLine: 13, charactersPerSecond: 4 },
  ko: { charactersPerLine: 16, charactersPerSecond: 12 },
  zh: { charactersPerLine: 16, charactersPerSecond: 9 },
};

export const getReadingLimits = (lang: string) => READING_LIMITS[getLanguageCode(lang)] ?? DEFAULT_READING_LIMITS;

/** Counts code points other than combining marks and line breaks. Hermes has no Intl.Segmenter. */
export const countCharacters = (text: string) => [...text.replace(/[\p{M}\n]/gu, '')].length;

/** Returns the shortest time for which `text` must be on screen. */
export function getReadingTimeMs({ text, lang }: Pick<SubtitleCue, 'text' | 'lang'>): number {
  const readingTimeMs = (countCharacters(text) * SECOND_MS) / getReadingLimits(lang).charactersPerSecond;
  return Math.max(MIN_CUE_DURATION_MS, Math.ceil(readingTimeMs));
}

export type CueWarning = 'tooFast' | 'tooMuchText' | 'tooLong';

export function getCueWarning(cue: SubtitleCue): CueWarning | null {
  const durationMs = cue.endMs - cue.startMs;
  if (durationMs < getReadingTimeMs(cue)) return 'tooFast';
  const { charactersPerLine } = getReadingLimits(cue.lang);
  const lineCount = cue.text
    .split('\n')
    .reduce((count, line) => count + Math.ceil(countCharacters(line) / charactersPerLine), 0);
  if (lineCount > MAX_LINE_COUNT) return 'tooMuchText';
  return durationMs > MAX_CUE_DURATION_MS ? 'tooLong' : null;
}
