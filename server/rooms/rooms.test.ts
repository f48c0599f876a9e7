import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { users } from '@/server/db/schema';
import { ENDPOINTS, type EndpointName } from '@/shared/api';
import { startTestServer, type TestServer } from '@/tests/support/server';
import { enterRoom } from '@/tests/support/server/recipient';
import { createRoomWithVideo } from '@/tests/support/server/room';
import { createMp4 } from '@/tests/support/server/videos';

const SETTINGS = { title: 'Night Ferry', performerName: 'Ana Reyes', expiryDays: 7, pin: '123456' };
const endpointNames = Object.keys(ENDPOINTS) as EndpointName[];

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

describe('creating a room', () => {
  test('downloads are off by default', async () => {
    const { body } = await server.call('createRoom', { account: await server.createAccount(), body: SETTINGS });

    expect(body).toMatchObject({ downloadEnabled: false, closedReason: null });
  });

  test.each([
    [{ isVerified: false }, 'email_unverified'],
    [{ isVip: false }, 'vip_required'],
    [{ declared18: false }, 'declaration_required'],
  ])('an account with %j is refused with %s', async (options, code) => {
    const response = await server.call('createRoom', { account: await server.createAccount(options), body: SETTINGS });

    expect(response).toEqual({ status: 403, body: { error: { code } } });
  });

  test.each([
    [{ expiryDays: 0 }, 400],
    [{ expiryDays: 1 }, 200],
    [{ expiryDays: 30 }, 200],
    [{ expiryDays: 31 }, 400],
    [{ pin: '12345' }, 400],
    [{ pin: '1234567' }, 400],
    [{ pin: '12345a' }, 400],
    [{ title: ' ' }, 400],
    [{ title: 'A\0B' }, 400],
  ])('the setting %j gets status %i', async (setting, expectedStatus) => {
    const account = await server.createAccount();

    expect((await server.call('createRoom', { account, body: { ...SETTINGS, ...setting } })).status).toBe(
      expectedStatus,
    );
  });

  test.each([
    [100_000, 200],
    [100_001, 413],
  ])('a JSON body of %i bytes gets status %i', async (sizeBytes, expectedStatus) => {
    const padding = 'x'.repeat(sizeBytes - JSON.stringify({ ...SETTINGS, padding: '' }).length);

    const { status } = await server.call('createRoom', {
      account: await server.createAccount(),
      body: { ...SETTINGS, padding },
    });

    expect(status).toBe(expectedStatus);
  });
});

test('an update changes only the settings that it names', async () => {
  const { account, room, params } = await createRoomWithVideo(server, { downloadEnabled: true });

  const { body } = await server.call('updateRoom', { account, params, body: { notesEnabled: false } });

  expect(body).toMatchObject({ notesEnabled: false, downloadEnabled: true, role: 'Mara', expiresAt: room.expiresAt });
});

test('a revoked room cannot be reopened', async () => {
  const { account, params } = await createRoomWithVideo(server);
  await server.call('revokeRoom', { account, params });

  const { body } = await server.call('updateRoom', { account, params, body: { expiryDays: 7 } });

  expect(body.error).toEqual({ code: 'room_revoked' });
});

test.each([
  ['revokeRoom', 200],
  ['deleteVideo', 200],
  ['deleteRoom', 200],
  ['uploadVideo', 403],
] as const)('after the subscription lapses, %s gets status %i', async (name, expectedStatus) => {
  const { account, params } = await createRoomWithVideo(server);
  await server.database.update(users).set({ subscriptionExpiresAt: new Date() }).where(eq(users.id, account.userId));

  expect((await server.call(name, { account, params, file: await createMp4() })).status).toBe(expectedStatus);
});

describe("the author's playback URL", () => {
  test('serves ranges without a bearer token', async () => {
    const { video } = await createRoomWithVideo(server);

    const response = await fetch(video.playbackUrl, { headers: { Range: 'bytes=4-7' } });

    expect([response.status, await response.text()]).toEqual([206, 'ftyp']);
  });

  test('is invalid with a later expiry', async () => {
    const { video } = await createRoomWithVideo(server);

    expect((await fetch(video.playbackUrl.replace('/media/', '/media/9'))).status).toBe(404);
  });

  test('stops working when the video is removed', async () => {
    const { account, video, params } = await createRoomWithVideo(server);

    await server.call('deleteVideo', { account, params });

    expect((await fetch(video.playbackUrl)).status).toBe(404);
  });
});

describe('isolation between accounts', () => {
  async function createRoomWithNote() {
    const { account, room, video, params } = await createRoomWithVideo(server);
    await (await enterRoom(room.link)).post('/notes', { videoId: video.id, atMs: 0, text: 'Private' });
    const noteId = (await server.call('listNotes', { account })).body.videos[0]?.notes[0]?.id ?? '';
    return { account, params: { ...params, noteId } };
  }

  test.each(endpointNames.filter((name) => ENDPOINTS[name].access === 'account'))(
    '%s requires a session',
    async (name) => {
      const params = { roomId: randomUUID(), videoId: randomUUID(), noteId: randomUUID() };

      expect((await server.call(name, { params, body: {} })).status).toBe(401);
    },
  );

  test.each(endpointNames.filter((name) => ENDPOINTS[name].path.includes(':')))(
    "%s neither finds nor changes another account's record",
    async (name) => {
      const { account: owner, params } = await createRoomWithNote();
      const account = await server.createAccount();

      const { status } = await server.call(name, { account, params, body: SETTINGS, file: await createMp4() });

      expect(status).toBe(404);
      expect((await server.call('getRoom', { account: owner, params })).body).toMatchObject({
        pinVersion: 1,
        closedReason: null,
        videos: [{ noteCount: 1, posterUrl: null }],
      });
    },
  );

  test("another account's video is not reachable through one's own room", async () => {
    const { video } = await createRoomWithVideo(server);
    const { account, room } = await createRoomWithVideo(server);

    expect((await server.call('deleteVideo', { account, params: { roomId: room.id, videoId: video.id } })).status).toBe(
      404,
    );
  });

  test.each([
    ['listRooms', { rooms: [] }],
    ['listNotes', { videos: [] }],
    ['getStorage', { videos: [], quota: { usedBytes: 0 } }],
  ] as const)("%s shows none of another account's data", async (name, expected) => {
    await createRoomWithNote();

    expect((await server.call(name, { account: await server.createAccount() })).body).toMatchObject(expected);
  });
});
