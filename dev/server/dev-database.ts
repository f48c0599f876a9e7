import { userInfo } from 'node:os';

import { Client, escapeIdentifier } from 'pg';

/** The dev server and the tests read only this variable, so they cannot reach a production DATABASE_URL. */
export const DEV_DATABASE_URL =
  process.env.DEV_DATABASE_URL || `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/sidelight_dev`;

/** Returns the URL of the database `databaseName` on the server of DEV_DATABASE_URL. */
export const getDatabaseUrl = (databaseName: string) =>
  Object.assign(new URL(DEV_DATABASE_URL), { pathname: `/${databaseName}` }).href;

const getDatabaseName = (databaseUrl: string) => decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

async function runOnMaintenanceDatabase(operation: (client: Client) => Promise<unknown>) {
  const client = new Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string) {
  const databaseName = getDatabaseName(databaseUrl);
  return runOnMaintenanceDatabase(async (client) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
    if (rowCount === 0) await client.query(`CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  });
}

export function dropDatabase(databaseUrl: string) {
  return runOnMaintenanceDatabase((client) =>
    client.query(`DROP DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`),
  );
}
