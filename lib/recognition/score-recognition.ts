// For a script that it does not know, a model returns nothing or noise, without any confidence.
// These scores tell language from noise by the characters, the word shapes and the reported languages.
import { groupBy } from '@/lib/collections';

import { hasFrequentWords } from './frequent-words';
import type { RecognizedLine, WritingSystem } from './types';
import { countMatches, LATIN_LETTER_PATTERN, NON_LATIN_PROFILES, type NonLatinSystem } from './writing-systems';

const MIN_CHARACTER_COUNT = 8;
const MIN_FREQUENT_COUNT = 2;
const MIN_NON_LATIN_SHARE = 0.15;
/** Latin text that shows no sign of a language has only the shape of its words to tell it from noise. */
const LATIN_THRESHOLDS = {
  withLanguage: { minPlausibleShare: 0.75, minMeanWordLength: 2.8 },
  withoutLanguage: { minPlausibleShare: 0.93, minMeanWordLength: 3.5 },
};
const MAX_WORD_LENGTH = 24;
const MIN_SENTENCE_WORD_COUNT = 4;
const MIN_LIST_WORD_COUNT = 6;
const MIN_LIST_WORDS_PER_LINE = 2;
const MAX_STRAY_SYMBOL_SHARE = 0.03;
const MIN_PHRASE_LENGTH = 4;
const MIN_PHRASE_SHARE = 0.6;

const joinLines = (lines: RecognizedLine[]) => lines.map((line) => line.text).join('\n');
const getLanguage = (line: RecognizedLine) => line.recognizedLanguages[0]?.languageCode.split('-')[0] ?? 'und';

/** Matches an address, a link, a file name, or a number with a unit, none of which has the shape of a word. */
const NON_WORD_PATTERN = /^@\w+|@[\w-]+\.\w|:\/\/|^www\.|\w_\w|^\W*(\d[\d.,:/x-]*[a-z]{0,3}|mp4|h\.?26\d)\W*$/i;
const WORD_SEPARATOR_PATTERN = /[-–—/'’.,:;!?¿¡()"“”„«»*#|•·…&+[\]<>]+/;

const BRACKETED_PATTERN = /\([^()[\]]*\)|\[[^()[\]]*\]|<[^<>\n]*>/g;
/** Matches a list marker such as "1)", an email's quotation marks and the @ of an address or a handle. */
const MARKUP_PATTERN = /^[>\s]+|^\w{1,2}\)|@[\w-]+\.\w|(^|\s)@\w/gm;

/** A model reads the curves and stems of unknown letters as brackets that never pair up. */
const countStraySymbols = (text: string) =>
  countMatches(text.replace(BRACKETED_PATTERN, '').replace(MARKUP_PATTERN, ''), /[()[\]{}<>\\@]/g);

/** One stray symbol is tolerated in any text, since a short one may have a single misread bracket. */
const hasFewStraySymbols = (text: string, characterCount: number) =>
  countStraySymbols(text) <= Math.max(1, MAX_STRAY_SYMBOL_SHARE * characterCount);

/** Counts the characters that stand in phrases. In noise they stand alone or in pairs, between Latin letters. */
function countPhraseCharacters(text: string, characterPattern: RegExp): number {
  return text
    .split(/[A-Za-z]+|\d{5,}|\n/)
    .map((phrase) => countMatches(phrase, characterPattern))
    .reduce((total, length) => total + (length >= MIN_PHRASE_LENGTH ? length : 0), 0);
}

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

function splitLatinWords(text: string): string[] {
  return text
    .split(/\s+/)
    .filter((token) => !NON_WORD_PATTERN.test(token))
    .flatMap((token) => token.split(WORD_SEPARATOR_PATTERN))
    .filter((word) => countMatches(word, LATIN_LETTER_PATTERN) > 0);
}

/** A model that skips an unknown script leaves the page's names and loanwords, about one to a line. */
function hasRunningText(lines: RecognizedLine[]): boolean {
  const wordCounts = lines.map((line) => splitLatinWords(line.text).filter(isPlausibleWord).length);
  const totalCount = wordCounts.reduce((total, count) => total + count, 0);
  const isList = totalCount >= MIN_LIST_WORD_COUNT && totalCount >= MIN_LIST_WORDS_PER_LINE * lines.length;
  return isList || wordCounts.some((count) => count >= MIN_SENTENCE_WORD_COUNT);
}

function scoreLatin(lines: RecognizedLine[]): number {
  const text = joinLines(lines);
  const words = splitLatinWords(text);
  const plausibleLength = words.filter(isPlausibleWord).join('').length;
  const hasLanguage = hasDominantLanguage(lines) || hasFrequentWords(words);
  const { minPlausibleShare, minMeanWordLength } = LATIN_THRESHOLDS[hasLanguage ? 'withLanguage' : 'withoutLanguage'];
  const isLanguage =
    (hasFrequentWords(words) || hasRunningText(lines)) &&
    plausibleLength >= MIN_CHARACTER_COUNT &&
    plausibleLength >= minPlausibleShare * words.join('').length &&
    plausibleLength >= minMeanWordLength * words.length &&
    hasFewStraySymbols(text, plausibleLength);
  return isLanguage ? plausibleLength : 0;
}

function scoreNonLatin(lines: RecognizedLine[], writingSystem: NonLatinSystem): number {
  const { characterPattern, frequentPattern, minFrequentShare, languageCodes } = NON_LATIN_PROFILES[writingSystem];
  const text = joinLines(lines);
  const characterCount = countMatches(text, characterPattern);
  const frequentCount = countMatches(text, frequentPattern);
  const isLanguage =
    characterCount >= MIN_CHARACTER_COUNT &&
    characterCount >= MIN_NON_LATIN_SHARE * countMatches(text, LATIN_LETTER_PATTERN) &&
    frequentCount >= Math.max(MIN_FREQUENT_COUNT, minFrequentShare * characterCount) &&
    countPhraseCharacters(text, characterPattern) >= MIN_PHRASE_SHARE * characterCount &&
    hasFewStraySymbols(text, characterCount);
  if (!isLanguage) return 0;
  const linesInLanguage = lines.filter((line) => languageCodes.includes(getLanguage(line)));
  // Counting Devanagari's vowel signs would let its noise outscore a page of denser characters.
  const countLetters = (value: string) => countMatches(value.replace(/\p{M}/gu, ''), characterPattern);
  return countLetters(text) + frequentCount + countLetters(joinLines(linesInLanguage));
}

/** Returns 0 if `lines` are noise, and otherwise a score that grows with the amount of text in `writingSystem`. */
export function scoreRecognition(lines: RecognizedLine[], writingSystem: WritingSystem): number {
  return writingSystem === 'latin' ? scoreLatin(lines) : scoreNonLatin(lines, writingSystem);
}
