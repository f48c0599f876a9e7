import getEditDistance from 'damerau-levenshtein';

const EXACT_SCORE = 3;
const APPROXIMATE_SCORE = 2;
/** Shorter words are too often one edit away from an unrelated word. */
const MIN_APPROXIMATE_LENGTH = 5;
const TWO_EDIT_LENGTH = 9;
/** Scripts that put no space between words, or that attach particles to them. */
const UNSPACED_SCRIPT_PATTERN = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}]/u;

function splitWords(text: string): string[] {
  const unaccentedText = text.normalize('NFKD').replace(/[\u0300-\u036f]/g, '');
  return (
    unaccentedText
      .normalize('NFC')
      .toLowerCase()
      .match(/[\p{L}\p{M}\p{N}]+/gu) ?? []
  );
}

function isApproximateMatch(word: string, keyword: string): boolean {
  if (word === `${keyword}s`) return true;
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
export function createKeywordScorer(typedText: string): (keywordList: string) => number {
  const words = splitWords(typedText);
  const phrase = ` ${words.join(' ')} `;

  function scoreKeyword(keyword: string): number {
    if (phrase.includes(UNSPACED_SCRIPT_PATTERN.test(keyword) ? keyword : ` ${keyword} `)) return EXACT_SCORE;
    const joinedKeyword = keyword.replaceAll(' ', '');
    return words.some((word) => isApproximateMatch(word, joinedKeyword)) ? APPROXIMATE_SCORE : 0;
  }

  return (keywordList) => {
    const keywords = new Set(keywordList.split(',').map((keyword) => splitWords(keyword).join(' ')));
    return [...keywords].filter(Boolean).reduce((score, keyword) => score + scoreKeyword(keyword), 0);
  };
}
