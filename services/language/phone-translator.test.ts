import { onPrepareTranslation, onTranslateTask } from 'expo-translate-text';
import { Platform } from 'react-native';

import { createPhoneTranslator } from './phone-translator';

jest.mock('react-native', () => ({ Platform: {} }));
jest.mock('expo-translate-text', () => ({ onPrepareTranslation: jest.fn(), onTranslateTask: jest.fn() }));

/** Follows the library's Swift, which runs one call at a time and rejects any other. */
function setUpIos() {
  let isTranslating = false;
  async function runExclusively(result) {
    if (isTranslating) throw new Error('A translation is already in progress');
    isTranslating = true;
    await new Promise(setImmediate);
    isTranslating = false;
    return result;
  }
  Object.assign(Platform, { OS: 'ios', Version: '18.0' });
  jest.mocked(onPrepareTranslation).mockImplementation(() => runExclusively({ status: 'prepared' }));
  jest.mocked(onTranslateTask).mockImplementation(() => runExclusively({ translatedTexts: ['Geh.'] }));
}

test('on iOS, a translation waits for a running download', async () => {
  setUpIos();
  const translator = createPhoneTranslator();

  const [, texts] = await Promise.all([translator.prepare('en', 'fr'), translator.translate(['Go.'], 'en', 'de')]);

  expect(texts).toEqual(['Geh.']);
});

test('on iOS, a failed download does not block the next translation', async () => {
  setUpIos();
  jest.mocked(onPrepareTranslation).mockRejectedValueOnce(new Error('Unable to Translate'));
  const translator = createPhoneTranslator();
  await expect(translator.prepare('en', 'fr')).rejects.toThrow('Unable to Translate');

  expect(await translator.translate(['Go.'], 'en', 'de')).toEqual(['Geh.']);
});

test("on Android, the request has ML Kit's language codes", async () => {
  Object.assign(Platform, { OS: 'android' });
  jest.mocked(onTranslateTask).mockResolvedValue({ translatedTexts: ['Vai.'] } as never);

  await createPhoneTranslator().translate(['Gå.'], 'nb', 'pt-BR');

  expect(onTranslateTask).toHaveBeenLastCalledWith({ input: ['Gå.'], sourceLangCode: 'no', targetLangCode: 'pt' });
});
