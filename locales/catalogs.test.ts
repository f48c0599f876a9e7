import { CATALOG_LOADERS } from './app';
import { LANGUAGES } from './languages';
import { CATALOGS } from './server';

const getCatalogs = (language) => ({ app: CATALOG_LOADERS[language](), server: CATALOGS[language] });
const listPlaceholders = (text) => [...new Set(text.match(/\{\{\w+\}\}/g))].sort();
const withoutCount = (placeholders) => placeholders.filter((placeholder) => placeholder !== '{{count}}');
const getMessage = (catalogs, key) => key.split('.').reduce((value, name) => value?.[name], catalogs);

const isPlural = (value) => typeof value === 'object' && 'one' in value && 'other' in value;

function listEnglishMessages(value = getCatalogs('en'), key = '') {
  if (typeof value === 'string' || isPlural(value)) return [{ key, english: value }];
  return Object.entries(value).flatMap(([name, child]) => listEnglishMessages(child, key ? `${key}.${name}` : name));
}

/** Returns `other` and each category that a whole number below 200 selects. Larger counts fall back to `other`. */
function listPluralCategories(language) {
  const rules = new Intl.PluralRules(language);
  return [...new Set([...Array.from({ length: 200 }, (_, count) => rules.select(count)), 'other'])];
}

const ENGLISH_MESSAGES = listEnglishMessages();

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const catalogs = getCatalogs(language);
  const messages = ENGLISH_MESSAGES.map((entry) => ({ ...entry, message: getMessage(catalogs, entry.key) }));
  const listKeys = (hasFault) => messages.filter(hasFault).map(({ key }) => key);

  test('has every key', () => {
    expect(listKeys(({ message }) => !message)).toEqual([]);
  });

  test('has every plural form', () => {
    const categories = listPluralCategories(language);

    expect(listKeys(({ english, message }) => isPlural(english) && categories.some((name) => !message[name]))).toEqual(
      [],
    );
  });

  test('keeps every placeholder', () => {
    // A form such as Arabic's dual names its count in the noun, so only `other` must keep {{count}}.
    const hasChangedPlaceholder = ({ english, message }) =>
      String(listPlaceholders(message.other ?? message)) !== String(listPlaceholders(english.other ?? english)) ||
      (isPlural(english) &&
        Object.values(message).some(
          (form) =>
            String(withoutCount(listPlaceholders(form))) !== String(withoutCount(listPlaceholders(english.other))),
        ));

    expect(listKeys(hasChangedPlaceholder)).toEqual([]);
  });

  test('leaves no sentence in English', () => {
    const isEnglishSentence = ({ english, message }) => message === english && /( [a-z]+){3}/.test(english);

    expect(listKeys(isEnglishSentence)).toEqual([]);
  });
});
