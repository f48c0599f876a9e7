import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';
import { Platform } from 'react-native';

import { createPhoneTranscriber } from './phone-transcriber';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({ AudioEncodingAndroid: {}, ExpoSpeechRecognitionModule: {} }));

const SUPPORTED_LOCALES = ['de-DE', 'en-GB', 'en-US'];

/** Follows the library's Swift: `installedLocales` repeats the supported list, and `end` is the last event. */
function setUpPhone({
  languageRegionCode = 'GB',
  regionCode = 'GB',
  hasDefaultModel = true,
  installedLocales = SUPPORTED_LOCALES,
} = {}) {
  const listeners = new Map();
  jest.mocked(getLocales).mockReturnValue([{ languageCode: 'en', languageRegionCode, regionCode }] as never);
  return Object.assign(ExpoSpeechRecognitionModule, {
    getSupportedLocales: async () => ({ locales: SUPPORTED_LOCALES, installedLocales }),
    supportsOnDeviceRecognition: () => hasDefaultModel,
    getMicrophonePermissionsAsync: async () => ({ granted: true }),
    addListener(eventName, listener) {
      listeners.set(eventName, listener);
      return { remove: () => listeners.delete(eventName) };
    },
    start: jest.fn(() => {
      listeners.get('result')({ isFinal: true, results: [{ transcript: 'So go.' }] });
      listeners.get('end')();
    }),
  });
}

const transcribe = (lang) =>
  createPhoneTranscriber().transcribe('file:///line.wav', lang, new AbortController().signal);

describe('on iOS', () => {
  beforeEach(() => void Object.assign(Platform, { OS: 'ios' }));

  test('transcribes on the device in the phone’s own locale', async () => {
    const recognizer = setUpPhone();

    expect(await transcribe('en')).toBe('So go.');
    expect(recognizer.start).toHaveBeenCalledWith(
      expect.objectContaining({ lang: 'en-GB', requiresOnDeviceRecognition: true }),
    );
  });

  test.each([
    ['another language, which the library lists as installed', 'de', {}],
    ['the phone’s locale without its model', 'en', { hasDefaultModel: false }],
    ['a phone whose locale the recogniser lacks', 'en', { languageRegionCode: 'DE', regionCode: 'DE' }],
    ['a phone whose language and region disagree', 'en', { regionCode: 'US' }],
  ])('never starts recognition for %s', async (_description, lang, phone) => {
    const recognizer = setUpPhone(phone);

    await expect(transcribe(lang)).rejects.toMatchObject({ messageKey: 'editor.error.modelMissing' });
    expect(recognizer.start).not.toHaveBeenCalled();
  });

  test('lists only the proven language as installed', async () => {
    setUpPhone();

    expect(await createPhoneTranscriber().listModels()).toEqual([
      { lang: 'en', isInstalled: true },
      { lang: 'de', isInstalled: false },
    ]);
  });
});

test('on Android, the system’s list of installed models decides', async () => {
  Object.assign(Platform, { OS: 'android' });
  setUpPhone({ installedLocales: ['de-DE'] });

  expect(await createPhoneTranscriber().listModels()).toEqual([
    { lang: 'en', isInstalled: false },
    { lang: 'de', isInstalled: true },
  ]);
});
