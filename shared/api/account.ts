import { z } from 'zod';

import { AGE_SIGNALS, SUBSCRIPTION_PLANS, SUBSCRIPTION_STATES } from '@/shared/hosting';

import { timestampSchema, type Endpoint } from './endpoint';

export const subscriptionSchema = z.object({
  plan: z.enum(SUBSCRIPTION_PLANS).nullable(),
  state: z.enum(SUBSCRIPTION_STATES),
  expiresAt: timestampSchema.nullable(),
});
export type Subscription = z.infer<typeof subscriptionSchema>;

export const accountSchema = z.object({
  userId: z.string(),
  email: z.string(),
  emailVerified: z.boolean(),
  declared18: z.boolean(),
  ageSignal: z.enum(AGE_SIGNALS),
  subscription: subscriptionSchema,
});
export type Account = z.infer<typeof accountSchema>;

export const accountEndpoints = {
  getAccount: { method: 'GET', path: '/account', access: 'account', response: accountSchema },
  /** A stored `minor` signal is replaced only by `adult`. */
  updateAccount: {
    method: 'PATCH',
    path: '/account',
    access: 'account',
    body: z.object({ declared18: z.boolean().optional(), ageSignal: z.enum(AGE_SIGNALS).optional() }),
    response: accountSchema,
  },
  syncSubscription: {
    method: 'POST',
    path: '/subscription/sync',
    access: 'account',
    body: z.object({ purchaseToken: z.string().max(4096) }),
    response: accountSchema,
  },
} as const satisfies Record<string, Endpoint>;
