import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

/** A connection or a transaction, on any synchronous SQLite driver. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** The options that every driver passes to `drizzle`. */
export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;
