import type { Language } from '@/locales/languages';
import { findUserByEmail, updateUser, upsertPendingUser } from '@/server/accounts/repository';
import { runWithAccountLock } from '@/server/accounts/service';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';
import { RefusalError } from '@/server/http/refusal-error';
import { renderAlreadyRegisteredMail, renderCodeMail } from '@/server/mail/messages';
import { hashSecret, verifySecret } from '@/server/security/secrets';
import type { Session } from '@/shared/api/auth';
import { HOUR_MS, MINUTE_MS } from '@/shared/units';

import { checkCode, issueCode } from './codes';
import { deleteSessionsAndCodes } from './repository';
import { startSession } from './sessions';

interface Credentials {
  email: string;
  password: string;
}
type CodeCredentials = Credentials & { code: string };

// Both are counted per email, whether or not it is registered.
const MAIL_LIMIT = { name: 'mail', maxRequestCount: 5, windowMs: HOUR_MS };
const LOGIN_FAILURE_LIMIT = { name: 'login-failure', maxRequestCount: 10, windowMs: 15 * MINUTE_MS };

/**
 * A verified account stores the pending password too, though nothing can activate it. Otherwise a login after a
 * sign-up would reveal whether the email was already registered.
 */
export async function signUp(context: ServerContext, { email, password }: Credentials, language: Language) {
  await context.rateLimiter.consume(MAIL_LIMIT, email);
  const passwordHash = await hashSecret(password);
  const mail = await context.database.transaction(async (transaction) => {
    const user = await upsertPendingUser(transaction, email, passwordHash);
    if (user.emailVerified) return renderAlreadyRegisteredMail(language);
    await deleteSessionsAndCodes(transaction, user.id);
    const code = await issueCode(transaction, context.signer, { userId: user.id, purpose: 'verification' });
    return renderCodeMail(language, 'verification', code);
  });
  await context.mailer.send(email, mail);
}

/** Sets the password of a user who has proved control of the email, and replaces every session and code. */
async function activatePassword(transaction: Database, userId: string, passwordHash: string | null) {
  await deleteSessionsAndCodes(transaction, userId);
  const user = await updateUser(transaction, userId, { emailVerified: true, passwordHash, pendingPasswordHash: null });
  return startSession(transaction, user);
}

/** Throws outside the transaction that checked the code, because a rollback would refund the attempt. */
function requireSession(session: Session | null | undefined): Session {
  if (!session) throw new RefusalError({ code: 'invalid_code' });
  return session;
}

export async function verifyEmail(context: ServerContext, { email, password, code }: CodeCredentials) {
  const user = await findUserByEmail(context.database, email);
  const isPasswordCorrect = await verifySecret(user?.pendingPasswordHash, password);
  if (!user || !isPasswordCorrect) throw new RefusalError({ code: 'invalid_code' });
  const session = await runWithAccountLock(context, user.id, async (transaction, { pendingPasswordHash }) => {
    const isValid =
      pendingPasswordHash === user.pendingPasswordHash &&
      (await checkCode(transaction, context.signer, { userId: user.id, purpose: 'verification' }, code));
    return isValid ? activatePassword(transaction, user.id, pendingPasswordHash) : null;
  });
  return requireSession(session);
}

export async function logIn(context: ServerContext, { email, password }: Credentials): Promise<Session> {
  await context.rateLimiter.consume(LOGIN_FAILURE_LIMIT, email);
  const user = await findUserByEmail(context.database, email);
  const isPasswordCorrect = await verifySecret(user?.passwordHash, password);
  if (!user || !isPasswordCorrect) {
    const isPendingPassword = await verifySecret(user?.pendingPasswordHash, password);
    throw new RefusalError({ code: isPendingPassword ? 'email_unverified' : 'invalid_credentials' });
  }
  await context.rateLimiter.reset(LOGIN_FAILURE_LIMIT, email);
  return runWithAccountLock(context, user.id, (transaction, currentUser) => {
    // A recovery may have replaced the password while it was being verified.
    if (currentUser.passwordHash !== user.passwordHash) throw new RefusalError({ code: 'invalid_credentials' });
    return startSession(transaction, currentUser);
  });
}

export async function requestRecovery(context: ServerContext, email: string, language: Language) {
  await context.rateLimiter.consume(MAIL_LIMIT, email);
  const user = await findUserByEmail(context.database, email);
  if (!user) return;
  const code = await issueCode(context.database, context.signer, { userId: user.id, purpose: 'recovery' });
  context.mailer.sendInBackground(email, renderCodeMail(language, 'recovery', code));
}

export async function resetPassword(context: ServerContext, { email, password, code }: CodeCredentials) {
  const passwordHash = await hashSecret(password);
  const user = await findUserByEmail(context.database, email);
  if (!user) throw new RefusalError({ code: 'invalid_code' });
  const session = await runWithAccountLock(context, user.id, async (transaction) => {
    const isValid = await checkCode(transaction, context.signer, { userId: user.id, purpose: 'recovery' }, code);
    return isValid ? activatePassword(transaction, user.id, passwordHash) : null;
  });
  if (session) await context.rateLimiter.reset(LOGIN_FAILURE_LIMIT, email);
  return requireSession(session);
}
