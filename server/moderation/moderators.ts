import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';
import { generateToken, hashSecret, hashToken, verifySecret } from '@/server/security/secrets';
import { HOUR_MS, MINUTE_MS } from '@/shared/units';

import { findModerator, insertModeratorSession, replacePasswordHash } from './moderator-repository';

export const SESSION_LIFETIME_MS = 12 * HOUR_MS;
const FAILURE_LIMIT = { name: 'moderator-failure', maxRequestCount: 10, windowMs: 15 * MINUTE_MS };

export async function saveModerator(database: Database, email: string, password: string) {
  await replacePasswordHash(database, email, await hashSecret(password));
}

export async function disableModerator(database: Database, email: string) {
  if (!(await findModerator(database, email))) throw new Error(`No moderator has the email ${email}`);
  await replacePasswordHash(database, email, null);
}

/** Returns the token of a new session, or null for wrong credentials. */
export async function signInModerator({ database, rateLimiter }: ServerContext, email: string, password: string) {
  // Prefixed, because deleting an account with the same email deletes that email's counters.
  const subject = `moderator ${email}`;
  await rateLimiter.consume(FAILURE_LIMIT, subject);
  const moderator = await findModerator(database, email);
  const isPasswordCorrect = await verifySecret(moderator?.passwordHash, password);
  if (!moderator || !isPasswordCorrect) return null;
  await rateLimiter.reset(FAILURE_LIMIT, subject);
  const token = generateToken(32);
  const expiresAt = new Date(Date.now() + SESSION_LIFETIME_MS);
  await insertModeratorSession(database, { tokenHash: hashToken(token), moderatorId: moderator.id, expiresAt });
  return token;
}
