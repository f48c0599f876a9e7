import { eq } from 'drizzle-orm';

import { signPurchaseToken } from '@/dev/billing/sign-purchase-token';
import { rooms, users } from '@/server/db/schema';
import { DAY_MS, MINUTE_MS } from '@/shared/units';
import { startTestServer, type TestServer } from '@/tests/support/server';
import { createRecipient, enterRoom } from '@/tests/support/server/recipient';
import { createRoomWithVideo } from '@/tests/support/server/room';

type RoomFixture = Awaited<ReturnType<typeof createRoomWithVideo>>;

const WRONG_PIN = '000000';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const updateRoomRow = (roomId: string, changes: Partial<typeof rooms.$inferSelect>) =>
  server.database.update(rooms).set(changes).where(eq(rooms.id, roomId));

const lapseSubscription = ({ account }: RoomFixture) =>
  server.database.update(users).set({ subscriptionExpiresAt: new Date() }).where(eq(users.id, account.userId));

async function enterWrongPins(link: string, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await createRecipient(link).enterPin(WRONG_PIN);
}

async function reportRoom(link: string, reporterCount: number) {
  for (let index = 0; index < reporterCount; index++)
    await (await enterRoom(link)).post('/reports', { reason: 'abuse' });
}

describe('the PIN', () => {
  test('the link alone reveals neither the performer nor a video', async () => {
    const { room, video } = await createRoomWithVideo(server);
    const recipient = createRecipient(room.link);

    expect((await recipient.get()).getText()).not.toMatch(/Ana Reyes|Night Ferry/);
    expect((await recipient.get(`/videos/${video.id}`)).status).toBe(404);
  });

  test.each([
    [4, 303],
    [5, 429],
  ])('after %i wrong PINs the right one gets status %i', async (failureCount, expectedStatus) => {
    const { room } = await createRoomWithVideo(server);
    await enterWrongPins(room.link, failureCount);

    expect((await createRecipient(room.link).enterPin()).status).toBe(expectedStatus);
  });

  test('50 concurrent wrong PINs through two processes get 5 tries', async () => {
    const { room } = await createRoomWithVideo(server);
    const secondLink = room.link.replace(server.url, (await server.startProcess()).url);

    const responses = await Promise.all(
      Array.from({ length: 50 }, (_, index) => createRecipient(index % 2 ? room.link : secondLink).enterPin(WRONG_PIN)),
    );

    // The fifth try is answered with the locked page.
    expect(responses.map(({ status }) => status).sort()).toEqual([...Array(4).fill(403), ...Array(46).fill(429)]);
    const [row] = await server.database.select().from(rooms).where(eq(rooms.id, room.id));
    expect(row?.pinFailureTimesMs).toHaveLength(5);
  });

  test('wrong PINs older than 15 minutes do not count', async () => {
    const { room } = await createRoomWithVideo(server);
    await updateRoomRow(room.id, { pinFailureTimesMs: Array(4).fill(Date.now() - 15 * MINUTE_MS) });

    expect((await createRecipient(room.link).enterPin(WRONG_PIN)).getText()).toContain('Wrong PIN. 4 tries left.');
  });

  test('the link opens again when the lock ends', async () => {
    const { room } = await createRoomWithVideo(server);
    await enterWrongPins(room.link, 5);

    await updateRoomRow(room.id, { lockedUntil: new Date() });

    expect((await createRecipient(room.link).enterPin()).status).toBe(303);
  });

  test('a lock does not end the access of someone inside', async () => {
    const { room, video } = await createRoomWithVideo(server);
    const recipient = await enterRoom(room.link);

    await enterWrongPins(room.link, 5);

    expect((await recipient.get(`/videos/${video.id}`)).status).toBe(200);
  });

  test('a PIN change ends the access of someone inside', async () => {
    const { account, room, video, params } = await createRoomWithVideo(server);
    const recipient = await enterRoom(room.link);

    await server.call('updateRoom', { account, params, body: { pin: '111111' } });

    expect((await recipient.get(`/videos/${video.id}`)).status).toBe(404);
  });

  test('access to one room opens nothing in another', async () => {
    const [first, second] = [await createRoomWithVideo(server), await createRoomWithVideo(server)];
    const recipient = await enterRoom(first.room.link);

    expect((await recipient.get(`/videos/${second.video.id}`)).status).toBe(404);
    expect((await createRecipient(second.room.link).get(`/videos/${second.video.id}`, recipient.headers)).status).toBe(
      404,
    );
  });
});

