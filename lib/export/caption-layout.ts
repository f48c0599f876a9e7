// Runs in the media engine only: Hermes has no Intl.Segmenter.

export type FitsLine = (line: string) => boolean;

const RIGHT_TO_LEFT_PATTERN = /^\P{L}*[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}\p{sc=Thaana}\p{sc=Nko}]/u;
/** Scripts that are written without spaces between words. */
const UNSPACED_PATTERN =
  /[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]/u;
const HIRAGANA_PATTERN = /^\p{sc=Hiragana}/u;
const OPENING_PUNCTUATION_PATTERN = /[\p{Ps}\p{Pi}]$/u;
/** Closing punctuation, and the marks that French sets after a space. */
const LEADING_PUNCTUATION_PATTERN = /^[\p{Pe}\p{Pf}.,!?:;…。、，．！？：；・ー]/u;

/** The first letter decides, as in the Unicode bidirectional algorithm. */
export const getTextDirection = (text: string) => (RIGHT_TO_LEFT_PATTERN.test(text) ? 'rtl' : 'ltr');

const splitText = (text: string, granularity: 'word' | 'grapheme') =>
  Array.from(new Intl.Segmenter(undefined, { granularity }).segment(text), ({ segment }) => segment);

export const countGraphemes = (text: string) => splitText(text, 'grapheme').length;

function canBreakBetween(before: string, after: string): boolean {
  if (after === ' ' || LEADING_PUNCTUATION_PATTERN.test(after)) return false;
  if (OPENING_PUNCTUATION_PATTERN.test(before.trimEnd())) return false;
  // Japanese endings and particles stay with their word.
  if (HIRAGANA_PATTERN.test(after) && /\p{L}$/u.test(before)) return false;
  return before.endsWith(' ') || UNSPACED_PATTERN.test(before.slice(-1) + after.charAt(0));
}

/** Splits `paragraph` wherever a line may break. A word that is longer than a line is split between graphemes. */
function splitAtBreaks(paragraph: string, fitsLine: FitsLine): string[] {
  const words: string[] = [];
  for (const segment of splitText(paragraph, 'word')) {
    const previous = words.pop();
    if (previous === undefined) words.push(segment);
    else words.push(...(canBreakBetween(previous, segment) ? [previous, segment] : [previous + segment]));
  }
  return words.flatMap((word) => (fitsLine(word.trimEnd()) ? word : splitText(word, 'grapheme')));
}

function fillLines(words: string[], fitsLine: FitsLine): string[] {
  const lines: string[] = [];
  let line = '';
  for (const word of words) {
    if (line !== '' && !fitsLine((line + word).trim())) {
      lines.push(line.trim());
      line = '';
    }
    line += word;
  }
  return [...lines, line.trim()];
}

/** Wraps `paragraph` into the fewest lines, and makes them about equally long so that no word is left alone. */
function wrapParagraph(paragraph: string, fitsLine: FitsLine): string[] {
  if (fitsLine(paragraph)) return [paragraph];
  const words = splitAtBreaks(paragraph, fitsLine);
  let lines = fillLines(words, fitsLine);
  for (;;) {
    const maxLength = Math.max(...lines.map((line) => line.length));
    const shorterLines = fillLines(words, (line) => line.length < maxLength && fitsLine(line));
    if (shorterLines.length > lines.length || shorterLines.some((line) => line.length >= maxLength)) return lines;
    lines = shorterLines;
  }
}

/** Returns the lines of a caption. The line breaks in `text` stay, and more are added where a line does not fit. */
export function wrapCaption(text: string, fitsLine: FitsLine): string[] {
  return text
    .split(/\r?\n/)
    .map((paragraph) => paragraph.replace(/[ \t]+/g, ' ').trim())
    .filter((paragraph) => paragraph !== '')
    .flatMap((paragraph) => wrapParagraph(paragraph, fitsLine));
}
