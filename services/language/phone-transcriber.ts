import { getLocales } from 'expo-localization';
import { AudioEncodingAndroid, ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { PCM_SAMPLE_RATE } from '@/lib/media/media-types';
import { CancelledError, PermissionDeniedError, throwIfCancelled, UserError } from '@/lib/user-error';
import { getLanguageCode, LANGUAGES, type Language } from '@/locales/languages';

import type { Transcriber } from './types';

/** The error codes with which the recogniser reports a file without words. */
const SILENCE_ERRORS = ['no-speech', 'speech-timeout'];

/**
 * On iOS the library drops `requiresOnDeviceRecognition` for a locale without a model, and the audio goes to Apple.
 * Its `installedLocales` is merely the supported list, and `supportsOnDeviceRecognition` checks only the default
 * recogniser. So the one locale that can be proven is the phone's own, and only if its language and region name a
 * supported locale exactly: otherwise the default recogniser falls back to a locale that we cannot read.
 */
function listProvenIosLocales(supportedLocales: string[]): string[] {
  const [{ languageCode, languageRegionCode, regionCode }] = getLocales();
  const locale = `${languageCode}-${regionCode}`;
  const isDefaultLocale = languageRegionCode === regionCode && supportedLocales.includes(locale);
  return isDefaultLocale && recognizer.supportsOnDeviceRecognition() ? [locale] : [];
}

async function readLocales() {
  const { locales, installedLocales } = await recognizer.getSupportedLocales({});
  return { locales, installedLocales: Platform.OS === 'ios' ? listProvenIosLocales(locales) : installedLocales };
}

/** Returns the locale of `lang` among `locales`, preferring the phone's region and then the language's main one. */
function findLocale(locales: string[], lang: Language): string | undefined {
  const code = getLanguageCode(lang);
  // Android calls Mandarin `cmn`.
  const candidates = locales.filter((locale) => getLanguageCode(locale.replace(/^cmn/, 'zh')) === code);
  const regions = [getLocales()[0].regionCode, 'US', 'BR', 'CN', code.toUpperCase()];
  const regionalLocales = regions.flatMap((region) => candidates.filter((locale) => locale.endsWith(`-${region}`)));
  return regionalLocales[0] ?? candidates[0];
}

/** The library checks this permission even when it reads a file. */
async function requireMicrophonePermission(): Promise<void> {
  // A request pauses the activity on Android, which reads as leaving the app, so it is made only when needed.
  if ((await recognizer.getMicrophonePermissionsAsync()).granted) return;
  if (!(await recognizer.requestMicrophonePermissionsAsync()).granted) throw new PermissionDeniedError('microphone');
}

function recognizeFile(uri: string, locale: string, signal: AbortSignal): Promise<string> {
  return new Promise((resolve, reject) => {
    const transcripts: string[] = [];
    let failure: Error | undefined;
    const abortRecognition = () => recognizer.abort();
    const subscriptions = [
      recognizer.addListener('result', ({ isFinal, results }) => {
        if (isFinal && results[0]) transcripts.push(results[0].transcript.trim());
      }),
      recognizer.addListener('error', ({ error, message }) => {
        if (SILENCE_ERRORS.includes(error)) return;
        failure = new UserError('editor.error.transcription', {}, { cause: new Error(`${error}: ${message}`) });
      }),
      // The library emits `end` last, after an error and an abort too.
      recognizer.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        signal.removeEventListener('abort', abortRecognition);
        if (signal.aborted) reject(new CancelledError());
        else if (failure) reject(failure);
        else resolve(transcripts.join(' ').trim());
      }),
    ];
    signal.addEventListener('abort', abortRecognition);
    recognizer.start({
      lang: locale,
      requiresOnDeviceRecognition: true,
      addsPunctuation: true,
      continuous: true,
      audioSource: {
        uri,
        audioChannels: 1,
        sampleRate: PCM_SAMPLE_RATE,
        audioEncoding: AudioEncodingAndroid.ENCODING_PCM_16BIT,
      },
    });
  });
}

export function createPhoneTranscriber(): Transcriber {
  return {
    canDownload: Platform.OS === 'android',
    async listModels() {
      const { locales, installedLocales } = await readLocales();
      return LANGUAGES.filter((lang) => findLocale(locales, lang)).map((lang) => ({
        lang,
        isInstalled: findLocale(installedLocales, lang) !== undefined,
      }));
    },
    async requestDownload(lang) {
      const locale = findLocale((await readLocales()).locales, lang);
      if (!locale) throw new RangeError(`The recogniser has no locale for lang (${lang})`);
      const { status } = await recognizer.androidTriggerOfflineModelDownload({ locale });
      return { isPending: status === 'download_scheduled' };
    },
    async transcribe(uri, lang, signal) {
      await requireMicrophonePermission();
      const locale = findLocale((await readLocales()).installedLocales, lang);
      if (!locale) throw new UserError('editor.error.modelMissing');
      throwIfCancelled(signal);
      return recognizeFile(uri, locale, signal);
    },
  };
}
