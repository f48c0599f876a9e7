import { CompactSign, importPKCS8 } from 'jose';

import { PURCHASE_TOKEN_ALGORITHM, type PurchaseClaims } from '@/shared/purchase-token';

import { DEV_BILLING_PRIVATE_KEY } from './keys';

/** Signs `claims` as the fake store. Requires WebCrypto. */
export async function signPurchaseToken(claims: PurchaseClaims, privateKeyPem = DEV_BILLING_PRIVATE_KEY) {
  return new CompactSign(new TextEncoder().encode(JSON.stringify(claims)))
    .setProtectedHeader({ alg: PURCHASE_TOKEN_ALGORITHM })
    .sign(await importPKCS8(privateKeyPem, PURCHASE_TOKEN_ALGORITHM));
}
