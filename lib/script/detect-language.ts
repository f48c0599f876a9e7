import { splitWords } from './text-features';

/** In order of precedence: Japanese also uses Han, and Ukrainian the Russian letters. */
const WRITING_SYSTEMS: [language: string, pattern: RegExp][] = [
  ['ja', /[\u3040-\u30ff]/g],
  ['ko', /[\uac00-\ud7af]/g],
  ['zh', /[\u3400-\u9fff]/g],
  ['hi', /[\u0900-\u097f]/g],
  ['ar', /[\u0600-\u06ff]/g],
  ['he', /[\u0590-\u05ff]/g],
  ['th', /[\u0e00-\u0e7f]/g],
  ['el', /[\u0370-\u03ff]/g],
  ['uk', /[іїє]\S*/g],
  ['ru', /[\u0400-\u04ff]/g],
];

const COMMON_WORDS: Record<string, string> = {
  en: "the you i to is it and that what not this was my we don't",
  es: 'el los que qué y es no yo por pero con una lo está tienes',
  fr: "le les je tu vous est pas et que une c'est moi ne ça mais",
  de: 'der die das ich du sie nicht und ist ein was wir mir zu',
  it: 'il che non è di io sono per ma hai ho ti cosa perché',
  pt: 'o os que não é eu você um uma com mas isso está meu',
  nl: 'het een ik je niet dat van wat maar heb',
  sv: 'jag inte och är det att du vad har',
  pl: 'nie się to jest że co na ja ty jak',
  tr: 'bir ve bu ben sen ne değil için çok mi',
};

const SAMPLE_LENGTH = 4000;
const MIN_WRITING_SYSTEM_SHARE = 0.04;
const MIN_COMMON_WORD_SHARE = 0.1;

/** Returns the ISO 639-1 code of the language of `lines`, or null when the text gives too little evidence. */
export function detectLanguage(lines: readonly { text: string }[]): string | null {
  const sample = lines
    .slice(0, 100)
    .map((line) => line.text)
    .join(' ')
    .slice(0, SAMPLE_LENGTH);
  const writingSystem = WRITING_SYSTEMS.find(
    ([, pattern]) => (sample.match(pattern)?.length ?? 0) > sample.length * MIN_WRITING_SYSTEM_SHARE,
  );
  if (writingSystem) return writingSystem[0];

  const words = splitWords(sample);
  const [best] = Object.entries(COMMON_WORDS)
    .map(([language, list]) => {
      const commonWords = new Set(list.split(' '));
      return { language, count: words.filter((word) => commonWords.has(word)).length };
    })
    .sort((first, second) => second.count - first.count);
  return best && best.count > words.length * MIN_COMMON_WORD_SHARE ? best.language : null;
}
