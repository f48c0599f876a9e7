import { eq } from 'drizzle-orm';

import { decisions, moderatorSessions, profiles } from '@/server/db/schema';
import { startTestServer, type TestServer } from '@/tests/support/server';
import type { TestAccount } from '@/tests/support/server/client';
import {
  createModerator,
  createPublicProfile,
  createQueueClient,
  reportProfile,
  submitProfile,
  type TestModerator,
} from '@/tests/support/server/profile';
import { createRecipient, enterRoom } from '@/tests/support/server/recipient';
import { createRoomWithVideo } from '@/tests/support/server/room';

import { getReportsPath } from './paths';

let server: TestServer;
let moderator: TestModerator;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  moderator = await createModerator(server);
});
afterAll(() => server.stop());

const getStatus = async (url: string) => (await fetch(url)).status;
const getProfile = async (account: TestAccount) => (await server.call('getProfile', { account })).body.profile;

async function createPendingProfile(name = 'Ana Reyes') {
  const account = await server.createAccount();
  await submitProfile(server, account, { name });
  return account;
}

async function createReportedRoom(reportCount: number) {
  const { account, room } = await createRoomWithVideo(server);
  for (let index = 0; index < reportCount; index++)
    await (await enterRoom(room.link)).post('/reports', { reason: 'abuse' });
  const getClosedReason = async () =>
    (await server.call('getRoom', { account, params: { roomId: room.id } })).body.closedReason;
  return { target: { targetType: 'room', targetId: room.id } as const, getClosedReason };
}

describe('access', () => {
  test.each(['', '/reports', '/decisions', `/profiles/${crypto.randomUUID()}`])(
    'a page redirects to sign-in without a session (%#)',
    async (path) => {
      expect((await createQueueClient(server.url).request(`/moderation${path}`)).location).toBe('/moderation/sign-in');
    },
  );

  test('an account’s credentials do not sign in', async () => {
    const { email, password } = await server.createAccount();

    expect((await createQueueClient(server.url).signIn(email, password)).status).toBe(403);
  });

  test('ten wrong passwords block the right one', async () => {
    const client = createQueueClient(server.url);
    for (let index = 0; index < 10; index++) await client.signIn(moderator.email, 'wrong password');

    expect((await client.signIn(moderator.email)).status).toBe(429);
  });

  test('behind HTTPS the session cookie is HttpOnly, Secure and SameSite=Strict', async () => {
    const { url } = await server.startProcess({}, { PUBLIC_BASE_URL: 'https://sidelight.test' });

    const { setCookie } = await createQueueClient(url).signIn(moderator.email);

    expect(setCookie).toMatch(/^moderator_session=.*; Path=\/moderation;.*; HttpOnly; Secure; SameSite=Strict$/);
  });

  test('signing in needs the CSRF token', async () => {
    const submitForm = await createQueueClient(server.url).openForm('/moderation/sign-in');

    expect((await submitForm({ email: moderator.email, password: 'rehearse42', csrfToken: '' })).status).toBe(400);
  });

  test('a decision needs the CSRF token', async () => {
    const account = await createPendingProfile();

    const { status } = await (await moderator.openReview(account))({ action: 'approve', csrfToken: 'wrong' });

    expect([status, (await getProfile(account))?.review]).toEqual([400, 'pending']);
  });

  test('signing out deletes the session', async () => {
    const initialCount = await server.database.$count(moderatorSessions);

    await (
      await moderator.openForm('/moderation')
    )({}, '/moderation/sign-out');

    expect(initialCount - (await server.database.$count(moderatorSessions))).toBe(1);
  });

  test('an expired session redirects to sign-in', async () => {
    await server.database.update(moderatorSessions).set({ expiresAt: new Date(0) });

    expect((await moderator.request('/moderation')).location).toBe('/moderation/sign-in');
  });
});

