import { formatUtcOffset, isSubmitAddress, parseDecimal, parseDuration } from './field-input';

test.each([
  ['12.5', 12.5],
  ['12,5', 12.5],
  ['١٠٠', 100],
  ['१५', 15],
  ['1,000', null],
  ['-3', null],
  ['', null],
])('parseDecimal(%j) is %p', (input, expected) => {
  expect(parseDecimal(input)).toBe(expected);
});

test.each([
  ['2', '', 120],
  ['', '90', 90],
  ['0', '0', null],
  ['two', '', null],
])('parseDuration(%j, %j) is %p', (minutes, seconds, expected) => {
  expect(parseDuration(minutes, seconds)).toBe(expected);
});

test.each([
  ['jo@example.com', true],
  ['example.com/upload', true],
  ['https://example.com', true],
  ['my agent', false],
])('isSubmitAddress(%j) is %p', (input, expected) => {
  expect(isSubmitAddress(input)).toBe(expected);
});

test.each([
  [-480, 'UTC−8'],
  [330, 'UTC+5:30'],
  [0, 'UTC'],
])('formats the offset %p as %s', (offsetMinutes, expected) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expected);
});
