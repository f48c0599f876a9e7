import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs, { type SqlJsConfig } from 'sql.js';

import { DRIZZLE_OPTIONS } from '@/db/database';

interface SqlJsOptions {
  config?: SqlJsConfig;
  /** The bytes of an existing database file. */
  bytes?: Uint8Array;
  onQuery?(query: string): void;
}

/** Opens an in-memory SQLite database, for where expo-sqlite's synchronous API does not run. */
export async function openSqlJsDatabase({ config, bytes, onQuery }: SqlJsOptions = {}) {
  const sqlJs = await initSqlJs(config);
  const connection = new sqlJs.Database(bytes);
  const database = drizzle(connection, { ...DRIZZLE_OPTIONS, logger: onQuery && { logQuery: onQuery } });

  function exportBytes(): Uint8Array<ArrayBuffer> {
    const exportedBytes = new Uint8Array(connection.export());
    // export() reopens the connection, which resets this setting.
    connection.run('PRAGMA foreign_keys = ON');
    return exportedBytes;
  }

  return { database, exportBytes };
}
