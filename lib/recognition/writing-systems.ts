import type { WritingSystem } from './types';

export type NonLatinSystem = Exclude<WritingSystem, 'latin'>;

interface WritingSystemProfile {
  characterPattern: RegExp;
  languageCodes: string[];
  /** Matches sequences that are frequent in real text and rare in a model's output for another script. */
  frequentPattern: RegExp;
  /** The fewest matches of `frequentPattern` per character that real text has. */
  minFrequentShare: number;
}

export const NON_LATIN_PROFILES: Record<NonLatinSystem, WritingSystemProfile> = {
  chinese: {
    characterPattern: /[\u4e00-\u9fff]/g,
    languageCodes: ['zh'],
    frequentPattern:
      /[的是不了在有我你他她这這个個们們来來到时時为為和要就会會可以说說请請年月日前后後分角色演员員试試镜鏡视視频頻截止发發吗嗎么麼没沒一人大上下中片影拍至名点點将將与與及内內]/g,
    minFrequentShare: 0.1,
  },
  japanese: {
    characterPattern: /[\u3041-\u30ff\u4e00-\u9fff]/g,
    languageCodes: ['ja'],
    // A form has few kana, so the words of its labels count too.
    frequentPattern:
      /[のはをにがでとたてますださいなかるれ]|[\u30a1-\u30ff]{2}|動画|締切|撮影|応募|募集|審査|納品|予定/g,
    minFrequentShare: 0.08,
  },
  korean: {
    characterPattern: /[\uac00-\ud7a3]/g,
    languageCodes: ['ko'],
    frequentPattern: /[이다는에을를의가은하고지한로서기일사요니어해주세상영]/g,
    minFrequentShare: 0.08,
  },
  devanagari: {
    characterPattern: /[\u0900-\u0963]/g,
    languageCodes: ['hi', 'mr', 'ne', 'sa'],
    // Whole words of Hindi, Marathi and Nepali, since noise is full of their frequent syllables.
    frequentPattern:
      /(?:^|\s)(?:है|हैं|हूँ|था|थी|के|की|का|में|से|को|और|ने|पर|तक|लिए|नहीं|क्या|क्यों|मैं|मुझे|तुम|आप|यह|वह|हो|भी|तो|करें|कृपया|भूमिका|तिथि|मिनट|आहे|आणि|साठी|नाही|करा|छ|छन्|लागि)(?![\u0900-\u0963])/g,
    minFrequentShare: 0.015,
  },
};

export const LATIN_LETTER_PATTERN = /[A-Za-z\u00c0-\u00d6\u00d8-\u00f6\u00f8-\u024f\u1e00-\u1eff]/g;
const KANA_PATTERN = /[\u3041-\u30ff]/;
const DETECTION_SAMPLE_LENGTH = 5000;

export const countMatches = (text: string, pattern: RegExp) => text.match(pattern)?.length ?? 0;

/** Returns the writing system of most letters at the start of `text`. */
export function detectWritingSystem(text: string): WritingSystem | 'other' {
  const sample = text.slice(0, DETECTION_SAMPLE_LENGTH);
  const letterCount = countMatches(sample, /[\p{L}\p{M}]/gu);
  const isMajority = (pattern: RegExp) => countMatches(sample, pattern) * 2 > letterCount;
  if (isMajority(LATIN_LETTER_PATTERN)) return 'latin';
  if (isMajority(NON_LATIN_PROFILES.korean.characterPattern)) return 'korean';
  if (isMajority(NON_LATIN_PROFILES.devanagari.characterPattern)) return 'devanagari';
  if (!isMajority(NON_LATIN_PROFILES.japanese.characterPattern)) return 'other';
  return KANA_PATTERN.test(sample) ? 'japanese' : 'chinese';
}
