import sharp from 'sharp';

import { updateUser } from '@/server/accounts/repository';
import { findUnreferencedKeys } from '@/server/maintenance/repository';
import { AGE_SIGNALS, SUBSCRIPTION_STATES } from '@/shared/hosting';
import { startTestServer, type TestServer } from '@/tests/support/server';
import type { TestAccount } from '@/tests/support/server/client';
import {
  createModerator,
  createPhoto,
  createPublicProfile,
  submitProfile,
  uploadPhoto,
  type TestModerator,
} from '@/tests/support/server/profile';

let server: TestServer;
let moderator: TestModerator;

beforeAll(async () => {
  server = await startTestServer();
  moderator = await createModerator(server);
});
afterAll(() => server.stop());

const getStatus = async (url: string) => (await fetch(url)).status;
const readPage = async (url: string) => (await fetch(url)).text();
const getProfile = async (account: TestAccount) => (await server.call('getProfile', { account })).body.profile;
const setHidden = (account: TestAccount, hidden: boolean) =>
  server.call('setProfileHidden', { account, body: { hidden } });
const setExpiry = ({ userId }: TestAccount, date: string) =>
  updateUser(server.database, userId, { subscriptionExpiresAt: new Date(date) });

describe('hosting conditions', () => {
  const combinations = [true, false].flatMap((emailVerified) =>
    [true, false].flatMap((declared18) =>
      SUBSCRIPTION_STATES.flatMap((subscriptionState) =>
        AGE_SIGNALS.map((ageSignal) => ({ emailVerified, declared18, subscriptionState, ageSignal })),
      ),
    ),
  );

  test('6 of the 64 combinations can upload, submit and be seen, and the others can do none of these', async () => {
    const allowedCombinations = [];
    const refusedStatuses = new Set();
    for (const combination of combinations) {
      const { account, link, photoIds } = await createPublicProfile(server, moderator, { photoFiles: [] });
      await updateUser(server.database, account.userId, combination);
      const statuses = [
        (await server.call('uploadProfilePhoto', { account, file: await createPhoto().toBuffer() })).status,
        (await submitProfile(server, account, { photoIds })).status,
        await getStatus(link),
      ].join();
      if (statuses === '200,200,200') allowedCombinations.push(Object.values(combination).join());
      else refusedStatuses.add(statuses);
    }

    expect([...refusedStatuses]).toEqual(['403,403,404']);
    expect(allowedCombinations).toEqual([
      'true,true,active,none',
      'true,true,active,adult',
      'true,true,active,unknown',
      'true,true,grace,none',
      'true,true,grace,adult',
      'true,true,grace,unknown',
    ]);
  }, 120_000);

  test.each([
    [{ ageSignal: 'minor' }, 'age_restricted'],
    [{ emailVerified: false }, 'email_unverified'],
    [{ subscriptionState: 'none' }, 'vip_required'],
    [{ declared18: false }, 'declaration_required'],
  ] as const)('a submission with %j is refused with %s', async (changes, code) => {
    const account = await server.createAccount();
    await updateUser(server.database, account.userId, changes);

    expect((await submitProfile(server, account)).body.error).toEqual({ code });
  });

  test('expiry hides the page and its photos, and keeps the data', async () => {
    const { account, link, photoUrl } = await createPublicProfile(server, moderator);

    await setExpiry(account, '2020-01-01');

    expect([await getStatus(link), await getStatus(photoUrl)]).toEqual([404, 404]);
    expect(await getProfile(account)).toMatchObject({ name: 'Ana Reyes', closedReason: 'hosting_lapsed' });
  });

  test('renewal brings the page back', async () => {
    const { account, link } = await createPublicProfile(server, moderator);
    await setExpiry(account, '2020-01-01');

    await setExpiry(account, '2099-01-01');

    expect(await getStatus(link)).toBe(200);
  });

  test('a profile that was hidden without a subscription stays hidden after renewal', async () => {
    const { account, link } = await createPublicProfile(server, moderator);
    await setExpiry(account, '2020-01-01');
    await setHidden(account, true);

    await setExpiry(account, '2099-01-01');

    expect(await getStatus(link)).toBe(404);
  });

  test('unhiding needs the subscription', async () => {
    const { account } = await createPublicProfile(server, moderator);
    await setExpiry(account, '2020-01-01');

    expect((await setHidden(account, false)).body.error).toEqual({ code: 'vip_required' });
  });
});

