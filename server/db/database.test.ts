import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { Client } from 'pg';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '@/dev/server/dev-database';

import { migrateDatabase } from './database';

const MIGRATION_DIRECTORY = 'server/drizzle';
/** Plain SQL, because the schema's code describes only the latest version. */
const FIRST_RELEASE_ROWS = `
  INSERT INTO users (email, password_hash) VALUES ('ana@sidelight.test', 'hash');
  INSERT INTO moderators (email) VALUES ('sam@sidelight.test');
  INSERT INTO decisions (moderator_id, owner_id, target_type, target_id, target_name, action)
    SELECT moderators.id, users.id, 'profile', gen_random_uuid(), 'Ana Reyes', 'approve' FROM moderators, users;
  INSERT INTO rate_limits (key, points) VALUES ('login:subject', 3);`;

const databaseUrl = getDatabaseUrl(`sidelight_test_${randomUUID().replaceAll('-', '')}`);
const client = new Client(databaseUrl);

async function applyFirstMigration() {
  const directory = await mkdtemp(path.join(tmpdir(), 'sidelight-migrations-'));
  await cp(MIGRATION_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  await migrateDatabase(databaseUrl, directory);
  await rm(directory, { recursive: true });
}

describe('migrating a database of the first release', () => {
  beforeAll(async () => {
    await createDatabaseIfMissing(databaseUrl);
    await client.connect();
    await applyFirstMigration();
    await client.query(FIRST_RELEASE_ROWS);
    await migrateDatabase(databaseUrl, MIGRATION_DIRECTORY);
  });

  afterAll(async () => {
    await client.end();
    await dropDatabase(databaseUrl);
  });

  test('keeps its rows', async () => {
    const { rows } = await client.query('SELECT email, target_name, points FROM users, decisions, rate_limits');

    expect(rows).toEqual([{ email: 'ana@sidelight.test', target_name: 'Ana Reyes', points: 3 }]);
  });

  test('applies the later migrations', async () => {
    const { rows } = await client.query(
      "SELECT indexname FROM pg_indexes WHERE indexname ~ '^(decisions_created_at|rate_limits_subject)' ORDER BY 1",
    );

    expect(rows.map((row) => row.indexname)).toEqual(['decisions_created_at_id_index', 'rate_limits_subject_index']);
  });
});
