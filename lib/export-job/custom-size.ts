import { TAKE_LIMITS } from '@/shared/input-limits';
import { MEGABYTE } from '@/shared/units';

export const CUSTOM_MEGABYTES = { min: 1, max: TAKE_LIMITS.maxSizeBytes / MEGABYTE };

/** The zeros of the Arabic, Persian, Devanagari, Thai and full-width digits, which a decimal keypad can type. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0xe50, 0xff10];

function toAsciiDigit(character: string): string {
  const codePoint = character.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((candidate) => codePoint >= candidate && codePoint <= candidate + 9);
  return zero === undefined ? character : String(codePoint - zero);
}

/** Returns the bytes of a typed number of megabytes with either decimal separator, or null if it is out of range. */
export function parseCustomSize(text: string): number | null {
  const megabytes = Number([...text].map(toAsciiDigit).join('').replace(/[,٫]/, '.'));
  return megabytes >= CUSTOM_MEGABYTES.min && megabytes <= CUSTOM_MEGABYTES.max
    ? Math.round(megabytes * MEGABYTE)
    : null;
}
