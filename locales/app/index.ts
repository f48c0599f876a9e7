/* eslint-disable @typescript-eslint/no-require-imports -- An import would evaluate all 28 catalogs at start-up. */
import type { Language } from '@/locales/languages';
import { createTranslator, type MessageKey, type Translate, type Translation } from '@/locales/translator';

import type { AppCatalog } from './en';

export type AppMessageKey = MessageKey<AppCatalog>;
export type AppTranslate = Translate<AppCatalog>;

export const CATALOG_LOADERS: Record<Language, () => Translation<AppCatalog>> = {
  en: () => require('./en').en,
  es: () => require('./es').catalog,
  fr: () => require('./fr').catalog,
  de: () => require('./de').catalog,
  it: () => require('./it').catalog,
  'pt-BR': () => require('./pt-br').catalog,
  nl: () => require('./nl').catalog,
  sv: () => require('./sv').catalog,
  da: () => require('./da').catalog,
  nb: () => require('./nb').catalog,
  fi: () => require('./fi').catalog,
  pl: () => require('./pl').catalog,
  cs: () => require('./cs').catalog,
  hu: () => require('./hu').catalog,
  ro: () => require('./ro').catalog,
  el: () => require('./el').catalog,
  ru: () => require('./ru').catalog,
  uk: () => require('./uk').catalog,
  tr: () => require('./tr').catalog,
  ar: () => require('./ar').catalog,
  he: () => require('./he').catalog,
  hi: () => require('./hi').catalog,
  th: () => require('./th').catalog,
  vi: () => require('./vi').catalog,
  id: () => require('./id').catalog,
  ja: () => require('./ja').catalog,
  ko: () => require('./ko').catalog,
  'zh-Hans': () => require('./zh-hans').catalog,
};

export function createAppTranslator(language: Language): AppTranslate {
  return createTranslator<AppCatalog>(language, CATALOG_LOADERS[language]());
}
