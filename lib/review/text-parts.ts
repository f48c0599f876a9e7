/** Returns the offset at which the part that begins at `start` ends: after a line or a word where there is one. */
function findPartEnd(text: string, start: number, maxLength: number): number {
  if (text.length - start <= maxLength) return text.length;
  const candidate = text.slice(start, start + maxLength);
  const breakIndex = ['\n', ' '].map((mark) => candidate.lastIndexOf(mark)).find((index) => index >= maxLength / 2);
  if (breakIndex !== undefined) return start + breakIndex + 1;
  const endsInsideSurrogatePair = /[\ud800-\udbff]$/.test(candidate);
  return start + maxLength - (endsInsideSurrogatePair ? 1 : 0);
}

/** Splits `text` into at least one part of at most `maxLength` characters. Joining the parts gives `text` again. */
export function splitIntoParts(text: string, maxLength: number): string[] {
  const parts: string[] = [];
  let start = 0;
  do {
    const end = findPartEnd(text, start, maxLength);
    parts.push(text.slice(start, end));
    start = end;
  } while (start < text.length);
  return parts;
}

/** Returns the index of the part that holds the character at `offset`. */
export function findPartIndex(parts: string[], offset: number): number {
  let end = 0;
  return Math.max(
    0,
    parts.findIndex((part) => (end += part.length) > offset),
  );
}
