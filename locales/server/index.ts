import type { Language } from '@/locales/languages';
import { createTranslator, type MessageKey, type Translate } from '@/locales/translator';

import { en } from './en';

export type ServerCatalog = typeof en;
export type ServerMessageKey = MessageKey<ServerCatalog>;
export type ServerTranslate = Translate<ServerCatalog>;

export function createServerTranslator(language: Language): ServerTranslate {
  return createTranslator<ServerCatalog>(language, en);
}
