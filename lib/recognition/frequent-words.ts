/**
 * No word has fewer than three letters, because noise is full of those, and none is a loanword such as "casting",
 * which briefs in other scripts contain too.
 */
const WORDS_BY_LANGUAGE = {
  en: 'the and for you your with please this that are not from will have must what send role deadline due',
  es: 'que los las del por para con una hasta antes fecha enviar',
  fr: 'les des pour une vous votre avec dans avant merci pas est',
  de: 'der die das und bitte mit für bis nicht ein eine ist von',
  it: 'che per della entro non sono alle dal provino',
  pt: 'com uma até não dos você favor prazo',
  nl: 'het een van voor niet met graag',
  sv: 'och att för inte till senast',
  da: 'til ikke det skal senest',
  fi: 'että ole tai voi mennessä',
  pl: 'się nie jest oraz dla prosimy',
  cs: 'pro nebo jsou prosím není',
  hu: 'egy hogy nem vagy kérjük',
  ro: 'pentru până este sau din',
  tr: 'bir için ile veya kadar lütfen',
  id: 'dan yang untuk dengan tidak ini',
  vi: 'của không các cho trước ngày bạn được trong gửi này',
};

const FREQUENT_WORDS = new Set(Object.values(WORDS_BY_LANGUAGE).flatMap((words) => words.split(' ')));
const MIN_DISTINCT_COUNT = 2;
const MIN_SHARE = 0.05;

/** Returns whether enough of `words` are frequent in a language that is written in Latin letters. */
export function hasFrequentWords(words: string[]): boolean {
  const matches = words.map((word) => word.toLowerCase()).filter((word) => FREQUENT_WORDS.has(word));
  return new Set(matches).size >= MIN_DISTINCT_COUNT && matches.length >= MIN_SHARE * words.length;
}
