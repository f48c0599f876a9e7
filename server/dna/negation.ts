import type { Language } from '@/locales/languages';

/** Each value is a regular expression alternation. */
interface NegationMarkers {
  /** Negates the rest of its clause: "not dark". */
  leading?: string;
  /** Negates its clause up to itself: "karanlık değil". */
  trailing?: string;
  /** Ends a clause, as punctuation does: "not dark but funny". */
  contrast: string;
}

/** English keywords count in every language, and so do these markers. "No" is absent: it means "in the" in Portuguese. */
const SHARED_MARKERS = { leading: 'not|without', contrast: 'but' };

const MARKERS: Record<Language, NegationMarkers> = {
  en: { leading: "no|never|nothing|neither|nor|less|avoid|don['’]?t|isn['’]?t", contrast: 'just|instead|rather|more' },
  es: { leading: 'no|sin|nada|ni|nunca', contrast: 'pero|sino' },
  fr: { leading: 'pas|non|sans|ni|rien|jamais', contrast: 'mais|plutôt' },
  de: { leading: 'nichts?|kein(?:e[mnrs]?)?|ohne|weder|nie', contrast: 'aber|sondern|eher' },
  it: { leading: 'non|no|senza|niente|né', contrast: 'ma|però' },
  'pt-BR': { leading: 'n[ãa]o|sem|nada|nem', contrast: 'mas' },
  nl: { leading: 'niets?|geen|zonder', contrast: 'maar' },
  sv: { leading: 'inte|inge[nt]|inga|ej', contrast: 'men' },
  da: { leading: 'ikke|ingen|intet|uden', contrast: 'men' },
  nb: { leading: 'ikke|ingen|uten', contrast: 'men' },
  fi: { leading: 'ei|eikä|en|ilman', contrast: 'mutta|vaan' },
  pl: { leading: 'nie|bez|nic|ani', contrast: 'ale|lecz|tylko' },
  cs: { leading: 'ne|není|nechci|bez|nic|ani|žádn[ýáé]', contrast: 'ale|spíš' },
  hu: { leading: 'nem|ne|sem|semmi', trailing: 'nélkül', contrast: 'de|hanem|inkább' },
  ro: { leading: 'nu|f[ăa]r[ăa]|nici|nimic', contrast: 'dar|ci' },
  el: { leading: 'όχι|δεν|μην?|χωρίς|ούτε', contrast: 'αλλά' },
  ru: { leading: 'не|ни|без|ничего', contrast: 'но|а' },
  uk: { leading: 'не|ні|без|нічого', contrast: 'але|а' },
  tr: { trailing: 'değil|olmayan|olmasın|olmadan|istemiyorum', contrast: 'ama|fakat' },
  ar: { leading: 'و?(?:لا|ليس|ليست|غير|بدون|بلا)', contrast: 'و?لكن|بل' },
  he: { leading: 'ו?(?:לא|בלי|ללא)', contrast: 'אבל|אלא' },
  hi: { leading: 'बिना', trailing: 'नहीं|मत', contrast: 'लेकिन|बल्कि|मगर' },
  th: { leading: 'ไม่|ห้าม', contrast: 'แต่(?!ง)' },
  vi: { leading: 'không|đừng|chẳng', contrast: 'nhưng|mà' },
  id: { leading: 'tidak|tak|bukan|tanpa|jangan', contrast: 'tapi|tetapi|melainkan' },
  ja: { trailing: '(?:く|じゃ|では?|すぎ)な[いく]|なし(?!い)|以外', contrast: 'けど|けれど' },
  ko: { leading: '(?<![가-힣])안 ', trailing: '않|아닌|아니|말고|빼고', contrast: '하지만' },
  'zh-Hans': { leading: '不|没有|避免', contrast: '但|而是' },
};
/** A marker in these languages needs no space around it. */
const UNSPACED_LANGUAGES: Language[] = ['th', 'ja', 'ko', 'zh-Hans'];
const PUNCTUATION_PATTERN = /[,;.!?()\n，、。；！？،؛]/;

/** A hyphen counts as part of a word, so "no-nonsense" holds no marker. */
const toWordPattern = (alternation: string) => `(?<![\\p{L}\\p{M}-])(?:${alternation})(?![\\p{L}\\p{M}-])`;

function createPatterns(language: Language) {
  const { leading, trailing, contrast } = MARKERS[language];
  const toPattern = (alternation = '(?!)') =>
    UNSPACED_LANGUAGES.includes(language) ? alternation : toWordPattern(alternation);
  return {
    contrast: new RegExp(`${toWordPattern(SHARED_MARKERS.contrast)}|${toPattern(contrast)}`, 'u'),
    negation: new RegExp(
      `(?:${toWordPattern(SHARED_MARKERS.leading)}|${toPattern(leading)}).*|.*(?:${toPattern(trailing)})`,
      'u',
    ),
  };
}

/** Separates the parts of `typedText` that a negation covers from the rest. */
export function splitByNegation(typedText: string, language: Language): { affirmedText: string; negatedText: string } {
  const { contrast, negation } = createPatterns(language);
  const clauses = typedText
    .normalize('NFC')
    .toLowerCase()
    .split(PUNCTUATION_PATTERN)
    .flatMap((clause) => clause.split(contrast));
  return {
    affirmedText: clauses.map((clause) => clause.replace(negation, '')).join(' '),
    negatedText: clauses.map((clause) => negation.exec(clause)?.[0] ?? '').join(' '),
  };
}
