import { desc, eq, inArray } from 'drizzle-orm';

import { getOnlyRow, type Database } from '@/server/db/database';
import { profilePhotos } from '@/server/db/schema';

export type PhotoRow = typeof profilePhotos.$inferSelect;

/** Returns the photos of every version and those that no version lists yet, newest first. */
export function findPhotosOfUser(database: Database, userId: string): Promise<PhotoRow[]> {
  return database
    .select()
    .from(profilePhotos)
    .where(eq(profilePhotos.userId, userId))
    .orderBy(desc(profilePhotos.createdAt));
}

/** Returns the photos in the order of `photoIds`, omitting any that does not exist. */
export async function findPhotos(database: Database, photoIds: string[]): Promise<PhotoRow[]> {
  const photos = await database.select().from(profilePhotos).where(inArray(profilePhotos.id, photoIds));
  return photoIds.flatMap((photoId) => photos.filter((photo) => photo.id === photoId));
}

export async function insertPhoto(database: Database, photo: typeof profilePhotos.$inferInsert): Promise<PhotoRow> {
  return getOnlyRow(await database.insert(profilePhotos).values(photo).returning());
}

/** Returns the storage keys of the deleted rows, for the caller to remove once the transaction has committed. */
export async function deletePhotoRows(database: Database, photoIds: string[]): Promise<string[]> {
  const photos = await database.delete(profilePhotos).where(inArray(profilePhotos.id, photoIds)).returning();
  return photos.map((photo) => photo.storageKey);
}
