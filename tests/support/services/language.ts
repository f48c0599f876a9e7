import { LANGUAGES, type Language } from '@/locales/languages';

/** No model is installed at first, and every download succeeds. A translation prefixes the text with its language. */
export function createTestLanguageServices() {
  const installedLanguages = new Set<Language>();
  return {
    transcriber: {
      canDownload: true,
      listModels: jest.fn(async () => LANGUAGES.map((lang) => ({ lang, isInstalled: installedLanguages.has(lang) }))),
      requestDownload: jest.fn(async (lang: Language) => {
        installedLanguages.add(lang);
        return { isPending: false };
      }),
      transcribe: jest.fn(async () => 'You kept the ticket.'),
    },
    translator: {
      isSupported: true,
      prepare: jest.fn(async () => {}),
      translate: jest.fn(async (texts: string[], _sourceLang: Language, targetLang: Language) =>
        texts.map((text) => `${targetLang}: ${text}`),
      ),
    },
  };
}
