import { createPhoneTranscriber } from './phone-transcriber';
import { createPhoneTranslator } from './phone-translator';
import type { LanguageServices } from './types';

export function createPhoneLanguageServices(): LanguageServices {
  return { transcriber: createPhoneTranscriber(), translator: createPhoneTranslator() };
}
