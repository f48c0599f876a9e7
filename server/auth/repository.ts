import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from '@/server/db/database';
import { emailCodes, sessions, users, type CodePurpose } from '@/server/db/schema';
import { CODE_LIMITS } from '@/shared/cloud-limits';

export async function insertSession(database: Database, session: typeof sessions.$inferInsert) {
  await database.insert(sessions).values(session);
}

export async function findCurrentSession(database: Database, tokenHash: string) {
  const [session] = await database
    .select({ user: users, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, new Date())));
  return session;
}

export async function updateSessionExpiry(database: Database, tokenHash: string, expiresAt: Date) {
  await database.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(database: Database, tokenHash: string) {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSessionsAndCodes(database: Database, userId: string) {
  await database.delete(sessions).where(eq(sessions.userId, userId));
  await database.delete(emailCodes).where(eq(emailCodes.userId, userId));
}

export async function upsertCode(database: Database, code: typeof emailCodes.$inferInsert) {
  await database
    .insert(emailCodes)
    .values(code)
    .onConflictDoUpdate({ target: [emailCodes.userId, emailCodes.purpose], set: { ...code, attemptCount: 0 } });
}

/** Counts one attempt and returns the code's hash, unless the code is missing, expired or out of attempts. */
export async function consumeCodeAttempt(database: Database, userId: string, purpose: CodePurpose) {
  const [code] = await database
    .update(emailCodes)
    .set({ attemptCount: sql`${emailCodes.attemptCount} + 1` })
    .where(
      and(
        eq(emailCodes.userId, userId),
        eq(emailCodes.purpose, purpose),
        gt(emailCodes.expiresAt, new Date()),
        lt(emailCodes.attemptCount, CODE_LIMITS.maxAttemptCount),
      ),
    )
    .returning({ codeHash: emailCodes.codeHash });
  return code?.codeHash;
}
