export interface FoldedText {
  text: string;
  /** For each character of `text`, the index of its source character. */
  offsets: number[];
}

/** The code point of zero in the Arabic-Indic, Persian, Devanagari, Bengali, Tamil and Thai digit systems. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6, 0xbe6, 0xe50];
/** Without a match, folding changes only the case. */
const NEEDS_FOLDING = /[^ -_a-~]| {2}|[rR][nN]/;
const LAST_CYRILLIC_CODE_POINT = 0x4ff;

/** Accents, Arabic vowel marks, the nukta, and invisible formatting. */
const IGNORED_CHARACTER =
  /[\u0300-\u036f]|[\u064b-\u0652]|\u093c|\ufe0f|[\u0640\u00ad\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;

/** The characters that fold to each spelling. */
const VARIANTS_BY_SPELLING = {
  "'": '‘’`ʼ',
  '"': '“”„«»',
  '-': '\u2010\u2011\u2012\u2013\u2014\u2015\u2212',
  '~': '〜',
  ',': '、،',
  ';': '؛',
  '?': '؟',
  '.': '٫',
  x: '×',
  ss: 'ß',
  ا: 'أإآ',
  ي: 'ى',
  ه: 'ة',
  '\u0902': '\u0901',
};

const SPELLINGS = new Map(
  Object.entries(VARIANTS_BY_SPELLING).flatMap(([spelling, variants]) =>
    Array.from(variants, (variant) => [variant, spelling] as const),
  ),
);

const getSpelling = (character: string) => (/\s/.test(character) ? ' ' : (SPELLINGS.get(character) ?? character));

const foldedCharacters = new Map<string, string>();

function computeFoldedCharacter(character: string): string {
  if (/[ -_a-~]/.test(character)) return character.toLowerCase();
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  if (zero !== undefined) return String(codePoint - zero);
  // A circled number is a bullet: as a digit it would join the value after it.
  if (/[①-⑳]/.test(character)) return '•';
  if (character === '½') return '.5';
  const normalized = character.normalize(codePoint <= LAST_CYRILLIC_CODE_POINT ? 'NFKD' : 'NFKC').toLowerCase();
  return Array.from(normalized.replace(IGNORED_CHARACTER, ''), getSpelling).join('');
}

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = computeFoldedCharacter(character);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/** Swaps the letters and digits that OCR confuses, without changing the length. */
function repairOcrCharacters(text: string): string {
  // Each pattern starts with the character to swap, which lets the search skip all others.
  return text
    .replace(/\b\d[\do]{1,3}(?=[^a-z]|$|[mg]b)/g, (digits) => digits.replace(/o/g, '0'))
    .replace(/l(?<=[bcdfgmnpstvz]l)(?=[bcdfgmnprtvz])/g, 'i')
    .replace(/0(?:(?<=[a-z]{2}0)(?=[a-z])|(?<=\b[a-gi-z]0)(?=[a-z]{2}))/g, 'o')
    .replace(/1(?:(?<=[a-z]{2}1)(?=[a-z])|(?<=\b[a-gi-z]1)(?=[a-z]{2})|(?<=[a-z]{3}a1)\b(?![:./]))/g, 'l');
}

/**
 * Returns `source` in the one spelling that patterns match: lower case, no accents, ASCII digits and punctuation,
 * single spaces. "rn" folds to "m" because OCR confuses them.
 */
export function foldText(source: string, sourceOffset = 0): FoldedText {
  const characters: string[] = [];
  const offsets: number[] = [];
  if (!NEEDS_FOLDING.test(source)) {
    for (let index = 0; index < source.length; index++) offsets[index] = sourceOffset + index;
    return { text: repairOcrCharacters(source.toLowerCase()), offsets };
  }
  for (let index = 0; index < source.length; index++) {
    const folded = foldCharacter(source.charAt(index));
    for (let foldedIndex = 0; foldedIndex < folded.length; foldedIndex++) {
      const character = folded.charAt(foldedIndex);
      const previous = characters[characters.length - 1];
      if (character === ' ' && previous === ' ') continue;
      if (character === 'n' && previous === 'r') {
        characters[characters.length - 1] = 'm';
        continue;
      }
      characters.push(character);
      offsets.push(sourceOffset + index);
    }
  }
  return { text: repairOcrCharacters(characters.join('')), offsets };
}

/** Folds a vocabulary entry like `foldText`, without the OCR repair. The ellipsis is pattern syntax and stays. */
export function foldPattern(pattern: string): string {
  return pattern.replace(/[^ -@[-~…]/g, foldCharacter).replace(/rn/g, 'm');
}
