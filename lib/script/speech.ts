import { UNSPACED_CHARACTER } from './text-features';
import type { Direction, Speech } from './types';

const DIRECTION = /[(（[【]([^()（）[\]【】]*)[)）\]】]/g;

/** Returns what belongs between two pieces of a sentence: a space, except in Chinese and Japanese or before a comma. */
function getSeparator(before: string, after: string): string {
  if (before === '' || after === '' || /^(?:[,;]|\.(?!\.))/.test(after)) return '';
  const edges = before.slice(-1) + after.charAt(0);
  return UNSPACED_CHARACTER.test(edges) && !/[\uac00-\ud7af]/.test(edges) ? '' : ' ';
}

/** Undoes hard wraps. */
export function joinWrappedLines(lines: readonly string[]): string {
  return lines
    .map((line, index) => {
      const previousLine = lines[index - 1] ?? '';
      return /[^\s-]-$/.test(previousLine.slice(-2)) ? line : getSeparator(previousLine, line) + line;
    })
    .join('');
}

/** Separates the spoken words of `source` from its parentheticals. */
export function parseSpeech(source: string): Speech {
  const directions: Direction[] = [];
  let text = '';
  let previousPart = '';
  // With its capture group, the pattern splits `source` into spoken parts and, at odd indices, directions.
  for (const [index, rawPart] of source.replace(/\s+/g, ' ').split(DIRECTION).entries()) {
    const part = rawPart.trim();
    if (part === '') continue;
    if (index % 2 === 1) directions.push({ offset: text.length, text: part });
    else {
      text += getSeparator(previousPart, part) + part;
      previousPart = part;
    }
  }
  return { text, directions };
}

export interface SpeechSegment {
  text: string;
  isDirection: boolean;
}

/** Returns the spoken parts and the parenthesised directions in reading order, spaced so that they concatenate. */
export function listSpeechSegments({ text, directions }: Speech): SpeechSegment[] {
  const segments: SpeechSegment[] = [];
  let offset = 0;
  for (const direction of directions) {
    segments.push({ text: text.slice(offset, direction.offset).trim(), isDirection: false });
    segments.push({ text: `(${direction.text})`, isDirection: true });
    offset = direction.offset;
  }
  segments.push({ text: text.slice(offset).trim(), isDirection: false });
  return segments
    .filter((segment) => segment.text !== '')
    .map((segment, index) => (index === 0 ? segment : { ...segment, text: ` ${segment.text}` }));
}

/** The inverse of `parseSpeech`, for editing. */
export const formatSpeech = (speech: Speech): string =>
  listSpeechSegments(speech)
    .map((segment) => segment.text)
    .join('');

const QUOTED_SPEECH =
  /^((?:[(（][^()（）]*[)）] ?)?)(?:「(.*)」。?|『(.*)』|["“„«] ?([^"“”„«»]*)["”“»]\.?)( ?[(（][^()（）]*[)）])?$/;

/** Removes quotation marks that enclose the whole speech. */
export const removeEnclosingQuotes = (source: string) => source.replace(QUOTED_SPEECH, '$1$2$3$4$5');
