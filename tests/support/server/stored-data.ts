import { escapeIdentifier } from 'pg';

import type { TestAccount } from './client';
import type { TestServer } from './index';
import {
  createPublicProfile,
  reportProfile,
  submitProfile,
  uploadPhoto,
  createPhoto,
  type TestModerator,
} from './profile';
import { enterRoom } from './recipient';
import { createMp4 } from './videos';

/** These counters belong to a visitor's address, not to an account. */
const ADDRESS_COUNTER_PATTERN = /^\((auth|pin|report):/;

/** Returns the rows, as text, of every table that PostgreSQL lists, and the files in the media directory. */
export async function readStoredData({ database: { $client: pool }, listMediaFiles }: TestServer) {
  const tables = await pool.query("SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public'");
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of tables.rows) {
    const { rows } = await pool.query(`SELECT record::text AS text FROM ${escapeIdentifier(name)} record ORDER BY 1`);
    rowsByTable[name] = rows.map(({ text }) => text).filter((text) => !ADDRESS_COUNTER_PATTERN.test(text));
  }
  return { rowsByTable, mediaFiles: await listMediaFiles() };
}

/** Creates a subscriber with a row in every table that can hold an account's data, and a file of every kind. */
export async function createPopulatedAccount(server: TestServer, moderator: TestModerator): Promise<TestAccount> {
  const { account, link } = await createPublicProfile(server, moderator);
  await submitProfile(server, account, { photoIds: [(await uploadPhoto(server, account)).id] });
  await uploadPhoto(server, account);
  await reportProfile(link, 1);

  const room = await server.createRoom(account);
  const { video } = (await server.uploadVideo(account, room.id, await createMp4())).body;
  const params = { roomId: room.id, videoId: video.id };
  await server.call('uploadPoster', { account, params, file: await createPhoto().toBuffer() });
  const recipient = await enterRoom(room.link);
  await recipient.post('/notes', { videoId: video.id, atMs: 42_000, text: 'Good pause' });
  await recipient.post('/reports', { reason: 'other' });

  await server.call('requestRecovery', { body: { email: account.email } });
  return account;
}
