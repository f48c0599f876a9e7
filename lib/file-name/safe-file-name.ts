import sanitize from 'sanitize-filename';

export const MAX_BASE_NAME_LENGTH = 80;
/** Leaves room for suffixes and an extension in the 255 bytes that file systems allow. */
const MAX_BASE_NAME_BYTES = 200;
const FALLBACK_BASE_NAME = 'Sidelight';

/** Bidirectional controls can disguise an extension, and `#` and `%` break apps that treat a name as a URL. */
const UNSAFE_CHARACTERS = /[\u200e\u200f\u202a-\u202e\u2066-\u2069#%]/g;

function truncateToBytes(text: string, maxByteCount: number): string {
  const encoder = new TextEncoder();
  const characters = [...text].slice(0, MAX_BASE_NAME_LENGTH);
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Returns `text` as a name, without an extension, that is valid on every file system. It is never empty. */
export function toSafeBaseName(text: string): string {
  const visibleText = text.normalize('NFC').replace(/\s+/g, ' ').replace(UNSAFE_CHARACTERS, '');
  const shortText = truncateToBytes(sanitize(visibleText), MAX_BASE_NAME_BYTES);
  return sanitize(shortText.replace(/^[. ]+|[. ]+$/g, '')) || FALLBACK_BASE_NAME;
}

/** Splits `fileName` before its last dot. The extension includes the dot. */
export function splitFileName(fileName: string): { baseName: string; extension: string } {
  const dotIndex = fileName.lastIndexOf('.');
  if (dotIndex <= 0) return { baseName: fileName, extension: '' };
  return { baseName: fileName.slice(0, dotIndex), extension: fileName.slice(dotIndex) };
}

/** Returns `fileName`, numbered from 2 if `usedNames` has it. Case is ignored, as most file systems ignore it. */
export function findUnusedFileName(fileName: string, usedNames: readonly string[]): string {
  const lowercaseNames = new Set(usedNames.map((name) => name.toLowerCase()));
  const { baseName, extension } = splitFileName(fileName);
  let candidate = fileName;
  for (let number = 2; lowercaseNames.has(candidate.toLowerCase()); number++) {
    candidate = `${baseName}_${number}${extension}`;
  }
  return candidate;
}
