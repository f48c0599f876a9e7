import { z } from 'zod';

import { SUBSCRIPTION_PLANS, SUBSCRIPTION_STATES } from './hosting';

export const PURCHASE_TOKEN_ALGORITHM = 'ES256';

const timestampMsSchema = z.int().min(0).max(Date.UTC(9999, 0));

/** The JSON payload of a purchase token, which is a compact JWS. */
export const purchaseClaimsSchema = z.object({
  userId: z.string(),
  plan: z.enum(SUBSCRIPTION_PLANS).nullable(),
  state: z.enum(SUBSCRIPTION_STATES),
  /** Orders tokens: one that is not newer than the last accepted token changes nothing. */
  issuedAtMs: timestampMsSchema,
  /** The end of access, including any grace period. */
  expiresAtMs: timestampMsSchema.nullable(),
});
export type PurchaseClaims = z.infer<typeof purchaseClaimsSchema>;
