import Constants from 'expo-constants';
import { z } from 'zod';

import { FakeBillingService } from '@/dev/billing/fake-billing-service';
import { createApiClient } from '@/services/cloud/api-client';
import { OfflineError } from '@/services/cloud/api-errors';
import { phoneBillingService } from '@/services/cloud/phone-billing';
import { phoneTransport } from '@/services/cloud/phone-transport';
import type { PurchaseClaims } from '@/shared/purchase-token';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the computer that serves the bundle. */
const metroHostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const baseUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${metroHostname}:${DEV_SERVER_PORT}`;

/** The dev server signs for the fake store, because jose does not support Hermes. */
async function requestPurchaseToken(claims: PurchaseClaims): Promise<string> {
  const options = { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(claims) };
  const response = await fetch(`${baseUrl}/dev/purchase-token`, options).catch((cause) => {
    throw new OfflineError({ cause });
  });
  return z.object({ purchaseToken: z.string() }).parse(await response.json()).purchaseToken;
}

export function createDevCloudServices() {
  return {
    api: createApiClient({ baseUrl, transport: phoneTransport }),
    billing: new FakeBillingService({
      signToken: requestPurchaseToken,
      openManagement: phoneBillingService.openManagement,
    }),
  };
}
