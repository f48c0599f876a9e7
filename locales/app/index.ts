import type { Language } from '@/locales/languages';
import { createTranslator, type MessageKey, type Translate } from '@/locales/translator';

import { en } from './en';

export type AppCatalog = typeof en;
export type AppMessageKey = MessageKey<AppCatalog>;
export type AppTranslate = Translate<AppCatalog>;

export function createAppTranslator(language: Language): AppTranslate {
  return createTranslator<AppCatalog>(language, en);
}
