import { inArray, lt } from 'drizzle-orm';

import type { Database } from '@/server/db/database';
import { emailCodes, moderatorSessions, profilePhotos, rateLimits, roomVideos, sessions } from '@/server/db/schema';

/** Every column that holds a media key. Clean-up removes a file that none of them references. */
const MEDIA_KEY_COLUMNS = [roomVideos.storageKey, roomVideos.posterKey, profilePhotos.storageKey];

export async function findUnreferencedKeys(database: Database, keys: string[]): Promise<string[]> {
  const referencedKeys = new Set<string | null>();
  for (const column of MEDIA_KEY_COLUMNS) {
    const rows = await database.select({ key: column }).from(column.table).where(inArray(column, keys));
    for (const { key } of rows) referencedKeys.add(key);
  }
  return keys.filter((key) => !referencedKeys.has(key));
}

export async function deleteExpiredRows(database: Database) {
  const now = new Date();
  await database.delete(sessions).where(lt(sessions.expiresAt, now));
  await database.delete(moderatorSessions).where(lt(moderatorSessions.expiresAt, now));
  await database.delete(emailCodes).where(lt(emailCodes.expiresAt, now));
  await database.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
}
