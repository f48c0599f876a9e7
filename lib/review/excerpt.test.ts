import { expandToLine, getExcerptRange, splitIntoSegments } from './excerpt';

const findRange = (text, wording) => ({ start: text.indexOf(wording), end: text.indexOf(wording) + wording.length });
const sliceRange = (text, { start, end }) => text.slice(start, end);

test.each([
  ['Hello\nDeadline: 1 June, noon\nThanks', '1 June', 'Deadline: 1 June, noon'],
  ['Film it wide. Keep it under 1.5 GB please. Thanks.', '1.5 GB', 'Keep it under 1.5 GB please.'],
  ['横向きで。2分以内です。以上。', '2分', '2分以内です。'],
])('expands a range in %j to its line or sentence', (text, wording, expected) => {
  expect(sliceRange(text, expandToLine(text, findRange(text, wording)))).toBe(expected);
});

test('the excerpt of 500,000 characters without a break is short and holds the focus', () => {
  const excerpt = getExcerptRange('a'.repeat(500_000), { start: 300_000, end: 300_020 }, 220);

  expect(excerpt).toEqual({ start: 299_800, end: 300_220 });
});

test('the selected line takes precedence over the sources inside it', () => {
  const text = 'Shoot wide. Due Friday.';
  const ranges = {
    sources: [findRange(text, 'wide'), findRange(text, 'Friday')],
    selected: [findRange(text, 'Due Friday.')],
  };

  expect(splitIntoSegments(text, { start: 0, end: text.length }, ranges)).toEqual([
    { text: 'Shoot ', emphasis: 'none' },
    { text: 'wide', emphasis: 'source' },
    { text: '. ', emphasis: 'none' },
    { text: 'Due Friday.', emphasis: 'selected' },
  ]);
});
