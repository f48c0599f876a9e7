import { createApiClient } from '@/services/cloud/api-client';
import { sendJson } from '@/services/cloud/send-json';
import { startTestServer } from '@/tests/support/server';
import { createTestCoreServices } from '@/tests/support/services/core';

import { insertUser } from './account-handlers';
import { FAKE_SERVER_URL, FakeServer } from './index';

const CREDENTIALS = { email: 'ana@sidelight.test', password: 'rehearse42' };
const ROOM_SETTINGS = { title: 'Night Ferry', performerName: 'Ana Reyes', expiryDays: 7, pin: '482913' };
const UNKNOWN_ROOM_ID = '00000000-0000-4000-8000-000000000000';

async function startFakeServer() {
  const server = new FakeServer((await createTestCoreServices()).files);
  insertUser(server.state, { email: CREDENTIALS.email, emailVerified: true }, CREDENTIALS.password);
  return { client: createApiClient({ baseUrl: FAKE_SERVER_URL, transport: server }), stop: async () => {} };
}

async function startRealServer() {
  const server = await startTestServer();
  await server.createAccount({ ...CREDENTIALS, isVip: false, declared18: false });
  return { client: createApiClient({ baseUrl: server.url, transport: { sendJson } }), stop: server.stop };
}

describe.each([
  ['fake', startFakeServer],
  ['real', startRealServer],
])('the %s server', (_, startServer) => {
  let server;
  let token;
  const callApi = (name, request = {}, callerToken = token) =>
    server.client.call(name, request, { token: callerToken, language: 'en' });

  beforeAll(async () => {
    server = await startServer();
    ({ token } = await callApi('logIn', { body: CREDENTIALS }, null));
  });
  afterAll(() => server.stop());

  test('gives a new account the whole quota', async () => {
    expect(await callApi('getQuota')).toEqual({ limitBytes: 300_000_000, usedBytes: 0, remainingBytes: 300_000_000 });
  });

  test('refuses an unknown token', async () => {
    await expect(callApi('getQuota', {}, 'unknown')).rejects.toMatchObject({ refusal: { code: 'unauthenticated' } });
  });

  test.each([
    ['invalid_credentials', 'logIn', { body: { ...CREDENTIALS, password: 'another password' } }],
    ['invalid_code', 'resetPassword', { body: { ...CREDENTIALS, code: '000000' } }],
    ['invalid_request', 'createRoom', { body: { ...ROOM_SETTINGS, expiryDays: 31 } }],
    ['vip_required', 'createRoom', { body: ROOM_SETTINGS }],
    ['not_found', 'getRoom', { params: { roomId: UNKNOWN_ROOM_ID } }],
  ])('refuses with %s', async (code, name, request) => {
    await expect(callApi(name, request)).rejects.toMatchObject({ refusal: { code } });
  });
});
