import { I18n } from 'i18n-js';
import * as pluralRules from 'make-plural/cardinals';

import { getLanguageCode, type Language } from './languages';

type PluralCategory = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';
type PluralMessage = Partial<Record<PluralCategory, string>> & { other: string };
export type MessageParameters = Record<string, string | number>;

/** The dotted paths of the messages in `Catalog`. An object with `one` and `other` is one plural message. */
export type MessageKey<Catalog> = {
  [Name in keyof Catalog & string]: Catalog[Name] extends string | { one: string; other: string }
    ? Name
    : `${Name}.${MessageKey<Catalog[Name]>}`;
}[keyof Catalog & string];

/** The shape of another language's version of the English `Catalog`. */
export type Translation<Catalog> = {
  [Name in keyof Catalog]: Catalog[Name] extends string
    ? string
    : Catalog[Name] extends { one: string; other: string }
      ? PluralMessage
      : Translation<Catalog[Name]>;
};

export type Translate<Catalog> = (key: MessageKey<Catalog>, parameters?: MessageParameters) => string;

const PLACEHOLDER_PATTERN = /\{\{(\w+)\}\}/g;

/** Returns a function that looks messages up in `catalog`. The `count` parameter selects the plural form. */
export function createTranslator<Catalog>(language: Language, catalog: Translation<Catalog>): Translate<Catalog> {
  const i18n = new I18n({ [language]: catalog }, { locale: language });
  const getPluralCategory = pluralRules[getLanguageCode(language) as keyof typeof pluralRules];
  i18n.pluralization.register(language, (_, count) => [getPluralCategory(count), 'other']);
  // The default replaces placeholders one after another, so it would expand a placeholder inside a user's text.
  i18n.interpolate = (_, message, parameters) =>
    message.replace(PLACEHOLDER_PATTERN, (placeholder, name: string) => String(parameters[name] ?? placeholder));
  return (key, parameters) => i18n.t(key, parameters);
}
