import { Router, type CookieOptions, type Request, type Response } from 'express';
import { z } from 'zod';

import type { ServerContext } from '@/server/context';
import type { ModeratorRow } from '@/server/db/schema';
import { RefusalError } from '@/server/http/refusal-error';
import { getClientAddress } from '@/server/http/request';
import { generateToken, hashToken } from '@/server/security/secrets';
import { emailSchema, passwordSchema } from '@/shared/api/auth';
import { MINUTE_MS } from '@/shared/units';

import { deleteModeratorSession, findSessionModerator } from './moderator-repository';
import { SESSION_LIFETIME_MS, signInModerator } from './moderators';
import { PATHS } from './paths';
import { sendSignInPage } from './sign-in-page';

const SESSION_COOKIE_NAME = 'moderator_session';
/** A random value that the sign-in form's CSRF token is bound to, since no session exists yet. */
const NONCE_COOKIE_NAME = 'moderator_nonce';
const SIGN_IN_LIMIT = { name: 'moderator-sign-in', maxRequestCount: 60, windowMs: 15 * MINUTE_MS };

const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });
const optionalTextSchema = z.string().catch('');

export interface ModeratorSession {
  moderator: ModeratorRow;
  csrfToken: string;
}

/** Returns the session that `createSessionRouter` has verified for this request. */
export const getSession = (response: Response): ModeratorSession => response.locals.session;

const readCookie = (request: Request, name: string) => optionalTextSchema.parse(request.cookies[name]);

/** Serves sign-in and sign-out. Any other request below /moderation passes only with a session and its CSRF token. */
export function createSessionRouter(context: ServerContext) {
  const { config, database, signer, rateLimiter } = context;
  const router = Router();
  const cookieOptions: CookieOptions = {
    path: PATHS.profiles,
    httpOnly: true,
    sameSite: 'strict',
    secure: config.PUBLIC_BASE_URL.startsWith('https:'),
  };

  const createCsrfToken = (cookieValue: string) => signer.sign(['csrf', cookieValue]);

  function assertCsrfToken(request: Request, cookieValue: string) {
    if (cookieValue && signer.verify(['csrf', cookieValue], optionalTextSchema.parse(request.body?.csrfToken))) return;
    throw new RefusalError({ code: 'invalid_request', fields: ['csrfToken'] });
  }

  router.get(PATHS.signIn, (request, response) => {
    const nonce = readCookie(request, NONCE_COOKIE_NAME) || generateToken(16);
    sendSignInPage(response.cookie(NONCE_COOKIE_NAME, nonce, cookieOptions), { csrfToken: createCsrfToken(nonce) });
  });

  router.post(PATHS.signIn, async (request, response) => {
    const nonce = readCookie(request, NONCE_COOKIE_NAME);
    assertCsrfToken(request, nonce);
    await rateLimiter.consume(SIGN_IN_LIMIT, getClientAddress(request));
    const credentials = credentialsSchema.safeParse(request.body).data;
    const token = credentials && (await signInModerator(context, credentials.email, credentials.password));
    if (!token) {
      const refusedEmail = optionalTextSchema.parse(request.body.email);
      return sendSignInPage(response.status(403), { csrfToken: createCsrfToken(nonce), refusedEmail });
    }
    response.cookie(SESSION_COOKIE_NAME, token, { ...cookieOptions, maxAge: SESSION_LIFETIME_MS });
    response.redirect(303, PATHS.profiles);
  });

  router.use(PATHS.profiles, async (request, response, next) => {
    const token = readCookie(request, SESSION_COOKIE_NAME);
    const moderator = await findSessionModerator(database, hashToken(token));
    if (!moderator) return response.redirect(303, PATHS.signIn);
    if (!['GET', 'HEAD'].includes(request.method)) assertCsrfToken(request, token);
    response.locals.session = { moderator, csrfToken: createCsrfToken(token) } satisfies ModeratorSession;
    next();
  });

  router.post(PATHS.signOut, async (request, response) => {
    await deleteModeratorSession(database, hashToken(readCookie(request, SESSION_COOKIE_NAME)));
    response.clearCookie(SESSION_COOKIE_NAME, cookieOptions).redirect(303, PATHS.signIn);
  });

  return router;
}
