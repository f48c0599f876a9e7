// For a script that it does not know, a model returns nothing or noise, without any confidence.
// These scores tell language from noise by the characters, the word shapes and the reported languages.
import { groupBy } from '@/lib/collections';

import type { RecognizedLine, WritingSystem } from './types';
import { countMatches, LATIN_LETTER_PATTERN, NON_LATIN_PROFILES, type NonLatinSystem } from './writing-systems';

const MIN_CHARACTER_COUNT = 8;
const MIN_FREQUENT_SHARE = 0.08;
const MIN_NON_LATIN_SHARE = 0.15;
const MIN_PLAUSIBLE_SHARE = { withLanguage: 0.7, withoutLanguage: 0.85 };
const MAX_WORD_LENGTH = 24;

const joinLines = (lines: RecognizedLine[]) => lines.map((line) => line.text).join('\n');
const getLanguage = (line: RecognizedLine) => line.recognizedLanguages[0]?.languageCode.split('-')[0] ?? 'und';

/** Matches an address, a link, a file name, or a number with a unit, none of which has the shape of a word. */
const NON_WORD_PATTERN = /@\w+|:\/\/|^www\.|\w_\w|^\W*(\d[\d.,:/x-]*[a-z]{0,3}|mp4|h\.?26\d)\W*$/i;
const WORD_SEPARATOR_PATTERN = /[-–—/'’.,:;!?¿¡()"“”«»]+/;

function isPlausibleWord(word: string): boolean {
  const letters = word.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  if (word.length > MAX_WORD_LENGTH || /[\d\W]/.test(letters.replace(LATIN_LETTER_PATTERN, ''))) return false;
  const isUpperCase = letters === letters.toUpperCase();
  const hasRegularCase = isUpperCase || letters.slice(1) === letters.slice(1).toLowerCase();
  const hasVowel = /[aeiouyæøœı]/i.test(letters) || letters.length <= (isUpperCase ? 3 : 2);
  return hasRegularCase && hasVowel && !/[bcdfgjklmnpqrtvwx]{5}|(.)\1\1/i.test(letters);
}

/** A real page has one language on most lines, whereas noise gets none or several. */
function hasDominantLanguage(lines: RecognizedLine[]): boolean {
  return [...groupBy(lines, getLanguage)].some(
    ([language, group]) => language !== 'und' && group.length * 2 > lines.length,
  );
}

function scoreLatin(lines: RecognizedLine[]): number {
  const words = joinLines(lines)
    .split(/\s+/)
    .filter((token) => !NON_WORD_PATTERN.test(token))
    .flatMap((token) => token.split(WORD_SEPARATOR_PATTERN))
    .filter((word) => countMatches(word, LATIN_LETTER_PATTERN) > 0);
  const plausibleLength = words.filter(isPlausibleWord).join('').length;
  const minShare = MIN_PLAUSIBLE_SHARE[hasDominantLanguage(lines) ? 'withLanguage' : 'withoutLanguage'];
  const isLanguage = plausibleLength >= MIN_CHARACTER_COUNT && plausibleLength >= minShare * words.join('').length;
  return isLanguage ? plausibleLength : 0;
}

function scoreNonLatin(lines: RecognizedLine[], writingSystem: NonLatinSystem): number {
  const { characterPattern, frequentPattern, languageCodes } = NON_LATIN_PROFILES[writingSystem];
  const text = joinLines(lines);
  const characterCount = countMatches(text, characterPattern);
  const frequentCount = countMatches(text, frequentPattern);
  const isLanguage =
    characterCount >= MIN_CHARACTER_COUNT &&
    characterCount >= MIN_NON_LATIN_SHARE * countMatches(text, LATIN_LETTER_PATTERN) &&
    frequentCount >= MIN_FREQUENT_SHARE * characterCount;
  if (!isLanguage) return 0;
  const linesInLanguage = lines.filter((line) => languageCodes.includes(getLanguage(line)));
  return characterCount + frequentCount + countMatches(joinLines(linesInLanguage), characterPattern);
}

/** Returns 0 if `lines` are noise, and otherwise a score that grows with the amount of text in `writingSystem`. */
export function scoreRecognition(lines: RecognizedLine[], writingSystem: WritingSystem): number {
  return writingSystem === 'latin' ? scoreLatin(lines) : scoreNonLatin(lines, writingSystem);
}
