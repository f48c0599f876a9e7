import { joinFacts } from './facts';

test('omits empty facts', () => {
  expect(joinFacts(['Navy', '', false, null, 'A4'], 'ltr')).toBe('Navy\u00a0· A4');
});

test('keeps a number on the line of its unit', () => {
  expect(joinFacts(['3 notes'], 'ltr')).toBe('3\u00a0notes');
});

test('isolates each fact in a right-to-left line', () => {
  expect(joinFacts(['Salt', '16:9'], 'rtl')).toBe('\u200f\u2068Salt\u2069\u00a0· \u200f\u206816:9\u2069');
});
