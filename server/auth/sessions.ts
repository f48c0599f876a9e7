import { toAccount } from '@/server/accounts/service';
import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';
import type { UserRow } from '@/server/db/schema';
import { RefusalError } from '@/server/http/refusal-error';
import { generateToken, hashToken } from '@/server/security/secrets';
import type { Session } from '@/shared/api/auth';
import { DAY_MS } from '@/shared/units';

import { deleteSession, findCurrentSession, insertSession, updateSessionExpiry } from './repository';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;

const computeExpiry = () => new Date(Date.now() + SESSION_IDLE_TIMEOUT_MS);

export async function startSession(database: Database, user: UserRow): Promise<Session> {
  const token = generateToken(32);
  await insertSession(database, { tokenHash: hashToken(token), userId: user.id, expiresAt: computeExpiry() });
  return { token, account: toAccount(user) };
}

/** Returns the user of the session `token` and extends the session, or throws `unauthenticated`. */
export async function authenticateSession({ database }: ServerContext, token = ''): Promise<UserRow> {
  const tokenHash = hashToken(token);
  const session = await findCurrentSession(database, tokenHash);
  if (!session) throw new RefusalError({ code: 'unauthenticated' });
  const expiresAt = computeExpiry();
  if (expiresAt.getTime() - session.expiresAt.getTime() > SESSION_RENEWAL_INTERVAL_MS) {
    await updateSessionExpiry(database, tokenHash, expiresAt);
  }
  return session.user;
}

export async function endSession({ database }: ServerContext, token = '') {
  await deleteSession(database, hashToken(token));
}
