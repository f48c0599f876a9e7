import type { Language } from '@/locales/languages';

export const MODEL_KINDS = ['transcribe', 'translate'] as const;
export type ModelKind = (typeof MODEL_KINDS)[number];
export type ModelState = 'absent' | 'downloading' | 'ready' | 'failed' | 'unsupported';

export interface ModelId {
  kind: ModelKind;
  lang: Language;
}

/** Both systems translate through English, whose model comes with that of any other language. */
export const PIVOT_LANGUAGE = 'en';

export const listTranslationModels = (sourceLang: Language, targetLang: Language): ModelId[] =>
  [sourceLang, targetLang].filter((lang) => lang !== PIVOT_LANGUAGE).map((lang) => ({ kind: 'translate', lang }));
