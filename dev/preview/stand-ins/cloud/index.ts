import { FakeBillingService } from '@/dev/billing/fake-billing-service';
import { signPurchaseToken } from '@/dev/billing/sign-purchase-token';
import { createApiClient } from '@/services/cloud/api-client';
import type { CloudServices, SecureStore } from '@/services/cloud/types';
import type { AgeSignal } from '@/shared/hosting';

import { browserTransport } from './browser-transport';

const DEV_SERVER_URL = 'http://localhost:3000';

declare global {
  interface Window {
    /** Set before the page loads, it points the preview at another server. */
    sidelightApiUrl?: string;
  }
}

const browserSecureStore: SecureStore = {
  getItem: (key) => localStorage.getItem(`secure.${key}`),
  setItem: (key, value) => localStorage.setItem(`secure.${key}`, value),
  deleteItem: async (key) => localStorage.removeItem(`secure.${key}`),
};

export function createBrowserCloudServices() {
  return {
    api: createApiClient({ baseUrl: window.sidelightApiUrl ?? DEV_SERVER_URL, transport: browserTransport }),
    secureStore: browserSecureStore,
    billing: new FakeBillingService({
      signToken: signPurchaseToken,
      openManagement: async () => window.alert('On a phone, this opens your subscriptions in the store.'),
    }),
    requestAgeSignal: async (): Promise<AgeSignal> => 'none',
  } satisfies CloudServices;
}
