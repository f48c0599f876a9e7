import type { Sentence } from './sentence';
import type { Suggestion, TextRange } from './types';

/** Returns `range` of `sentence` in the brief's own spelling, on one line. */
export function readSource(source: string, sentence: Sentence, range: TextRange): Suggestion<string> {
  const { range: sourceRange } = sentence.suggest(null, range);
  // Folding merges "rn" into one character, whose offset is that of the "r".
  const end = /^rn/i.test(source.slice(sourceRange.end - 1, sourceRange.end + 1))
    ? sourceRange.end + 1
    : sourceRange.end;
  const value = source
    .slice(sourceRange.start, end)
    .replace(/[\r\n][>\s]*/g, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  return { value, range: { start: sourceRange.start, end } };
}
