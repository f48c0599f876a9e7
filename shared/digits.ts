/** The zero of the Arabic-Indic, Persian, Devanagari and Thai digits, which those languages' keypads type. */
const ZERO_CODES = [0x660, 0x6f0, 0x966, 0xe50];

function toAsciiDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zeroCode = ZERO_CODES.find((candidate) => code >= candidate && code <= candidate + 9);
  return zeroCode === undefined ? character : String(code - zeroCode);
}

/** Returns `text` in NFKC, with every digit in ASCII. */
export const normalizeDigits = (text: string) => [...text.normalize('NFKC')].map(toAsciiDigit).join('');

/** Returns the digits of `text` in ASCII. A pasted code can carry spaces or the words around it. */
export const extractDigits = (text: string) => normalizeDigits(text).replace(/\D/g, '');
