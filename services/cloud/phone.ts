import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, deleteItemAsync, getItem, setItem } from 'expo-secure-store';

import { createApiClient, parseApiUrl } from './api-client';
import { requestPhoneAgeSignal } from './phone-age-signal';
import { phoneBillingService } from './phone-billing';
import { phoneTransport } from './phone-transport';
import type { CloudServices, SecureStore } from './types';

/** Keeps tokens and PINs out of device backups, and readable when a request ends while the phone is locked. */
const KEYCHAIN_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const phoneSecureStore: SecureStore = {
  getItem: (key) => getItem(key, KEYCHAIN_OPTIONS),
  setItem: (key, value) => setItem(key, value, KEYCHAIN_OPTIONS),
  deleteItem: (key) => deleteItemAsync(key, KEYCHAIN_OPTIONS),
};

export function createPhoneCloudServices(): CloudServices {
  return {
    api: createApiClient({ baseUrl: parseApiUrl(process.env.EXPO_PUBLIC_API_URL), transport: phoneTransport }),
    secureStore: phoneSecureStore,
    billing: phoneBillingService,
    requestAgeSignal: requestPhoneAgeSignal,
  };
}
