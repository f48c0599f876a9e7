import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import { getOnlyRow, type Database } from '@/server/db/database';
import { notes, rooms, roomVideos } from '@/server/db/schema';

export type VideoRow = typeof roomVideos.$inferSelect;
export type VideoRecord = VideoRow & { noteCount: number };

/** Returns the videos that meet `condition`, oldest first. */
function findVideos(database: Database, condition: SQL | undefined): Promise<VideoRecord[]> {
  return database
    .select({ ...getTableColumns(roomVideos), noteCount: database.$count(notes, eq(notes.roomVideoId, roomVideos.id)) })
    .from(roomVideos)
    .innerJoin(rooms, eq(rooms.id, roomVideos.roomId))
    .where(condition)
    .orderBy(roomVideos.createdAt);
}

export const findVideosOfUser = (database: Database, userId: string) => findVideos(database, eq(rooms.userId, userId));
export const findVideosOfRoom = (database: Database, roomId: string) => findVideos(database, eq(rooms.id, roomId));

export interface VideoReference {
  roomId: string;
  videoId: string;
}

export async function findOwnedVideo(database: Database, userId: string, { roomId, videoId }: VideoReference) {
  const [video] = await findVideos(
    database,
    and(eq(rooms.userId, userId), eq(rooms.id, roomId), eq(roomVideos.id, videoId)),
  );
  return video;
}

export function countVideosOfRoom(database: Database, roomId: string): Promise<number> {
  return database.$count(roomVideos, eq(roomVideos.roomId, roomId));
}

export async function sumVideoBytes(database: Database, userId: string): Promise<number> {
  const rows = await database
    .select({ sizeBytes: sql`coalesce(sum(${roomVideos.sizeBytes}), 0)`.mapWith(Number) })
    .from(roomVideos)
    .innerJoin(rooms, eq(rooms.id, roomVideos.roomId))
    .where(eq(rooms.userId, userId));
  return getOnlyRow(rows).sizeBytes;
}

export async function insertVideo(database: Database, video: typeof roomVideos.$inferInsert): Promise<VideoRow> {
  return getOnlyRow(await database.insert(roomVideos).values(video).returning());
}

export async function updatePosterKey(database: Database, videoId: string, posterKey: string) {
  await database.update(roomVideos).set({ posterKey }).where(eq(roomVideos.id, videoId));
}

export async function deleteVideoRow(database: Database, videoId: string) {
  await database.delete(roomVideos).where(eq(roomVideos.id, videoId));
}
