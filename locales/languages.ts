/** Each interface language, with its name in that language. */
export const LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  fr: 'Français',
  de: 'Deutsch',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  nl: 'Nederlands',
  sv: 'Svenska',
  da: 'Dansk',
  nb: 'Norsk bokmål',
  fi: 'Suomi',
  pl: 'Polski',
  cs: 'Čeština',
  hu: 'Magyar',
  ro: 'Română',
  el: 'Ελληνικά',
  ru: 'Русский',
  uk: 'Українська',
  tr: 'Türkçe',
  ar: 'العربية',
  he: 'עברית',
  hi: 'हिन्दी',
  th: 'ไทย',
  vi: 'Tiếng Việt',
  id: 'Bahasa Indonesia',
  ja: '日本語',
  ko: '한국어',
  'zh-Hans': '简体中文',
} as const;

export type Language = keyof typeof LANGUAGE_NAMES;
export const LANGUAGES = Object.keys(LANGUAGE_NAMES) as [Language, ...Language[]];

export const listLanguagesByName = () =>
  [...LANGUAGES].sort((first, second) => LANGUAGE_NAMES[first].localeCompare(LANGUAGE_NAMES[second]));

/** Codes that Android and browsers still report for these languages. */
const LANGUAGE_CODE_ALIASES: Record<string, string> = { no: 'nb', nn: 'nb', iw: 'he', in: 'id' };

/** Returns the lower-case language subtag of the BCP 47 tag `languageTag`. */
export function getLanguageCode(languageTag: string): string {
  const code = languageTag.toLowerCase().replace(/[-_].*/, '');
  return LANGUAGE_CODE_ALIASES[code] ?? code;
}

/** Returns the first interface language among `preferredTags`, or English. */
export function matchLanguage(preferredTags: readonly string[]): Language {
  for (const tag of preferredTags) {
    const language = LANGUAGES.find((candidate) => getLanguageCode(candidate) === getLanguageCode(tag));
    if (language) return language;
  }
  return 'en';
}

export const getTextDirection = (language: Language) => (language === 'ar' || language === 'he' ? 'rtl' : 'ltr');
