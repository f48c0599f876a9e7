import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import migrations from './drizzle/migrations';

/** Applies the pending migrations with foreign keys off, since their cascades would empty a table that one rebuilds. */
export async function migrateDatabase(database: Database): Promise<void> {
  database.run('PRAGMA foreign_keys = OFF');
  // The migrator is typed for expo-sqlite but uses only the dialect and session, which all synchronous drivers have.
  await migrate(database as ExpoSQLiteDatabase, migrations);
  database.run('PRAGMA foreign_keys = ON');
}
