export type LanguageServices = object;
