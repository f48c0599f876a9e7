import { getLanguageCode, LANGUAGE_NAMES, LANGUAGES } from '@/locales/languages';

/** The script or region that an interface language's name includes, which a voice may not share. */
const VARIANT_PATTERN = /^简体| \(.*\)$/;

/** Returns a name such as "English (GB)" for the BCP 47 tag `languageTag`, or the tag if its language has no name. */
export function formatVoiceLanguage(languageTag: string): string {
  const language = LANGUAGES.find((candidate) => getLanguageCode(candidate) === getLanguageCode(languageTag));
  if (!language) return languageTag;
  const name = LANGUAGE_NAMES[language].replace(VARIANT_PATTERN, '');
  const region = /[-_]([A-Z]{2})\b/.exec(languageTag)?.[1];
  return region ? `${name} (${region})` : name;
}
