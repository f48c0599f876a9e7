import { getNextStep } from './next-step';

const NO_PROGRESS = { hasRequirements: false, hasScript: false, hasRehearsed: false, hasTake: false, hasExport: false };

test.each([
  ['brief', {}],
  ['record', { hasRequirements: true }],
  ['rehearse', { hasRequirements: true, hasScript: true }],
  ['record', { hasScript: true, hasRehearsed: true }],
  ['export', { hasScript: true, hasTake: true }],
  ['send', { hasTake: true, hasExport: true }],
])('the next step is %s after %j', (expected, progress) => {
  expect(getNextStep({ ...NO_PROGRESS, ...progress })).toBe(expected);
});
