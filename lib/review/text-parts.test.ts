import fc from 'fast-check';

import { findPartIndex, splitIntoParts } from './text-parts';

test('joining the parts of any text gives the text', () => {
  const property = fc.property(
    fc.string({ unit: 'binary', size: 'large' }),
    (text) => splitIntoParts(text, 16).join('') === text,
  );

  fc.assert(property, { seed: 1 });
});

test('a part ends after a line where it can', () => {
  expect(splitIntoParts('first line\nsecond line', 18)).toEqual(['first line\n', 'second line']);
});

test('a part does not end inside a surrogate pair', () => {
  expect(splitIntoParts('abc𠮷d', 4)).toEqual(['abc', '𠮷d']);
});

test('finds the part that holds an offset', () => {
  expect(findPartIndex(['abc', 'def', 'ghi'], 3)).toBe(1);
});
