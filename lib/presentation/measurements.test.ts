import { fromAmounts, parseCount, parseDecimal, toAmounts } from './measurements';

test('carries twelve inches into a foot', () => {
  expect(toAmounts(182.6, ['ft', 'in'])).toEqual([6, 0]);
});

test('converts feet and inches to centimetres', () => {
  expect(fromAmounts([5, 7], ['ft', 'in'])).toBeCloseTo(170.18);
});

test.each([
  ['12,5', 12.5],
  ['١٧٠', 170],
  ['１７０', 170],
  ['44 %', 44],
  ['-3', null],
  ['tall', null],
])('parses the decimal %s', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test.each([
  ['128.000', 128000],
  ['1 200', 1200],
  ['12k', null],
])('parses the count %s', (text, expected) => {
  expect(parseCount(text)).toBe(expected);
});
