import { createFormatter, formatTimecode } from './format';

test.each([
  [0, '0:00'],
  [108_900, '1:48'],
  [3_723_000, '1:02:03'],
])('formats %i ms as the timecode %s', (durationMs, expected) => {
  expect(formatTimecode(durationMs)).toBe(expected);
});

test('formats megabytes with the decimal separator of the locale', () => {
  expect(createFormatter('de-DE').formatMegabytes(84_240_000)).toBe('84,2');
});

test('formats a small non-zero size as 0.1 megabytes', () => {
  expect(createFormatter('en-US').formatMegabytes(900)).toBe('0.1');
});

test('includes the year of a date outside the current year', () => {
  expect(createFormatter('en-US').formatDate(new Date(2025, 5, 1))).toBe('Sun, Jun 1, 2025');
});
