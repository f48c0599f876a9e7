import {
  ACTION_OPENERS,
  ARTICLES,
  CONVERSATIONAL_WORDS,
  HEADER_LABELS,
  INSTRUCTION_STEMS,
  PERSONAL_CHARACTERS,
  PERSONAL_WORDS,
} from './vocabulary';

const SENTENCE_END = /(?:[.!?…。！？।؟~～—–]|--)["'”’»«“」』)）\]]*$/;
/** Han, kana and full-width forms, which are written without spaces. */
export const UNSPACED_CHARACTER = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]/;
export const CJK_CHARACTER = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;
const WORD_SEPARATOR = /[\s.,;:!?¿¡"“”«»()[\]/&#，。：、（）【】।،؟—–]+/;

const ARTICLE = /\bthe |^an? /i;
/** Contractions, the past tense, auxiliaries and demonstratives, which English stage action avoids. */
const CONVERSATIONAL_WORD =
  /['’]|ed\b|^(?:and|but|or|so|not?|just|for|like)\b|\b(?:is|are|was|were|had|did|got|will|would|can|that|this)\b/i;

const HEADER_LABEL_SET = new Set(HEADER_LABELS);
const PERSONAL_WORD_SET = new Set(PERSONAL_WORDS);
const CONVERSATIONAL_WORD_SET = new Set(CONVERSATIONAL_WORDS);
const CJK_HEADER_LABELS = HEADER_LABELS.filter((label) => label.length > 1 && CJK_CHARACTER.test(label));
/** Labels of up to this length ("to", "de", "من") are also particles inside names. */
const MAX_PARTICLE_LENGTH = 3;

export const endsSentence = (text: string) => SENTENCE_END.test(text.slice(-6));
export const isUpperCase = (text: string) => text === text.toUpperCase() && text !== text.toLowerCase();
export const startsLowerCase = (text: string) => text.charAt(0) !== text.charAt(0).toUpperCase();

export const splitWords = (text: string) => text.toLowerCase().replace(/’/g, "'").split(WORD_SEPARATOR).filter(Boolean);

export const isHeaderLabel = (name: string) => HEADER_LABEL_SET.has(name.toLowerCase());

/** True for a compound such as "Shoot dates" or "応募締切". */
export function containsHeaderLabel(name: string): boolean {
  if (CJK_CHARACTER.test(name)) return CJK_HEADER_LABELS.some((label) => name.includes(label));
  return splitWords(name).some((word) => word.length >= MAX_PARTICLE_LENGTH && HEADER_LABEL_SET.has(word));
}

export function isInstruction(text: string): boolean {
  const lowerCaseText = text.toLowerCase();
  return (
    /\S@\S|https?:|\d ?(?:[mg][bo]\b|[мг]б)/.test(lowerCaseText) ||
    INSTRUCTION_STEMS.some((stem) => lowerCaseText.includes(stem))
  );
}

/** True when `text` asks, exclaims or uses the first or second person. */
export function resemblesSpeech(text: string): boolean {
  if (/[?!？！؟]/.test(text) || PERSONAL_CHARACTERS.test(text)) return true;
  return splitWords(text).some((word) => PERSONAL_WORD_SET.has(word));
}

export const hasConversationalWord = (text: string) =>
  splitWords(text).some((word) => CONVERSATIONAL_WORD_SET.has(word));

/** True when `text` narrates in the third person. `speakerWords` holds each word of each speaker's name. */
export function resemblesAction(text: string, speakerWords: ReadonlySet<string>): boolean {
  if (resemblesSpeech(text)) return false;
  if (isUpperCase(text)) return true;
  const words = splitWords(text.slice(0, 40));
  const [firstWord = ''] = words;
  if (CJK_CHARACTER.test(firstWord)) return [1, 2, 3, 4].some((length) => speakerWords.has(firstWord.slice(0, length)));
  if (speakerWords.has(firstWord.replace(/'s$/, '')) || speakerWords.has(words[1] ?? '')) return true;
  // English action is in the present tense, which tells "She leaves." from "She left."
  if (/^(?:he|she) /i.test(text)) return /^\S+ (?:\w+ly )?(?!was\b|has\b|is\b)\w+s\b/i.test(text);
  if (endsSentence(text) && ARTICLE.test(text) && !CONVERSATIONAL_WORD.test(text)) return true;
  if (endsSentence(text) && ARTICLES.includes(firstWord) && !hasConversationalWord(text)) return true;
  return ACTION_OPENERS.includes(firstWord) || ACTION_OPENERS.includes(words.slice(0, 2).join(' '));
}
