import { classifyAgeRange } from './age-signal';

test.each([
  [18, null, 'adult'],
  [null, 17, 'minor'],
  [13, 15, 'minor'],
  [null, null, 'unknown'],
  [16, null, 'unknown'],
])('classifies the range from %s to %s as %s', (lowerBound, upperBound, expectedSignal) => {
  expect(classifyAgeRange({ lowerBound, upperBound })).toBe(expectedSignal);
});
