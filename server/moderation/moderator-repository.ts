import { and, eq, gt, isNotNull } from 'drizzle-orm';

import { getOnlyRow, type Database } from '@/server/db/database';
import { moderators, moderatorSessions, type ModeratorRow } from '@/server/db/schema';

export async function findModerator(database: Database, email: string): Promise<ModeratorRow | undefined> {
  const [moderator] = await database.select().from(moderators).where(eq(moderators.email, email));
  return moderator;
}

/** Sets the password hash of the moderator `email`, who is created if needed, and deletes their sessions. */
export function replacePasswordHash(database: Database, email: string, passwordHash: string | null) {
  return database.transaction(async (transaction) => {
    const rows = await transaction
      .insert(moderators)
      .values({ email, passwordHash })
      .onConflictDoUpdate({ target: moderators.email, set: { passwordHash } })
      .returning();
    await transaction.delete(moderatorSessions).where(eq(moderatorSessions.moderatorId, getOnlyRow(rows).id));
  });
}

export async function insertModeratorSession(database: Database, session: typeof moderatorSessions.$inferInsert) {
  await database.insert(moderatorSessions).values(session);
}

export async function findSessionModerator(database: Database, tokenHash: string): Promise<ModeratorRow | undefined> {
  const isCurrent = and(gt(moderatorSessions.expiresAt, new Date()), isNotNull(moderators.passwordHash));
  const [session] = await database
    .select({ moderator: moderators })
    .from(moderatorSessions)
    .innerJoin(moderators, eq(moderators.id, moderatorSessions.moderatorId))
    .where(and(eq(moderatorSessions.tokenHash, tokenHash), isCurrent));
  return session?.moderator;
}

export async function deleteModeratorSession(database: Database, tokenHash: string) {
  await database.delete(moderatorSessions).where(eq(moderatorSessions.tokenHash, tokenHash));
}
