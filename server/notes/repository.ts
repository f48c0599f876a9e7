import { and, desc, eq, inArray } from 'drizzle-orm';

import type { Database } from '@/server/db/database';
import { notes, rooms, roomVideos } from '@/server/db/schema';

function isNoteOfUser(database: Database, userId: string) {
  const videoIds = database
    .select({ id: roomVideos.id })
    .from(roomVideos)
    .innerJoin(rooms, eq(rooms.id, roomVideos.roomId))
    .where(eq(rooms.userId, userId));
  return inArray(notes.roomVideoId, videoIds);
}

/** Returns the notes on the videos of `userId`, newest first. */
export function findNotesOfUser(database: Database, userId: string) {
  return database.select().from(notes).where(isNoteOfUser(database, userId)).orderBy(desc(notes.createdAt));
}

export async function insertNote(database: Database, note: typeof notes.$inferInsert) {
  await database.insert(notes).values(note);
}

export async function deleteOwnedNote(database: Database, userId: string, noteId: string) {
  const [note] = await database
    .delete(notes)
    .where(and(eq(notes.id, noteId), isNoteOfUser(database, userId)))
    .returning();
  return note;
}
