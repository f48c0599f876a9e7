import { countCharacters, getReadingLimits, MAX_LINE_COUNT } from './cue-limits';

const UNSPACED_CHARACTERS = '\\u0e00-\\u0e7f\\u3040-\\u30ff\\u3400-\\u9fff';
/** One character of a script without spaces with its marks and punctuation, or one word. Both keep trailing spaces. */
const TOKEN_PATTERN = new RegExp(
  `[「『（เแโใไ]*[${UNSPACED_CHARACTERS}][\\p{M}ーะาำ、。，！？」』）…]*\\s*|[^\\s${UNSPACED_CHARACTERS}]+\\s*`,
  'gu',
);
const UNSPACED_END_PATTERN = /[\u3000-\u30ff\u3400-\u9fff\uff00-\uffef]$/;
const SENTENCE_END_PATTERN = /[.!?…。！？؟।]["'”’»」』]*\s*$/;
const CLAUSE_END_PATTERN = /[,;:—、，،]\s*$/;

/** How far from the target, as a fraction of the text, a break moves to reach each kind of boundary. */
function getBreakBonus(token: string): number {
  if (SENTENCE_END_PATTERN.test(token)) return 0.3;
  if (CLAUSE_END_PATTERN.test(token)) return 0.15;
  return /\s$/.test(token) ? 0.1 : 0;
}

const splitTokens = (text: string): string[] => text.match(TOKEN_PATTERN) ?? [];

/** Splits `text` at the best boundary near `fraction` of its length. Returns null for a single word. */
export function splitTextAt(text: string, fraction: number): [string, string] | null {
  const tokens = splitTokens(text);
  let best: { index: number; cost: number } | null = null;
  let offset = 0;
  for (const [index, token] of tokens.slice(0, -1).entries()) {
    offset += token.length;
    const cost = Math.abs(offset / text.length - fraction) - getBreakBonus(token);
    if (!best || cost < best.cost) best = { index: index + 1, cost };
  }
  return best && [tokens.slice(0, best.index).join('').trim(), tokens.slice(best.index).join('').trim()];
}

function countWrappedLines(text: string, charactersPerLine: number): number {
  let lineCount = 1;
  let line = '';
  for (const token of splitTokens(text)) {
    if (line !== '' && countCharacters((line + token).trim()) > charactersPerLine) {
      lineCount++;
      line = '';
    }
    line += token;
  }
  return lineCount;
}

/** Splits `text` into parts that each fit in one cue of `lang`. */
export function splitIntoCueTexts(text: string, lang: string): string[] {
  const singleLine = text.replace(/\s+/g, ' ').trim();
  if (singleLine === '') return [];
  if (countWrappedLines(singleLine, getReadingLimits(lang).charactersPerLine) <= MAX_LINE_COUNT) return [singleLine];
  return splitTextAt(singleLine, 0.5)?.flatMap((part) => splitIntoCueTexts(part, lang)) ?? [singleLine];
}

export const joinTexts = (first: string, second: string) =>
  `${first}${UNSPACED_END_PATTERN.test(first) ? '' : ' '}${second}`;
