import { MEGABYTE } from '@/shared/units';
import { captureScreen } from '@/tests/support/capture-screen';
import { insertSizedExport, openCloudApp } from '@/tests/support/cloud-preview';
import { getButton, openRoute } from '@/tests/support/preview';
import { expect, test } from '@/tests/support/server/fixture';
import { enterRoom } from '@/tests/support/server/recipient';
import { createSampleRoom } from '@/tests/support/server/sample-room';

const NOTES = [
  { atMs: 1500, name: 'Priya, casting', text: 'Lovely stillness before the first line.' },
  { atMs: 4200, text: 'Can we see this beat again, a little lighter? The director would like to hear the joke land.' },
  { atMs: 6800, name: 'Tom', text: 'Great ending.' },
];

test('adding to a room without an account', async ({ page, server }) => {
  await openCloudApp(page, server);
  await openRoute(page, 'AddToRoom', { exportIds: [] });
  await captureScreen(page, 'add-to-room');
});

test('a first room', async ({ page, server }) => {
  const account = await server.createAccount();
  await openCloudApp(page, server, { account, hasSampleData: true });
  await expect(page.getByText('No rooms yet')).toBeVisible();
  await captureScreen(page, 'share-empty');

  await getButton(page, /^Notes inbox/).click();
  await expect(page.getByRole('heading', { name: 'No notes yet' })).toBeVisible();
  await captureScreen(page, 'notes-empty');
  await getButton(page, 'Back').click();

  await getButton(page, 'Create room').click();
  await page.getByLabel('Room name').fill('Night Ferry room');
  await page.getByLabel('Your name').fill('Ana Reyes');
  await captureScreen(page, 'room-new');

  await getButton(page, 'Create room').click();
  await expect(page.getByText('Open · 7 days left')).toBeVisible();
  await captureScreen(page, 'room-empty');

  await getButton(page, /^Add videos/).click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'room-choose-videos');

  await getButton(page, 'Upload 1 video').click();
  await expect(page.getByText('is in the room')).toBeVisible();
  await getButton(page, 'Close').click();
  await insertSizedExport(page, 'Slate', 12 * MEGABYTE);
  await getButton(page, /^Add videos/).click();
  await page
    .getByRole('checkbox', { name: /^Slate/ })
    .first()
    .click();
  const session = await page.context().newCDPSession(page);
  const conditions = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput: MEGABYTE / 2 };
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', conditions);
  await getButton(page, 'Upload 1 video').click();
  await expect(page.getByText(/^[1-9].* of 12\sMB/)).toBeVisible();
  await captureScreen(page, 'room-uploading');

  await getButton(page, /^Change PIN/).click();
  await captureScreen(page, 'room-change-pin');
  await getButton(page, 'Close').click();

  await getButton(page, 'Cancel uploading Slate').click();
  await getButton(page, /^Add videos/).click();
  await page
    .getByRole('checkbox', { name: /^Slate/ })
    .first()
    .click();
  await page.route('**/rooms/*/videos', (route) => route.abort());
  await getButton(page, 'Upload 1 video').click();
  await getButton(page, 'Close').click();
  await captureScreen(page, 'room-upload-failed');

  await page.evaluate(() => {
    window.sidelight.services.billing.setState('expired');
    return window.sidelight.refreshQueries();
  });
  await page.getByRole('heading', { name: 'Paused' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'room-paused');
});

test('rooms with videos and notes', async ({ page, server }) => {
  const { account, room } = await createSampleRoom(server, { expiryDays: 7 });
  const [video] = (await server.call('getRoom', { account, params: { roomId: room.id } })).body.videos;
  const recipient = await enterRoom(room.link);
  for (const note of NOTES) await recipient.post('/notes', { videoId: video.id, ...note });
  const title = 'The Extraordinarily Long Winter of Margarethe Vanderhoeven, second callback';
  const revokedRoom = await server.createRoom(account, { title });
  await server.call('revokeRoom', { account, params: { roomId: revokedRoom.id } });
  await openCloudApp(page, server, { account });
  await expect(page.getByText('Revoked')).toBeVisible();
  await captureScreen(page, 'share');

  await getButton(page, /^Night Ferry, /).click();
  await expect(getButton(page, 'Set a new PIN')).toBeVisible();
  await captureScreen(page, 'room-other-phone');

  await getButton(page, /^Expiry/).click();
  await captureScreen(page, 'room-expiry');
  await getButton(page, 'Close').click();

  await page.setViewportSize({ width: 320, height: 640 });
  await captureScreen(page, 'room-narrow');
  await page.setViewportSize({ width: 390, height: 844 });

  await openRoute(page, 'NotesInbox');
  await getButton(page, /^0:04, /).click();
  await expect(page.locator('video')).toHaveJSProperty('currentTime', 4.2);
  await captureScreen(page, 'notes');

  await openRoute(page, 'Room', { roomId: revokedRoom.id });
  await expect(page.getByRole('heading', { name: 'Revoked' })).toBeVisible();
  await captureScreen(page, 'room-revoked');

  await page.route(`${server.url}/**`, (route) => route.abort());
  await openRoute(page, 'Storage');
  await expect(page.getByRole('heading', { name: 'Offline, try again' })).toBeVisible();
  await captureScreen(page, 'storage-offline');
});

test('a nearly full quota', async ({ page, server }) => {
  const account = await server.createAccount({ usedBytes: 290 * MEGABYTE });
  const room = await server.createRoom(account);
  await openCloudApp(page, server, { account });
  await insertSizedExport(page, 'Callback', 20 * MEGABYTE);
  await insertSizedExport(page, 'Showreel', 31 * MEGABYTE);
  await openRoute(page, 'ChooseVideos', { roomId: room.id });
  await page.getByRole('checkbox', { name: 'Callback' }).click();
  await captureScreen(page, 'room-quota-exceeded');

  await page.getByRole('checkbox', { name: 'Showreel' }).click();
  await captureScreen(page, 'room-video-too-large');

  await openRoute(page, 'Storage');
  await expect(page.getByText('Largest first')).toBeVisible();
  await captureScreen(page, 'storage');

  await openRoute(page, 'AddToRoom', { exportIds: [] });
  await expect(getButton(page, /^Night Ferry, /)).toBeVisible();
  await captureScreen(page, 'add-to-room-choices');
});
