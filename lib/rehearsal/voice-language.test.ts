import { formatVoiceLanguage } from './voice-language';

test.each([
  ['en-GB', 'English (GB)'],
  ['pt-PT', 'Português (PT)'],
  ['zh-Hant-TW', '中文 (TW)'],
  ['de', 'Deutsch'],
  ['sw-KE', 'sw-KE'],
])('formats %s as %s', (languageTag, expected) => {
  expect(formatVoiceLanguage(languageTag)).toBe(expected);
});
