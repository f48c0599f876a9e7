import { and, desc, eq, getTableColumns } from 'drizzle-orm';

import { getOnlyRow, type Database } from '@/server/db/database';
import { rooms, users, type UserRow } from '@/server/db/schema';
import { selectIsHiddenByReports } from '@/server/reports/repository';

export type RoomRow = typeof rooms.$inferSelect;
export type RoomRecord = RoomRow & { isHiddenByReports: boolean };

const getRoomFields = (database: Database) => ({
  ...getTableColumns(rooms),
  isHiddenByReports: selectIsHiddenByReports(database, 'room', rooms.id),
});

export function findRoomsOfUser(database: Database, userId: string): Promise<RoomRecord[]> {
  return database
    .select(getRoomFields(database))
    .from(rooms)
    .where(eq(rooms.userId, userId))
    .orderBy(desc(rooms.createdAt));
}

export async function findOwnedRoom(
  database: Database,
  userId: string,
  roomId: string,
): Promise<RoomRecord | undefined> {
  const [room] = await database
    .select(getRoomFields(database))
    .from(rooms)
    .where(and(eq(rooms.id, roomId), eq(rooms.userId, userId)));
  return room;
}

export async function findRoomByToken(
  database: Database,
  token: string,
): Promise<{ room: RoomRecord; owner: UserRow } | undefined> {
  const [row] = await database
    .select({ room: getRoomFields(database), owner: users })
    .from(rooms)
    .innerJoin(users, eq(users.id, rooms.userId))
    .where(eq(rooms.token, token));
  return row;
}

/** Reads the room and locks its row until `transaction` ends. */
export async function lockRoomRow(transaction: Database, roomId: string): Promise<RoomRow | undefined> {
  const [room] = await transaction.select().from(rooms).where(eq(rooms.id, roomId)).for('no key update');
  return room;
}

export async function insertRoom(database: Database, room: typeof rooms.$inferInsert): Promise<RoomRow> {
  return getOnlyRow(await database.insert(rooms).values(room).returning());
}

/** Ignores the undefined values of `changes`. */
export async function updateRoomRow(database: Database, roomId: string, changes: Partial<RoomRow>) {
  if (Object.values(changes).every((value) => value === undefined)) return;
  await database.update(rooms).set(changes).where(eq(rooms.id, roomId));
}

export async function deleteRoomRow(database: Database, roomId: string) {
  await database.delete(rooms).where(eq(rooms.id, roomId));
}
