import { onPrepareTranslation, onTranslateTask } from 'expo-translate-text';
import pLimit from 'p-limit';
import { Platform } from 'react-native';
import { z } from 'zod';

import { CancelledError } from '@/lib/user-error';
import { getLanguageCode, type Language } from '@/locales/languages';

import type { Translator } from './types';

const MIN_IOS_VERSION = 18;

/** ML Kit takes bare language codes, and calls Norwegian `no`. */
function toSystemCode(lang: Language): string {
  if (Platform.OS === 'ios') return lang;
  return lang === 'nb' ? 'no' : getLanguageCode(lang);
}

const toLanguagePair = (sourceLang: Language, targetLang: Language) => ({
  sourceLangCode: toSystemCode(sourceLang),
  targetLangCode: toSystemCode(targetLang),
});

export function createPhoneTranslator(): Translator {
  // On iOS the library rejects a call while another is running, as after a cancelled job or during a download.
  const runLimited = pLimit(Platform.OS === 'ios' ? 1 : Infinity);
  return {
    isSupported: Platform.OS !== 'ios' || Number.parseInt(Platform.Version, 10) >= MIN_IOS_VERSION,
    async prepare(sourceLang, targetLang) {
      // Android has no prompt: its first translation downloads the model.
      if (Platform.OS !== 'ios') return;
      const { status } = await runLimited(onPrepareTranslation, toLanguagePair(sourceLang, targetLang));
      if (status === 'cancelled') throw new CancelledError();
    },
    async translate(texts, sourceLang, targetLang) {
      const request = { input: texts, ...toLanguagePair(sourceLang, targetLang) };
      const { translatedTexts } = await runLimited(onTranslateTask, request);
      return z.array(z.string()).length(texts.length).parse(translatedTexts);
    },
  };
}
