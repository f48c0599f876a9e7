import { LANGUAGES } from '@/locales/languages';
import type { LanguageServices } from '@/services/language/types';

const rejectWithoutModels = () => Promise.reject(new Error('The browser preview has no language models'));

/** Behaves like a phone on which no model is installed and every download fails. */
export function createBrowserLanguageServices(): LanguageServices {
  return {
    transcriber: {
      canDownload: true,
      listModels: async () => LANGUAGES.map((lang) => ({ lang, isInstalled: false })),
      requestDownload: rejectWithoutModels,
      transcribe: rejectWithoutModels,
    },
    translator: { isSupported: true, prepare: rejectWithoutModels, translate: rejectWithoutModels },
  };
}
