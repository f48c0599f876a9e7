import { randomUUID } from 'node:crypto';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import pino from 'pino';

import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from '@/dev/server/dev-database';
import { DEV_ENVIRONMENT } from '@/dev/server/dev-environment';
import { SEED_PIN, seedAccount, type SeedAccount } from '@/dev/server/seed';
import { TEST_PASSWORD } from '@/dev/server/test-logins';
import { startSession } from '@/server/auth/sessions';
import { openDatabase } from '@/server/db/database';
import type { EndpointName } from '@/shared/api';
import type { Room, RoomSettings } from '@/shared/api/rooms';

import { callEndpoint, type CallOptions, type TestAccount } from './client';
import { startMailbox } from './mailbox';
import { startServerProcess, type ProcessOptions, type ServerProcess } from './server-process';

const DEFAULT_ROOM_SETTINGS = {
  title: 'Night Ferry',
  performerName: 'Ana Reyes',
  role: 'Mara',
  expiryDays: 1,
  pin: SEED_PIN,
  notesEnabled: true,
};

export const createEmail = () => `${randomUUID().slice(0, 8)}@sidelight.test`;

/** Starts the real server in a child process, with its own database, media directory and SMTP server. */
export async function startTestServer() {
  const databaseUrl = getDatabaseUrl(`sidelight_test_${randomUUID().replaceAll('-', '')}`);
  await createDatabaseIfMissing(databaseUrl);
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'sidelight-server-'));
  const mediaDirectory = path.join(rootDirectory, 'media');
  const mailbox = await startMailbox();
  const environment = {
    ...DEV_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mailbox.smtpUrl,
    MEDIA_DIRECTORY: mediaDirectory,
    ASSET_DIRECTORY: path.join(rootDirectory, 'assets'),
    TRUSTED_PROXY_COUNT: '1',
    LOG_LEVEL: 'info',
  };
  const database = openDatabase(databaseUrl, pino({ level: 'silent' }));
  const processes: ServerProcess[] = [];

  /** Starts one more process on the same database and media directory. */
  async function startProcess(options?: ProcessOptions, overrides: Record<string, string> = {}) {
    const serverProcess = await startServerProcess({ ...environment, ...overrides }, options);
    processes.push(serverProcess);
    return serverProcess;
  }

  async function stop() {
    await Promise.all(processes.map((serverProcess) => serverProcess.stop()));
    await Promise.all([mailbox.stop(), database.$client.end(), rm(rootDirectory, { recursive: true })]);
    await dropDatabase(databaseUrl);
  }

  const mainProcess = await startProcess().catch(async (error) => {
    await stop();
    throw error;
  });
  const call = <Name extends EndpointName>(name: Name, options?: CallOptions) =>
    callEndpoint(mainProcess.url, name, options);

  return {
    url: mainProcess.url,
    mainProcess,
    environment,
    database,
    mediaDirectory,
    startProcess,
    call,
    readMail: mailbox.readMail,
    readCode: mailbox.readCode,
    listMediaFiles: async () => (await readdir(mediaDirectory)).sort(),
    /** By default the account meets every hosting condition. */
    async createAccount(options: Partial<SeedAccount> = {}): Promise<TestAccount> {
      const account = { email: createEmail(), password: TEST_PASSWORD, ...options };
      const user = await seedAccount(database, mediaDirectory, account);
      const { token } = await startSession(database, user);
      return { userId: user.id, email: account.email, password: account.password, token };
    },
    async createRoom(account: TestAccount, settings: Partial<RoomSettings> = {}): Promise<Room> {
      const { body } = await call('createRoom', { account, body: { ...DEFAULT_ROOM_SETTINGS, ...settings } });
      if (body.error) throw new Error(`createRoom was refused with ${JSON.stringify(body.error)}`);
      return body;
    },
    uploadVideo: (account: TestAccount, roomId: string, file: Uint8Array, label = 'Scene 1') =>
      call('uploadVideo', { account, params: { roomId }, file, body: { label } }),
    stop,
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