describe.each<[string, (fixture: RoomFixture) => Promise<unknown>]>([
  ['revoked', ({ account, params }) => server.call('revokeRoom', { account, params })],
  ['expired', ({ room }) => updateRoomRow(room.id, { expiresAt: new Date() })],
  ['taken_down', ({ room }) => updateRoomRow(room.id, { takenDown: true })],
  ['reported', ({ room }) => reportRoom(room.link, 3)],
  ['hosting_lapsed', lapseSubscription],
])('a room that is %s', (reason, closeRoom) => {
  test('stops someone inside', async () => {
    const fixture = await createRoomWithVideo(server, { downloadEnabled: true });
    const recipient = await enterRoom(fixture.room.link);

    await closeRoom(fixture);

    const responses = await Promise.all([
      recipient.get(),
      recipient.get(`/videos/${fixture.video.id}`),
      recipient.get(`/videos/${fixture.video.id}/download`),
      recipient.post('/notes', { videoId: fixture.video.id, atMs: 0, text: 'Late' }),
    ]);
    expect(responses.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });

  test('looks like an unknown link, even while locked', async () => {
    const fixture = await createRoomWithVideo(server);
    await closeRoom(fixture);
    await updateRoomRow(fixture.room.id, { lockedUntil: new Date(Date.now() + MINUTE_MS) });

    const page = await createRecipient(fixture.room.link).get();

    expect(page.getText()).toBe((await createRecipient(`${server.url}/r/unknown`).get()).getText());
  });

  test('tells its author why', async () => {
    const fixture = await createRoomWithVideo(server);

    await closeRoom(fixture);

    expect((await server.call('listRooms', { account: fixture.account })).body.rooms).toMatchObject([
      { closedReason: reason },
    ]);
  });
});

test('a renewal reopens a room with its video', async () => {
  const fixture = await createRoomWithVideo(server);
  const { account, room, video } = fixture;
  await lapseSubscription(fixture);
  const claims = { userId: account.userId, issuedAtMs: Date.now(), expiresAtMs: Date.now() + DAY_MS };
  const purchaseToken = await signPurchaseToken({ ...claims, plan: 'monthly', state: 'active' });

  await server.call('syncSubscription', { account, body: { purchaseToken } });

  expect((await (await enterRoom(room.link)).get(`/videos/${video.id}`)).status).toBe(200);
});

test('repeated reports from one recipient count once', async () => {
  const { room } = await createRoomWithVideo(server);
  await reportRoom(room.link, 1);
  const recipient = await enterRoom(room.link);

  await recipient.post('/reports', { reason: 'abuse' });
  await recipient.enterPin();
  await recipient.post('/reports', { reason: 'other' });

  expect((await recipient.get()).status).toBe(200);
});

describe('videos', () => {
  test('a range past the end gets status 416', async () => {
    const { room, video } = await createRoomWithVideo(server);

    const response = await (await enterRoom(room.link)).get(`/videos/${video.id}`, { Range: 'bytes=40000000-' });

    expect([response.status, response.headers.get('Content-Range')]).toEqual([416, `bytes */${video.sizeBytes}`]);
  });

  test('a range request returns that range', async () => {
    const { room, video } = await createRoomWithVideo(server);

    const response = await (await enterRoom(room.link)).get(`/videos/${video.id}`, { Range: 'bytes=4-7' });

    expect([response.status, response.getText()]).toEqual([206, 'ftyp']);
  });

  test.each([
    [false, null],
    [true, 'attachment; filename=Ana_Reyes_Mara_Scene_1_16x9.mp4'],
  ])('with downloadEnabled %s, the download has the disposition %s', async (downloadEnabled, expected) => {
    const { room, video } = await createRoomWithVideo(server, { downloadEnabled });

    const { headers } = await (await enterRoom(room.link)).get(`/videos/${video.id}/download`);

    expect(headers.get('Content-Disposition')).toBe(expected);
  });
});

describe('notes', () => {
  test('reach the author in time order', async () => {
    const { account, room, video } = await createRoomWithVideo(server);
    const recipient = await enterRoom(room.link);

    await recipient.post('/notes', { videoId: video.id, atMs: 5000, text: 'Slower' });
    await recipient.post('/notes', { videoId: video.id, atMs: 42_000, text: 'Good pause', name: 'Sam' });

    expect((await server.call('listNotes', { account })).body.videos[0]?.notes).toMatchObject([
      { atMs: 5000, text: 'Slower', name: null },
      { atMs: 42_000, text: 'Good pause', name: 'Sam' },
    ]);
  });

  test('cannot be read by recipients', async () => {
    const { room, video } = await createRoomWithVideo(server);
    const recipient = await enterRoom(room.link);

    await recipient.post('/notes', { videoId: video.id, atMs: 0, text: 'Confidential remark' });

    expect((await recipient.get()).getText() + (await recipient.get('/notes')).getText()).not.toContain(
      'Confidential remark',
    );
  });

  test('are refused while the author has them off', async () => {
    const { room, video } = await createRoomWithVideo(server, { notesEnabled: false });

    expect(
      (await (await enterRoom(room.link)).post('/notes', { videoId: video.id, atMs: 0, text: 'Hello' })).status,
    ).toBe(404);
  });

  test.each([
    [500, 40, 200],
    [501, 40, 400],
    [500, 41, 400],
    [0, 0, 400],
  ])('%i characters with a name of %i get status %i', async (textLength, nameLength, expectedStatus) => {
    const { room, video } = await createRoomWithVideo(server);
    const note = { videoId: video.id, atMs: 0, text: 'x'.repeat(textLength), name: 'x'.repeat(nameLength) };

    expect((await (await enterRoom(room.link)).post('/notes', note)).status).toBe(expectedStatus);
  });
});

describe('pages', () => {
  test('carry noindex, no-referrer and a strict content security policy', async () => {
    const { room } = await createRoomWithVideo(server);

    const { headers, getText } = await (await enterRoom(room.link)).get();

    expect(getText()).toContain('<meta name="robots" content="noindex, nofollow"/>');
    expect(Object.fromEntries(headers)).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'cache-control': 'no-store',
      'content-security-policy': expect.stringContaining("default-src 'none';script-src 'self';style-src 'self';"),
    });
  });

  test('take their language and direction from Accept-Language', async () => {
    const page = await createRecipient(`${server.url}/r/unknown`).get('', {
      'Accept-Language': 'is, en;q=0.5, ar-EG;q=0.8',
    });

    expect(page.getText()).toContain('<html lang="ar" dir="rtl">');
  });

  test('leave the link token out of the log', async () => {
    const { room } = await createRoomWithVideo(server);

    await (await enterRoom(room.link)).get();

    expect(server.mainProcess.readLog()).not.toContain(new URL(room.link).pathname);
  });
});
