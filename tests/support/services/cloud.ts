import { FakeBillingService } from '@/dev/billing/fake-billing-service';
import { signPurchaseToken } from '@/dev/billing/sign-purchase-token';
import { FAKE_SERVER_URL, FakeServer } from '@/dev/fake-server';
import { createApiClient } from '@/services/cloud/api-client';
import type { CoreServices } from '@/services/core/types';

export function createTestCloudServices({ files }: CoreServices) {
  const fakeServer = new FakeServer(files);
  const secureItems = new Map<string, string>();
  return {
    fakeServer,
    api: createApiClient({ baseUrl: FAKE_SERVER_URL, transport: fakeServer }),
    secureStore: {
      getItem: (key: string) => secureItems.get(key) ?? null,
      setItem: (key: string, value: string) => void secureItems.set(key, value),
      deleteItem: async (key: string) => void secureItems.delete(key),
    },
    billing: new FakeBillingService({
      signToken: signPurchaseToken,
      openManagement: jest.fn().mockResolvedValue(undefined),
    }),
    requestAgeSignal: jest.fn().mockResolvedValue('none'),
  };
}