describe('review', () => {
  test('neither the page nor a photo is served before approval', async () => {
    const account = await server.createAccount();
    const photo = await uploadPhoto(server, account);

    const { link, review } = (await submitProfile(server, account, { photoIds: [photo.id] })).body;

    expect([review, await getStatus(link), await getStatus(`${link}/photos/${photo.id}`)]).toEqual([
      'pending',
      404,
      404,
    ]);
  });

  test('the approved version stays public while an edit is pending', async () => {
    const { account, link, photoUrl } = await createPublicProfile(server, moderator);
    const photo = await uploadPhoto(server, account);

    await submitProfile(server, account, { name: 'Ana Costa', photoIds: [photo.id] });

    expect(await readPage(link)).toContain('Ana Reyes');
    expect([await getStatus(photoUrl), await getStatus(`${link}/photos/${photo.id}`)]).toEqual([200, 404]);
  });

  test('a rejected edit gives its reason and stays private', async () => {
    const { account, link } = await createPublicProfile(server, moderator);
    await submitProfile(server, account, { bio: 'Call me' });

    await moderator.reject(account, 'No phone numbers');

    expect(await getProfile(account)).toMatchObject({ review: 'rejected', rejectionReason: 'No phone numbers' });
    expect(await readPage(link)).not.toContain('Call me');
  });

  test('approving an edit removes the file of a photo that it dropped', async () => {
    const expectedFiles = await server.listMediaFiles();
    const { account } = await createPublicProfile(server, moderator);
    await submitProfile(server, account, { photoIds: [] });

    await moderator.approve(account);

    expect(await server.listMediaFiles()).toEqual(expectedFiles);
  });

  test('returning to the approved version needs no review', async () => {
    const { account, photoIds } = await createPublicProfile(server, moderator);
    await submitProfile(server, account, { bio: 'An edit', photoIds });

    expect((await submitProfile(server, account, { photoIds })).body.review).toBe('approved');
  });

  test.each([
    ['name', { name: ' ' }],
    ['bio', { bio: 'x'.repeat(1001) }],
    ['skills', { skills: ['Piano', 'Piano'] }],
    ['photoIds', { photoIds: Array.from({ length: 11 }, () => crypto.randomUUID()) }],
  ])('refuses an invalid %s', async (field, content) => {
    const { body } = await submitProfile(server, await server.createAccount(), content);

    expect(body.error).toEqual({ code: 'invalid_request', fields: [field] });
  });
});

describe('photos', () => {
  test('a photo is oriented, resized and stored without metadata', async () => {
    const file = await createPhoto(3600, 2400)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD0: { Artist: 'Ana' } })
      .toBuffer();

    const { url } = await uploadPhoto(server, await server.createAccount(), file);

    const { width, height, exif } = await sharp(await (await fetch(url)).arrayBuffer()).metadata();
    expect({ width, height, exif }).toEqual({ width: 1200, height: 1800, exif: undefined });
  });

  test('a file that is no picture is refused', async () => {
    const { error } = await uploadPhoto(server, await server.createAccount(), Buffer.from('not a picture'));

    expect(error).toEqual({ code: 'invalid_image' });
  });

  test('the photo of another account is refused', async () => {
    const { photoIds } = await createPublicProfile(server, moderator);

    const { body } = await submitProfile(server, await server.createAccount(), { photoIds });

    expect(body.error).toEqual({ code: 'invalid_request', fields: ['photoIds'] });
  });

  test('at most 10 photos that were never submitted are stored', async () => {
    const initialCount = (await server.listMediaFiles()).length;
    const account = await server.createAccount();

    for (let index = 0; index < 12; index++) await uploadPhoto(server, account);

    expect((await server.listMediaFiles()).length - initialCount).toBe(10);
  });

  test('clean-up counts every stored photo as referenced', async () => {
    await createPublicProfile(server, moderator);

    expect(await findUnreferencedKeys(server.database, await server.listMediaFiles())).toEqual([]);
  });
});

describe('the public page', () => {
  test('asks not to be indexed, in a header and in a meta tag', async () => {
    const response = await fetch((await createPublicProfile(server, moderator)).link);

    expect(response.headers.get('X-Robots-Tag')).toBe('noindex, nofollow');
    expect(await response.text()).toContain('<meta name="robots" content="noindex, nofollow"/>');
  });

  test('names the cover photo in its head, for link previews', async () => {
    const { link, photoUrl } = await createPublicProfile(server, moderator);

    const [head] = (await readPage(link)).split('</head>');

    expect(head).toContain(`<meta property="og:image" content="${photoUrl}"/>`);
  });

  test('has a link of 128 random bits', async () => {
    expect((await createPublicProfile(server, moderator)).link).toMatch(/\/p\/[\w-]{22}$/);
  });

  test('escapes the author’s text', async () => {
    const { link } = await createPublicProfile(server, moderator, { bio: '<b>Bold</b>' });

    expect(await readPage(link)).toContain('&lt;b&gt;Bold&lt;/b&gt;');
  });

  test('looks like an unknown link and serves no photo while hidden', async () => {
    const { account, link, photoUrl } = await createPublicProfile(server, moderator);

    await setHidden(account, true);

    expect(await readPage(link)).toBe(await readPage(`${server.url}/p/%00`));
    expect(await getStatus(photoUrl)).toBe(404);
  });

  test('returns when it is unhidden', async () => {
    const { account, link } = await createPublicProfile(server, moderator);
    await setHidden(account, true);

    await setHidden(account, false);

    expect(await getStatus(link)).toBe(200);
  });
});
