import getEditDistance from 'damerau-levenshtein';

import type { Language } from '@/locales/languages';

const EXACT_SCORE = 3;
const APPROXIMATE_SCORE = 2;
/** Shorter words are too often one edit away from an unrelated word. */
const MIN_APPROXIMATE_LENGTH = 5;
const TWO_EDIT_LENGTH = 9;
/** Scripts that put no space between words, or that attach particles to them. */
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

/** Latin accents, Hebrew and Arabic vowel marks, and the Arabic elongation stroke. */
const OPTIONAL_MARK_PATTERN = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u0640\u064b-\u065f]/g;
const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 0x60;
/** Latin letters form a word of their own, as in "CM撮影". */
const WORD_PATTERN = /[\p{sc=Latin}\p{N}]+|(?:(?!\p{sc=Latin})[\p{L}\p{M}])+/gu;
/** The articles, conjunctions and prepositions that Arabic and Hebrew join to the next word. */
const PROCLITIC_PATTERN = /^(?:[وف]?(?:[بك]?ال|لل|[بل])?|ו?[בהכלמ]?)$/;
const SEMITIC_SCRIPT_PATTERN = /[\p{sc=Arabic}\p{sc=Hebrew}]/u;
const COMPOUNDING_LANGUAGES: Language[] = ['de', 'nl', 'sv', 'da', 'nb', 'fi'];
const MIN_STEM_LENGTH = 4;
/** Arabic and Hebrew leave short vowels out, so their stems are shorter. */
const MIN_SEMITIC_STEM_LENGTH = 3;
const MAX_ENDING_LENGTH = 2;

/** Returns the words of `text`, with the spelling variants that people mix freely folded into one. */
function splitWords(text: string): string[] {
  const foldedText = text
    .normalize('NFKD')
    .replace(OPTIONAL_MARK_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ة', 'ه')
    .replace(KATAKANA_PATTERN, (character) => String.fromCharCode(character.charCodeAt(0) - KATAKANA_OFFSET));
  return foldedText.match(WORD_PATTERN) ?? [];
}

/** Returns whether `word` is `keyword` with a proclitic or a short ending, as in "الكلب" and "Hunde". */
function isInflection(word: string, keyword: string): boolean {
  const index = word.indexOf(keyword);
  const minLength = SEMITIC_SCRIPT_PATTERN.test(keyword) ? MIN_SEMITIC_STEM_LENGTH : MIN_STEM_LENGTH;
  if (index < 0 || keyword.length < minLength) return false;
  return PROCLITIC_PATTERN.test(word.slice(0, index)) && word.length - index - keyword.length <= MAX_ENDING_LENGTH;
}

/** Returns whether `keyword` is the first or last part of `word`, as in "Hundefotos" and "Familienhund". */
function isCompoundPart(word: string, keyword: string): boolean {
  const hasTwoStems = keyword.length >= MIN_STEM_LENGTH && word.length - keyword.length >= MIN_STEM_LENGTH;
  return hasTwoStems && (word.startsWith(keyword) || word.endsWith(keyword));
}

function isApproximateMatch(word: string, keyword: string): boolean {
  if (word === `${keyword}s` || isInflection(word, keyword)) return true;
  if (keyword.length < MIN_APPROXIMATE_LENGTH) return false;
  const maxEditCount = keyword.length >= TWO_EDIT_LENGTH ? 2 : 1;
  if (word.startsWith(keyword)) return true;
  return (
    word[0] === keyword[0] &&
    Math.abs(word.length - keyword.length) <= maxEditCount &&
    getEditDistance(word, keyword).steps <= maxEditCount
  );
}

/** Returns a function that scores how well `typedText` matches a comma-separated keyword list. 0 is no match. */
export function createKeywordScorer(typedText: string, language: Language): (keywordList: string) => number {
  const words = splitWords(typedText);
  const phrase = ` ${words.join(' ')} `;

  const matchesCompounds = COMPOUNDING_LANGUAGES.includes(language);

  function scoreKeyword(keyword: string): number {
    if (phrase.includes(UNSPACED_SCRIPT_PATTERN.test(keyword) ? keyword : ` ${keyword} `)) return EXACT_SCORE;
    const joinedKeyword = keyword.replaceAll(' ', '');
    const isMatch = (word: string) =>
      isApproximateMatch(word, joinedKeyword) || (matchesCompounds && isCompoundPart(word, joinedKeyword));
    return words.some(isMatch) ? APPROXIMATE_SCORE : 0;
  }

  return (keywordList) => {
    const keywords = new Set(keywordList.split(',').map((keyword) => splitWords(keyword).join(' ')));
    return [...keywords].filter(Boolean).reduce((score, keyword) => score + scoreKeyword(keyword), 0);
  };
}
