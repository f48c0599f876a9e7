import { MEGABYTE } from '@/shared/units';

import { computeRecordingLimits } from './recording-limits';

test('leaves room to save a copy of the recording', () => {
  expect(computeRecordingLimits(500 * MEGABYTE).maxSizeBytes).toBe(200 * MEGABYTE);
});

test('stays within the limits of a take', () => {
  expect(computeRecordingLimits(64_000 * MEGABYTE)).toEqual({ maxDurationSec: 3599, maxSizeBytes: 3990 * MEGABYTE });
});

test('refuses to start on a nearly full disk', () => {
  expect(() => computeRecordingLimits(120 * MEGABYTE)).toThrow('common.error.storageFull');
});
