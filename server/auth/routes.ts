import { deleteAccount } from '@/server/accounts/delete-account';
import type { ServerContext } from '@/server/context';
import { createApiRouter } from '@/server/http/api-router';
import { getBearerToken, getLanguage } from '@/server/http/request';
import { authEndpoints } from '@/shared/api/auth';
import { MINUTE_MS } from '@/shared/units';

import { logIn, requestRecovery, resetPassword, signUp, verifyEmail } from './service';
import { endSession } from './sessions';

const AUTH_LIMIT = { name: 'auth', maxRequestCount: 60, windowMs: 15 * MINUTE_MS };
const DELETION_LIMIT = { name: 'deletion', maxRequestCount: 10, windowMs: 15 * MINUTE_MS };

export function createAuthRouter(context: ServerContext) {
  return createApiRouter(context, authEndpoints, {
    signUp: { rateLimit: AUTH_LIMIT, handle: ({ body, request }) => signUp(context, body, getLanguage(request)) },
    verifyEmail: { rateLimit: AUTH_LIMIT, handle: ({ body }) => verifyEmail(context, body) },
    logIn: { rateLimit: AUTH_LIMIT, handle: ({ body }) => logIn(context, body) },
    requestRecovery: {
      rateLimit: AUTH_LIMIT,
      handle: ({ body, request }) => requestRecovery(context, body.email, getLanguage(request)),
    },
    resetPassword: { rateLimit: AUTH_LIMIT, handle: ({ body }) => resetPassword(context, body) },
    logOut: { handle: ({ request }) => endSession(context, getBearerToken(request)) },
    deleteAccount: {
      rateLimit: DELETION_LIMIT,
      handle: ({ user, body }) => deleteAccount(context, user, body.password),
    },
  });
}
