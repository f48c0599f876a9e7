import { startTestServer, type TestServer } from '@/tests/support/server';
import type { TestAccount } from '@/tests/support/server/client';
import { openUpload } from '@/tests/support/server/open-upload';
import { createModerator, uploadPhoto, type TestModerator } from '@/tests/support/server/profile';
import { createPopulatedAccount, readStoredData } from '@/tests/support/server/stored-data';
import { createUploader } from '@/tests/support/server/uploader';
import { createMp4 } from '@/tests/support/server/videos';
import { waitUntil } from '@/tests/support/server/wait-until';

let server: TestServer;
let moderator: TestModerator;

beforeAll(async () => {
  server = await startTestServer();
  moderator = await createModerator(server);
});
afterAll(() => server.stop());

const deleteAccount = (account: TestAccount, password = account.password) =>
  server.call('deleteAccount', { account, body: { password } });

/** Returns an upload whose bytes are in a partial file, and whose request has not ended. */
async function startUpload() {
  const { account, roomId, listNewFiles } = await createUploader(server);
  const upload = openUpload(server.url, account, roomId);
  await upload.write(await createMp4());
  await waitUntil(async () => (await listNewFiles()).length > 0);
  return { account, upload };
}

test('the populated account has a row in every table', async () => {
  await createPopulatedAccount(server, moderator);

  const { rowsByTable } = await readStoredData(server);

  expect(Object.keys(rowsByTable).filter((name) => rowsByTable[name]?.length === 0)).toEqual([]);
});

test('deletion removes every row and file of the account, and nothing of another', async () => {
  await createPopulatedAccount(server, moderator);
  const expectedData = await readStoredData(server);
  const account = await createPopulatedAccount(server, moderator);

  await deleteAccount(account);

  expect(await readStoredData(server)).toEqual(expectedData);
});

test('deletion needs no subscription', async () => {
  const account = await server.createAccount({ isVip: false, declared18: false });

  expect((await deleteAccount(account)).status).toBe(200);
});

test('a wrong password deletes nothing', async () => {
  const account = await server.createAccount();

  const { body } = await deleteAccount(account, 'wrong password');

  expect(body.error).toEqual({ code: 'invalid_credentials' });
  expect((await server.call('getAccount', { account })).status).toBe(200);
});

test('an upload that ends after the deletion leaves nothing', async () => {
  const expectedData = await readStoredData(server);
  const { account, upload } = await startUpload();

  await deleteAccount(account);
  upload.finish();

  expect(await upload.responseBody).toEqual({ error: { code: 'unauthenticated' } });
  expect(await readStoredData(server)).toEqual(expectedData);
});

test('an upload that stalls after the deletion is ended and leaves nothing', async () => {
  const expectedData = await readStoredData(server);
  const { account, upload } = await startUpload();

  await deleteAccount(account);

  expect(await upload.responseBody).toEqual({ error: { code: 'unauthenticated' } });
  expect(await readStoredData(server)).toEqual(expectedData);
  upload.abort();
});

test('photo uploads that race the deletion leave no file', async () => {
  const expectedFiles = await server.listMediaFiles();
  const account = await server.createAccount();

  await Promise.all([deleteAccount(account), ...Array.from({ length: 8 }, () => uploadPhoto(server, account))]);

  expect(await server.listMediaFiles()).toEqual(expectedFiles);
});
