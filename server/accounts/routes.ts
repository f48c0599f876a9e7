import type { ServerContext } from '@/server/context';
import { createApiRouter } from '@/server/http/api-router';
import { accountEndpoints } from '@/shared/api/account';
import { MINUTE_MS } from '@/shared/units';

import { toAccount, updateAccount } from './service';
import { syncSubscription } from './subscription';

const ACCOUNT_WRITE_LIMIT = { name: 'account-write', maxRequestCount: 60, windowMs: MINUTE_MS };

export function createAccountRouter(context: ServerContext) {
  return createApiRouter(context, accountEndpoints, {
    getAccount: { handle: ({ user }) => toAccount(user) },
    updateAccount: {
      rateLimit: ACCOUNT_WRITE_LIMIT,
      handle: ({ user, body }) => updateAccount(context, user.id, body),
    },
    syncSubscription: {
      rateLimit: ACCOUNT_WRITE_LIMIT,
      handle: async ({ user, body }) => toAccount(await syncSubscription(context, user, body.purchaseToken)),
    },
  });
}
