import type { Language } from '@/locales/languages';
import { createTranslator, type MessageKey, type Translate, type Translation } from '@/locales/translator';

import { catalog as ar } from './ar';
import { catalog as cs } from './cs';
import { catalog as da } from './da';
import { catalog as de } from './de';
import { catalog as el } from './el';
import { en, type ServerCatalog } from './en';
import { catalog as es } from './es';
import { catalog as fi } from './fi';
import { catalog as fr } from './fr';
import { catalog as he } from './he';
import { catalog as hi } from './hi';
import { catalog as hu } from './hu';
import { catalog as id } from './id';
import { catalog as it } from './it';
import { catalog as ja } from './ja';
import { catalog as ko } from './ko';
import { catalog as nb } from './nb';
import { catalog as nl } from './nl';
import { catalog as pl } from './pl';
import { catalog as ptBr } from './pt-br';
import { catalog as ro } from './ro';
import { catalog as ru } from './ru';
import { catalog as sv } from './sv';
import { catalog as th } from './th';
import { catalog as tr } from './tr';
import { catalog as uk } from './uk';
import { catalog as vi } from './vi';
import { catalog as zhHans } from './zh-hans';

export type { ServerCatalog };
export type ServerMessageKey = MessageKey<ServerCatalog>;
export type ServerTranslate = Translate<ServerCatalog>;

export const CATALOGS: Record<Language, Translation<ServerCatalog>> = {
  en,
  es,
  fr,
  de,
  it,
  'pt-BR': ptBr,
  nl,
  sv,
  da,
  nb,
  fi,
  pl,
  cs,
  hu,
  ro,
  el,
  ru,
  uk,
  tr,
  ar,
  he,
  hi,
  th,
  vi,
  id,
  ja,
  ko,
  'zh-Hans': zhHans,
};

export function createServerTranslator(language: Language): ServerTranslate {
  return createTranslator<ServerCatalog>(language, CATALOGS[language]);
}
