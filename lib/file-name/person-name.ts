const SURNAME_PARTICLE = /^(al|bin|da|das|de|del|della|den|der|di|do|dos|du|el|la|le|st\.?|ten|ter|van|von)$/i;
/** Kana, Han and Hangul: these names put the family name first, often without a space. */
const FAMILY_FIRST_SCRIPT = /^[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7af]/;

export interface PersonName {
  firstName: string;
  lastName: string;
}

function splitFamilyFirstName(words: string[]): PersonName {
  const [firstWord = '', ...otherWords] = words;
  if (otherWords.length > 0) return { lastName: firstWord, firstName: otherWords.join('') };
  // Chinese and Korean names have up to three characters, one of them the family's. Japanese ones usually have two.
  const familyLength = firstWord.length <= 3 ? 1 : 2;
  return { lastName: firstWord.slice(0, familyLength), firstName: firstWord.slice(familyLength) };
}

/** Splits `fullName` into parts without spaces. A single word is a first name. */
export function splitPersonName(fullName: string): PersonName {
  const words = fullName.trim().split(/\s+/);
  if (FAMILY_FIRST_SCRIPT.test(fullName.trim())) return splitFamilyFirstName(words);
  const particleIndex = words.findIndex((word, index) => index > 0 && SURNAME_PARTICLE.test(word));
  const lastNameIndex = particleIndex > 0 ? particleIndex : Math.max(1, words.length - 1);
  return { firstName: words.slice(0, lastNameIndex).join(''), lastName: words.slice(lastNameIndex).join('') };
}
