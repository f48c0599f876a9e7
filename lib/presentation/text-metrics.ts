import { sum } from '@/lib/math';

export interface TextStyle {
  sizePt: number;
  lineHeightPt: number;
  isSerif?: boolean;
  isBold?: boolean;
  isItalic?: boolean;
  /** Capitals with open letter spacing. */
  isCaps?: boolean;
  color?: 'ink' | 'accent' | 'paper';
  /** `natural` follows the direction of the text, and `start` and `end` that of the page. */
  align?: 'start' | 'end' | 'center' | 'natural';
}

export const CAPS_SPACING_EM = 0.07;
const BOLD_WIDTH_FACTOR = 1.08;
/** Upper estimates of advance widths in the phones' system fonts. The first match applies. */
const WIDTHS_EM: [RegExp, number][] = [
  [/[ijlI.,:;'’|! ]/, 0.3],
  [/[frt()/-]/, 0.42],
  [/[mwMW@%—…жмфшщыюЖМФШЩЫЮ]/, 0.98],
  [/[a-z0-9ß-ÿ]/, 0.59],
  [/[A-ZÀ-ÞΑ-ΩА-Я]/, 0.72],
  [/[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0941-\u094d\u0e34-\u0e3a\u0e47-\u0e4e]/, 0],
  [/[\u0000-\u06ff\u0e00-\u0e7f\u1e00-\u206f]/, 0.65],
  [/[\u0900-\u09ff]/, 0.72],
  [/[\u2e80-\ud7af\uff00-\uffef]/, 1.04],
];
const FALLBACK_WIDTH_EM = 1.3;

const widthsEmByCharacter = new Map<string, number>();

function getWidthEm(character: string): number {
  const widthEm =
    widthsEmByCharacter.get(character) ??
    WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ??
    FALLBACK_WIDTH_EM;
  widthsEmByCharacter.set(character, widthEm);
  return widthEm;
}

export function estimateWidthPt(text: string, { sizePt, isBold, isCaps }: TextStyle): number {
  const characters = [...(isCaps ? text.toUpperCase() : text)];
  const widthEm = sum(characters.map(getWidthEm));
  return sizePt * (widthEm * (isBold ? BOLD_WIDTH_FACTOR : 1) + (isCaps ? characters.length * CAPS_SPACING_EM : 0));
}

/** A line break, a CJK character, or a word with the spaces after it. */
const SEGMENT_PATTERN = /\n|[\u2e80-\u9fff][、。，]?|[^ \n\u2e80-\u9fff]+ *| +/g;

/** Estimates the lines that `text` wraps into. Joined, they equal `text`. */
export function wrapText(text: string, style: TextStyle, widthPt: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidthPt = 0;

  function endLine(): void {
    lines.push(line);
    line = '';
    lineWidthPt = 0;
  }

  for (const segment of text.match(SEGMENT_PATTERN) ?? []) {
    if (segment === '\n') {
      line += segment;
      endLine();
      continue;
    }
    const isTooWide = estimateWidthPt(segment.trimEnd(), style) > widthPt;
    if (isTooWide && line) endLine();
    for (const part of isTooWide ? [...segment] : [segment]) {
      if (line && lineWidthPt + estimateWidthPt(part.trimEnd(), style) > widthPt) endLine();
      line += part;
      lineWidthPt += estimateWidthPt(part, style);
    }
  }
  if (line) endLine();
  return lines;
}
