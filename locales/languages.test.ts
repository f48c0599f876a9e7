import { matchLanguage } from './languages';

test.each([
  [['de-AT'], 'de'],
  [['pt-PT'], 'pt-BR'],
  [['zh-Hans-CN'], 'zh-Hans'],
  [['iw-IL'], 'he'],
  [['is-IS', 'da-DK'], 'da'],
  [['is-IS'], 'en'],
])('matches %j to %s', (preferredTags, expected) => {
  expect(matchLanguage(preferredTags)).toBe(expected);
});
