import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './drizzle/migrations';

/** A connection or a transaction, on any synchronous SQLite driver. */
export type Database = BaseSQLiteDatabase<'sync', unknown>;

/** The options that every driver passes to `drizzle`. */
export const DRIZZLE_OPTIONS = { casing: 'snake_case' } as const;

/** Applies the pending migrations, then enables foreign keys, whose cascades would empty a table that a migration rebuilds. */
export async function migrateDatabase(database: Database): Promise<void> {
  database.run('PRAGMA foreign_keys = OFF');
  // The migrator is typed for expo-sqlite but uses only the dialect and session, which all synchronous drivers have.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.run('PRAGMA foreign_keys = ON');
}
