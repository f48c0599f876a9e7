import { requestAgeRangeAsync } from 'expo-age-range';
import { Platform } from 'react-native';

import { requestPhoneAgeSignal } from './phone-age-signal';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-age-range', () => ({ requestAgeRangeAsync: jest.fn(), requestAgeSignalsAccessAsync: jest.fn() }));

test("before iOS 26, the library's simulated adult is no signal", async () => {
  Object.assign(Platform, { Version: '18.5' });
  jest.mocked(requestAgeRangeAsync).mockResolvedValue({ lowerBound: 18, upperBound: null });

  expect(await requestPhoneAgeSignal()).toBe('none');
});

test('a range that ends below 18 is a minor', async () => {
  Object.assign(Platform, { Version: '26.0' });
  jest.mocked(requestAgeRangeAsync).mockResolvedValue({ lowerBound: null, upperBound: 17 });

  expect(await requestPhoneAgeSignal()).toBe('minor');
});

test('a declined request is an unknown age', async () => {
  Object.assign(Platform, { Version: '26.0' });
  jest.mocked(requestAgeRangeAsync).mockRejectedValue(new Error('The user declined the age verification request'));

  expect(await requestPhoneAgeSignal()).toBe('unknown');
});