describe('pending profiles', () => {
  test('are listed oldest first, 25 to a page', async () => {
    await server.database.delete(profiles);
    const names = Array.from({ length: 27 }, (_, index) => `Performer ${index + 1}`);
    for (const name of names) await createPendingProfile(name);
    const listNames = async (page: string) =>
      (await moderator.request(`/moderation?page=${page}`)).html.match(/Performer \d+/g);

    expect(await listNames('1')).toEqual(names.slice(0, 25));
    expect(await listNames('2')).toEqual(['Performer 26', 'Performer 27']);
  });

  test.each(['0', '-1', '999', 'text', '1e30', '9007199254740991'])(
    'the page number %s shows an existing page',
    async (page) => {
      expect((await moderator.request(`/moderation?page=${page}`)).status).toBe(200);
    },
  );

  test('a page past the end shows the last page', async () => {
    await createPendingProfile('Newest Performer');

    expect((await moderator.request('/moderation?page=999')).html).toContain('Newest Performer');
  });

  test('an edit shows the words that changed', async () => {
    const { account, target } = await createPublicProfile(server, moderator, { bio: 'Based in Lisbon' });
    await submitProfile(server, account, { bio: 'Based in Porto' });

    const { html } = await moderator.request(`/moderation/profiles/${target.targetId}`);

    expect(html).toContain('<del>Lisbon</del><ins>Porto</ins>');
  });

  test('an approval does not apply to a version submitted after the page was loaded', async () => {
    const account = await createPendingProfile();
    const submitForm = await moderator.openReview(account);
    await submitProfile(server, account, { bio: 'Unseen text' });

    const { location } = await submitForm({ action: 'approve' });

    expect(location).toMatch(/outcome=outdated$/);
    expect((await getProfile(account))?.review).toBe('pending');
  });

  test('a rejection needs a reason', async () => {
    expect((await moderator.reject(await createPendingProfile(), ' ')).status).toBe(400);
  });

  test('of two simultaneous decisions, one is recorded', async () => {
    const account = await createPendingProfile();
    const submitForm = await moderator.openReview(account);

    await Promise.all([submitForm({ action: 'approve' }), submitForm({ action: 'reject', reason: 'Blurred' })]);

    expect(await server.database.$count(decisions, eq(decisions.ownerId, account.userId))).toBe(1);
  });

  test('a decision is listed with its moderator and reason', async () => {
    await moderator.reject(await createPendingProfile('Mei Tanaka'), 'Blurred photos');

    const { html } = await (await createModerator(server)).request('/moderation/decisions');

    expect(html).toMatch(new RegExp(`Mei Tanaka.*?Blurred photos.*?${moderator.email}.*?Rejected`));
  });
});

describe('reports', () => {
  test('two reports leave a profile public', async () => {
    const { link } = await createPublicProfile(server, moderator);

    await reportProfile(link, 2);

    expect(await getStatus(link)).toBe(200);
  });

  test('one address counts once', async () => {
    const { link } = await createPublicProfile(server, moderator);
    const visitor = createRecipient(link);

    for (let index = 0; index < 3; index++) await visitor.post('/reports', { reason: 'other' });

    expect(await getStatus(link)).toBe(200);
  });

  test('the third report hides a profile and its photos, and its author sees why', async () => {
    const { account, link, photoUrl } = await createPublicProfile(server, moderator);

    await reportProfile(link, 3);

    expect([await getStatus(link), await getStatus(photoUrl)]).toEqual([404, 404]);
    expect((await getProfile(account))?.closedReason).toBe('reported');
  });

  test('a dismissal restores a profile', async () => {
    const { link, target } = await createPublicProfile(server, moderator);
    await reportProfile(link, 3);

    await moderator.resolve(target, { action: 'dismiss' });

    expect(await getStatus(link)).toBe(200);
  });

  test('a dismissal does not apply after a further report', async () => {
    const { link, target } = await createPublicProfile(server, moderator);
    await reportProfile(link, 2);
    const submitForm = await moderator.openForm(getReportsPath(target));
    await reportProfile(link, 1);

    await submitForm({ action: 'dismiss' });

    expect(await getStatus(link)).toBe(404);
  });

  test('a profile that was taken down returns only with a new approval', async () => {
    const { account, link, photoIds, target } = await createPublicProfile(server, moderator);
    await reportProfile(link, 1);

    await moderator.resolve(target, { action: 'takeDown', reason: 'Stolen photo' });
    expect(await getProfile(account)).toMatchObject({ closedReason: 'taken_down', rejectionReason: 'Stolen photo' });
    await submitProfile(server, account, { photoIds });
    expect(await getStatus(link)).toBe(404);
    await moderator.approve(account);
    expect(await getStatus(link)).toBe(200);
  });

  test('a dismissal restores a room that three reports hid', async () => {
    const { target, getClosedReason } = await createReportedRoom(3);
    expect(await getClosedReason()).toBe('reported');

    await moderator.resolve(target, { action: 'dismiss' });

    expect(await getClosedReason()).toBeNull();
  });

  test('a takedown closes a room', async () => {
    const { target, getClosedReason } = await createReportedRoom(1);

    await moderator.resolve(target, { action: 'takeDown', reason: 'Stolen tape' });

    expect(await getClosedReason()).toBe('taken_down');
  });

  test('the reports of one target form one item', async () => {
    const { target } = await createReportedRoom(2);

    const { html } = await moderator.request('/moderation/reports');

    expect(html.split(target.targetId)).toHaveLength(2);
  });

  test('a moderator can play the video of a hidden room', async () => {
    const { target } = await createReportedRoom(3);

    const { html } = await moderator.request(getReportsPath(target));

    expect(await getStatus(/<video src="([^"]+)"/.exec(html)?.[1] ?? '')).toBe(200);
  });

  test('a moderator cannot open a room that nobody reported', async () => {
    const { target } = await createReportedRoom(0);

    expect((await moderator.request(getReportsPath(target))).status).toBe(303);
  });
});
