import type { KeyObject } from 'node:crypto';

import { addDays } from 'date-fns/addDays';
import { compactVerify } from 'jose';

import type { ServerContext } from '@/server/context';
import type { UserRow } from '@/server/db/schema';
import { RefusalError } from '@/server/http/refusal-error';
import type { Subscription } from '@/shared/api/account';
import { getSubscriptionState, grantsVip } from '@/shared/hosting';
import { PURCHASE_TOKEN_ALGORITHM, purchaseClaimsSchema, type PurchaseClaims } from '@/shared/purchase-token';

import { findUserByEmail, updatePurchaseIfNewer, updateUser } from './repository';

/** Returns the store's subscription as of now or, while that gives no VIP, an operator's current grant. */
export function getSubscription(user: UserRow): Subscription {
  const state = getSubscriptionState({ state: user.subscriptionState, expiresAt: user.subscriptionExpiresAt });
  if (!grantsVip(state) && user.vipGrantedUntil && user.vipGrantedUntil > new Date()) {
    return { plan: null, state: 'active', expiresAt: user.vipGrantedUntil.toISOString() };
  }
  return { plan: user.subscriptionPlan, state, expiresAt: user.subscriptionExpiresAt?.toISOString() ?? null };
}

async function readVerifiedClaims(purchaseToken: string, publicKey: KeyObject): Promise<PurchaseClaims | null> {
  try {
    const { payload } = await compactVerify(purchaseToken, publicKey, { algorithms: [PURCHASE_TOKEN_ALGORITHM] });
    return purchaseClaimsSchema.parse(JSON.parse(new TextDecoder().decode(payload)));
  } catch {
    return null;
  }
}

export async function syncSubscription({ config, database }: ServerContext, user: UserRow, purchaseToken: string) {
  const claims = config.BILLING_PUBLIC_KEY && (await readVerifiedClaims(purchaseToken, config.BILLING_PUBLIC_KEY));
  if (!claims || claims.userId !== user.id) throw new RefusalError({ code: 'invalid_purchase_token' });
  const updatedUser = await updatePurchaseIfNewer(database, user.id, {
    subscriptionPlan: claims.plan,
    subscriptionState: claims.state,
    subscriptionExpiresAt: claims.expiresAtMs === null ? null : new Date(claims.expiresAtMs),
    purchaseIssuedAt: new Date(claims.issuedAtMs),
  });
  return updatedUser ?? user;
}

/** Grants VIP for `dayCount` days from now, replacing any earlier grant, and returns the end of the grant. */
export async function grantVip({ database }: ServerContext, email: string, dayCount: number): Promise<Date> {
  const user = await findUserByEmail(database, email);
  if (!user) throw new Error(`No account has the email ${email}`);
  const vipGrantedUntil = addDays(new Date(), dayCount);
  await updateUser(database, user.id, { vipGrantedUntil });
  return vipGrantedUntil;
}
