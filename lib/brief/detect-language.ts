import { foldPattern } from './fold-text';
import { BRIEF_LANGUAGES, type BriefLanguage } from './types';
import { VOCABULARIES } from './vocabulary';

const SAMPLE_LENGTH = 4000;
/** Briefs in these scripts mix in English, so a small share of the characters decides. */
const MIN_SCRIPT_FRACTION = 0.06;
const MIN_COMMON_WORD_FRACTION = 0.04;

/** Japanese precedes Chinese because it uses Chinese characters too. */
const SCRIPTS: [BriefLanguage, RegExp][] = [
  ['ko', /[\uac00-\ud7af]/g],
  ['ja', /[\u3041-\u30fa]/g],
  ['zh', /[\u4e00-\u9fff]/g],
  ['hi', /[\u0904-\u0939]/g],
  ['ru', /[а-я]/g],
  ['ar', /[\u0621-\u064a]/g],
];

/** Returns the language of `foldedText`, or null if no vocabulary fits it. */
export function detectLanguage(foldedText: string): BriefLanguage | null {
  const sample = foldedText.slice(0, SAMPLE_LENGTH);
  const nonLatinText = sample.replace(/[^\u0400-\ud7af]+/g, '');
  const script = SCRIPTS.find(
    ([, pattern]) => (nonLatinText.match(pattern)?.length ?? 0) > sample.length * MIN_SCRIPT_FRACTION,
  );
  if (script) return script[0];

  // After a digit, "am" is no German word.
  const words = sample.replace(/\d ?am\b/g, '').match(/[a-z]+/g) ?? [];
  const wordCounts = new Map<string, number>();
  for (const word of words) wordCounts.set(word, (wordCounts.get(word) ?? 0) + 1);
  let bestLanguage: BriefLanguage | null = null;
  let bestCount = words.length * MIN_COMMON_WORD_FRACTION;
  for (const language of BRIEF_LANGUAGES) {
    const commonWords = new Set(foldPattern(VOCABULARIES[language].terms.commonWords ?? '').split('|'));
    const count = [...commonWords].reduce((sum, word) => sum + (wordCounts.get(word) ?? 0), 0);
    if (count > bestCount) [bestLanguage, bestCount] = [language, count];
  }
  return bestLanguage;
}
