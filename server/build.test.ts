import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { promisify } from 'node:util';

import { startTestServer, type TestServer } from '@/tests/support/server';
import { createModerator, createQueueClient } from '@/tests/support/server/profile';
import { findFreePort } from '@/tests/support/server/server-process';
import { waitUntil } from '@/tests/support/server/wait-until';

// Inside the project, so that the bundle resolves its packages.
const OUTPUT_DIRECTORY = `dist/server-test-${process.pid}`;

const runNode = (nodeArguments: string[], env: object) =>
  promisify(execFile)(process.execPath, nodeArguments, { env: env as NodeJS.ProcessEnv });

const runOperator = (...commandArguments: string[]) =>
  runNode([`${OUTPUT_DIRECTORY}/operator.js`, ...commandArguments], { ...server.environment, PUBLIC_BASE_URL: url });

let server: TestServer;
let productionProcess: ChildProcess;
let url: string;

beforeAll(async () => {
  [server] = await Promise.all([
    startTestServer(),
    runNode(['--import', 'tsx', 'server/build.ts', OUTPUT_DIRECTORY], process.env),
  ]);
  const port = String(await findFreePort());
  url = `http://127.0.0.1:${port}`;
  productionProcess = spawn(process.execPath, [`${OUTPUT_DIRECTORY}/index.js`], {
    env: { ...server.environment, NODE_ENV: 'production', PUBLIC_BASE_URL: url, HOST: '127.0.0.1', PORT: port },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await waitUntil(() => fetch(`${url}/health`).catch(() => null));
});

afterAll(async () => {
  productionProcess.kill('SIGKILL');
  await Promise.all([server.stop(), rm(OUTPUT_DIRECTORY, { recursive: true })]);
});

test.each([
  ['/health', 200],
  ['/r/unknown', 404],
  ['/assets/room.js', 200],
  ['/assets/tokens.css', 200],
])('the built server answers %s with status %i', async (path, expectedStatus) => {
  expect((await fetch(url + path)).status).toBe(expectedStatus);
});

test('the built server has neither the signing route nor CORS', async () => {
  const response = await fetch(`${url}/dev/purchase-token`, {
    method: 'POST',
    headers: { Origin: 'http://localhost:8082' },
  });

  expect([response.status, response.headers.get('Access-Control-Allow-Origin')]).toEqual([404, null]);
});

test('an invalid configuration stops the start and names the variable', async () => {
  const start = runNode([`${OUTPUT_DIRECTORY}/index.js`], {
    ...server.environment,
    PUBLIC_BASE_URL: url,
    SIGNING_SECRET: 'short',
  });

  await expect(start).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('SIGNING_SECRET') });
});

test('the operator command grants VIP', async () => {
  const account = await server.createAccount({ isVip: false });

  await runOperator('grant-vip', account.email, '30');

  expect((await server.call('getAccount', { account })).body.subscription.state).toBe('active');
});

test('the built server has no default moderator', async () => {
  expect((await createQueueClient(url).signIn('moderator@sidelight.test')).status).toBe(403);
});

test('the operator command creates a moderator and prints the password', async () => {
  const { stdout } = await runOperator('create-moderator', 'sam@sidelight.test');

  const response = await createQueueClient(url).signIn('sam@sidelight.test', stdout.trim().split(' ').at(-1));

  expect(response.location).toBe('/moderation');
});

test('the operator command that disables a moderator ends their session', async () => {
  const moderator = await createModerator(server);

  await runOperator('disable-moderator', moderator.email);

  expect((await moderator.request('/moderation')).location).toBe('/moderation/sign-in');
});
