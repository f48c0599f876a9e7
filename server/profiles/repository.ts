import { eq, getTableColumns, type SQL } from 'drizzle-orm';

import type { Database } from '@/server/db/database';
import { profiles, users, type UserRow } from '@/server/db/schema';
import { selectIsHiddenByReports } from '@/server/reports/repository';

export type ProfileRow = typeof profiles.$inferSelect;
export type ProfileRecord = ProfileRow & { isHiddenByReports: boolean; owner: UserRow };

async function findProfile(database: Database, condition: SQL): Promise<ProfileRecord | undefined> {
  const isHiddenByReports = selectIsHiddenByReports(database, 'profile', profiles.id);
  const [profile] = await database
    .select({ ...getTableColumns(profiles), isHiddenByReports, owner: users })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(condition);
  return profile;
}

export const findProfileById = (database: Database, id: string) => findProfile(database, eq(profiles.id, id));
export const findProfileBySlug = (database: Database, slug: string) => findProfile(database, eq(profiles.slug, slug));
export const findProfileOfUser = (database: Database, userId: string) =>
  findProfile(database, eq(profiles.userId, userId));

export async function insertProfile(database: Database, profile: typeof profiles.$inferInsert) {
  await database.insert(profiles).values(profile);
}

export async function updateProfileRow(database: Database, profileId: string, changes: Partial<ProfileRow>) {
  await database.update(profiles).set(changes).where(eq(profiles.id, profileId));
}
