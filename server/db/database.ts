import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Client, Pool } from 'pg';
import type { Logger } from 'pino';

import { SECOND_MS } from '@/shared/units';

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
export type PooledDatabase = NodePgDatabase & { $client: Pool };

const CONNECTION_TIMEOUT_MS = 20 * SECOND_MS;

export function openDatabase(connectionString: string, logger: Logger): PooledDatabase {
  const pool = new Pool({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  // A lost connection emits `error` on its client and, if idle, on the pool. Unhandled, either ends the process.
  pool.on('connect', (client) => client.on('error', (error) => logger.error({ error }, 'Database connection failed')));
  pool.on('error', () => logger.debug('Removed an idle database connection'));
  return drizzle(pool, { casing: 'snake_case' });
}

/** Applies the pending migrations. An advisory lock serialises processes that start together. */
export async function migrateDatabase(connectionString: string, migrationDirectory: string) {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    await client.query("SELECT pg_advisory_lock(hashtext('sidelight.migrations'))");
    await migrate(drizzle(client), { migrationsFolder: migrationDirectory });
  } finally {
    await client.end();
  }
}

/** Returns the row of a statement that always yields one, such as INSERT … RETURNING. */
export function getOnlyRow<Row>(rows: Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) throw new Error(`Expected 1 row, received ${rows.length}`);
  return row;
}
