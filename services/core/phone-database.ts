import { drizzle } from 'drizzle-orm/expo-sqlite';
import { openDatabaseSync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import { DRIZZLE_OPTIONS, type Database } from '@/db/database';

/**
 * Opens the database with one prepared statement per SQL text. Drizzle prepares a statement for each query and never
 * finalizes it, which would leak its native memory and its bound values.
 */
export function openPhoneDatabase(): Database {
  const connection = openDatabaseSync('sidelight.db');
  const statementsBySql = new Map<string, SQLiteStatement>();

  function prepareSync(sql: string): SQLiteStatement {
    const statement = statementsBySql.get(sql) ?? connection.prepareSync(sql);
    statementsBySql.set(sql, statement);
    return statement;
  }

  // The driver calls no other method of its client.
  return drizzle({ prepareSync } as SQLiteDatabase, DRIZZLE_OPTIONS);
}
