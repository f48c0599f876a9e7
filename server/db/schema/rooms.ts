import { boolean, doublePrecision, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import type { Ratio } from '@/shared/ratio';

import { createdAtColumn, idColumn, timestampColumn } from './columns';
import { userIdColumn } from './users';

export const rooms = pgTable(
  'rooms',
  {
    id: idColumn(),
    userId: userIdColumn(),
    token: text().notNull().unique(),
    title: text().notNull(),
    performerName: text().notNull(),
    role: text().notNull().default(''),
    pinHash: text().notNull(),
    pinVersion: integer().notNull().default(1),
    /** The times of the recent wrong PINs, in Unix milliseconds. */
    pinFailureTimesMs: jsonb().$type<number[]>().notNull().default([]),
    lockedUntil: timestampColumn(),
    expiresAt: timestampColumn().notNull(),
    notesEnabled: boolean().notNull().default(false),
    downloadEnabled: boolean().notNull().default(false),
    revoked: boolean().notNull().default(false),
    takenDown: boolean().notNull().default(false),
    createdAt: createdAtColumn(),
  },
  (table) => [index('rooms_user_id_index').on(table.userId)],
);

export const roomVideos = pgTable(
  'room_videos',
  {
    id: idColumn(),
    roomId: uuid()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    storageKey: text().notNull().unique('room_videos_storage_key_unique'),
    posterKey: text().unique('room_videos_poster_key_unique'),
    label: text().notNull(),
    sizeBytes: integer().notNull(),
    durationSec: doublePrecision().notNull(),
    ratio: text().$type<Ratio>().notNull(),
    createdAt: createdAtColumn(),
  },
  (table) => [index('room_videos_room_id_index').on(table.roomId)],
);

export const notes = pgTable(
  'notes',
  {
    id: idColumn(),
    roomVideoId: uuid()
      .notNull()
      .references(() => roomVideos.id, { onDelete: 'cascade' }),
    atMs: integer().notNull(),
    text: text().notNull(),
    name: text(),
    createdAt: createdAtColumn(),
  },
  (table) => [index('notes_room_video_id_index').on(table.roomVideoId)],
);
