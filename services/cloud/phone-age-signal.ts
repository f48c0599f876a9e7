import { requestAgeRangeAsync, requestAgeSignalsAccessAsync } from 'expo-age-range';
import { Platform } from 'react-native';

import { ADULT_AGE, classifyAgeRange } from '@/lib/account/age-signal';
import type { AgeSignal } from '@/shared/hosting';

/** Earlier versions have no age range, and the library reports every user there as an adult. */
const FIRST_IOS_VERSION_WITH_AGE_RANGE = 26;

export async function requestPhoneAgeSignal(): Promise<AgeSignal> {
  if (Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITH_AGE_RANGE) return 'none';
  try {
    // Android reports null bounds until the user consents here. On iOS the call does nothing.
    await requestAgeSignalsAccessAsync();
    return classifyAgeRange(await requestAgeRangeAsync({ threshold1: ADULT_AGE }));
  } catch {
    // The user declined, or is not signed in to the store.
    return 'unknown';
  }
}
