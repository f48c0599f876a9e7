import type { HideMode } from './settings';

/** A letter with its combining marks, so that a Devanagari or accented initial stays whole. */
const LETTER = /[\p{L}\p{N}]\p{M}*/gu;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}'’]*/gu;

function maskAfterInitial(word: string): string {
  const [initial = '', ...rest] = word.match(LETTER) ?? [];
  return initial + '·'.repeat(rest.length);
}

/** Hides the letters of `text` and keeps its punctuation. Chinese and Japanese keep the first character of a phrase. */
export function maskText(text: string, hideMode: HideMode): string {
  if (hideMode === 'hidden') return text.replace(LETTER, '•');
  return hideMode === 'initials' ? text.replace(WORD, maskAfterInitial) : text;
}
