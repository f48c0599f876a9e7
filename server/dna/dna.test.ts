import fc from 'fast-check';

import { LANGUAGES } from '@/locales/languages';
import { createServerTranslator } from '@/locales/server';
import { startTestServer } from '@/tests/support/server';

import { splitByNegation } from './negation';
import { suggestIdeas } from './service';
import { STYLES } from './styles';

const suggest = (keywords, requirements = {}) =>
  suggestIdeas({ keywords, requirements: { framing: null, ratios: [], ...requirements } }, 'en');
const listTitles = (keywords, requirements?) => suggest(keywords, requirements).ideas.map(({ title }) => title);

test.each([
  ['noir', 'After dark'],
  ['GRITTY Détective', 'After dark'],
  ['thirller', 'After dark'],
  ['shakespear', 'Period portrait'],
  ['scifi', 'Other worlds'],
  ['dry office comedy', 'Deadpan'],
  ['playful dog', 'Ready to play'],
  ['playful', 'Bright and quick'],
  ['golden retriever', 'Ready to play'],
  ['romcom', 'Golden hour'],
])('the keywords "%s" lead with "%s"', (keywords, expectedTitle) => {
  expect(listTitles(keywords)[0]).toBe(expectedTitle);
});

test.each([
  ['de', 'Hunde', 'In Spiellaune'],
  ['de', 'Hundefotos', 'In Spiellaune'],
  ['de', 'Familienhund', 'In Spiellaune'],
  ['ja', 'CM撮影', 'となりの人'],
  ['ja', 'こめでぃ', '明るく軽快に'],
  ['ar', 'للإعلانات', 'من الجيران'],
  ['ar', 'إِعْلَان', 'من الجيران'],
  ['he', 'לקומדיה', 'בהיר וזריז'],
] as const)('in %s, the keywords "%s" lead with "%s"', (language, keywords, expectedTitle) => {
  const { ideas } = suggestIdeas({ keywords, requirements: { framing: null, ratios: [] } }, language);

  expect(ideas[0].title).toBe(expectedTitle);
});

test.each(['funeral', 'hostile', 'chicken'])(
  '"%s" does not match the short keyword that it starts with',
  (keywords) => {
    expect(suggest(keywords).isGeneral).toBe(true);
  },
);

describe('negation', () => {
  test.each(['not dark', 'drama, not too dark', 'serious but never dark or gritty', 'Don’t want noir'])(
    '"%s" excludes "After dark"',
    (keywords) => {
      expect(listTitles(keywords, { framing: 'closeUp' })).not.toContain('After dark');
    },
  );

  test.each([
    ['not dark but romantic', 'Golden hour'],
    ['no comedy, noir', 'After dark'],
    ['no-nonsense detective', 'After dark'],
    ['dark, not gritty', 'After dark'],
    ['dog, not a cat', 'Ready to play'],
  ])('"%s" leads with "%s"', (keywords, expectedTitle) => {
    expect(listTitles(keywords)[0]).toBe(expectedTitle);
  });

  test('a negated category excludes its styles', () => {
    expect(listTitles('no drama')).toEqual(['Bright and quick', 'Next door', 'Front cover']);
  });

  test('a negated keyword is not reported as unknown', () => {
    expect(suggest('not dark').isGeneral).toBe(false);
  });

  test.each([
    ['de', 'nicht düster sondern warm', 'nicht düster'],
    ['pt-BR', 'cão no parque, não sombrio', 'não sombrio'],
    ['ru', 'не тёмный, а тёплый', 'не тёмный'],
    ['tr', 'karanlık değil romantik', 'karanlık değil'],
    ['ar', 'غير مظلم، رومانسي', 'غير مظلم'],
    ['ja', 'ダークではないコメディ', 'ダークではない'],
    ['ko', '스릴러 말고 코미디', '스릴러 말고'],
    ['zh-Hans', '非常浪漫，不要黑暗', '不要黑暗'],
  ] as const)('in %s, "%s" negates only "%s"', (language, keywords, expectedText) => {
    expect(splitByNegation(keywords, language).negatedText.trim()).toBe(expectedText);
  });

  test.each(LANGUAGES)('no %s keyword reads as a negation', (language) => {
    const t = createServerTranslator(language);
    const keywordLists = STYLES.flatMap(({ id, category }) => [
      t(`dna.style.${id}.keywords`),
      t(`dna.categoryKeywords.${category}`),
    ]);

    expect(splitByNegation(keywordLists.join(), language).negatedText.trim()).toBe('');
  });
});

test('an animal gets only pet ideas', () => {
  expect(listTitles('dog')).toEqual(['Ready to play', 'Studio companion', 'Ready for set']);
});

test('unknown keywords give general ideas', () => {
  expect(suggest('xylophone quokka').isGeneral).toBe(true);
});

test('the ratio changes which general ideas come first', () => {
  expect([listTitles('', { ratios: ['9:16'] })[0], listTitles('', { ratios: ['4:5'] })[0]]).toEqual([
    'Straight to camera',
    'Front cover',
  ]);
});

test('the framing changes which matching idea comes first', () => {
  expect(listTitles('commercial', { framing: 'fullBody' })[0]).toBe('In motion');
});

test('an idea covers mood, wardrobe, palette and layout for the framing and ratio', () => {
  expect(suggest('noir', { framing: 'closeUp', ratios: ['9:16'] }).ideas[0].body.split('\n')).toEqual([
    'Mood: One hard lamp at the side, with the far half of the room left dark.',
    'Wardrobe: A charcoal coat or a dark open collar. In close-up, only the neckline shows.',
    'Palette: Ink, slate and one touch of amber.',
    'Layout: Half picture, half plain colour for the text. In 9:16, keep text out of the bottom third.',
  ]);
});

test('any keywords give 3 to 5 distinct ideas', () => {
  const word = fc.oneof(
    fc.constantFrom('drama', 'cat', 'fun', 'neon', 'model', 'not'),
    fc.string({ unit: 'grapheme' }),
  );

  fc.assert(
    fc.property(fc.array(word), (words) => {
      const titles = listTitles(words.join(' '));
      expect([3, 4, 5]).toContain(titles.length);
      expect(new Set(titles).size).toBe(titles.length);
    }),
    { seed: 1 },
  );
});

describe('POST /dna', () => {
  let server;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.stop());

  const postKeywords = (keywords, clientAddress) =>
    fetch(`${server.url}/dna`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', 'X-Forwarded-For': clientAddress },
      body: JSON.stringify({ keywords }),
    });

  test('needs no account', async () => {
    const response = await postKeywords('noir', '192.0.2.1');

    expect((await response.json()).ideas[0].title).toBe('After dark');
  });

  test('refuses keywords of more than 200 characters', async () => {
    expect((await postKeywords('a'.repeat(201), '192.0.2.2')).status).toBe(400);
  });

  test('refuses the 31st request of a client', async () => {
    await Promise.all(Array.from({ length: 30 }, () => postKeywords('noir', '192.0.2.3')));

    expect((await postKeywords('noir', '192.0.2.3')).status).toBe(429);
  });
});
