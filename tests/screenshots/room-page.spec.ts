import { captureScreen } from '@/tests/support/capture-screen';
import { expect, test } from '@/tests/support/server/fixture';
import { openRoomPage, seekVideo, submitPin } from '@/tests/support/server/room-page';
import { createSampleRoom } from '@/tests/support/server/sample-room';

test.describe.configure({ mode: 'default' });

test('PIN, wrong PIN, locked and unavailable', async ({ page, server }) => {
  const room = await server.createRoom(await server.createAccount());
  await page.goto(room.link);
  await page.getByLabel('PIN').fill('482');
  await captureScreen(page, 'room-page-pin');
  await submitPin(page, '000000');
  await captureScreen(page, 'room-page-wrong-pin');
  for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) await submitPin(page, '000000');
  await captureScreen(page, 'room-page-locked');
  await page.goto(`${server.url}/r/unknown`);
  await captureScreen(page, 'room-page-unavailable');
  await page.goto(`${server.url}/unknown`);
  await captureScreen(page, 'room-page-not-found');
});

test('room, note and report', async ({ page, server }) => {
  const { room } = await createSampleRoom(server, { downloadEnabled: true, expiryDays: 7 });
  await openRoomPage(page, room.link);
  await seekVideo(page, 4);
  await captureScreen(page, 'room-page-room');
  await page.getByLabel('Your note').fill('Lovely pause before the last line.');
  await page.getByRole('button', { name: 'Send note' }).click();
  await expect(page.getByText('Note sent')).toBeVisible();
  await page.getByRole('button', { name: 'Report' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'room-page-note-sent');
  await page.getByRole('button', { name: 'Report' }).click();
  await captureScreen(page, 'room-page-report');
  await page.setViewportSize({ width: 1280, height: 860 });
  await page.reload();
  await expect(page.locator('video')).toHaveJSProperty('readyState', 4);
  await captureScreen(page, 'room-page-desktop');
});

test('empty room with long text on a small phone', async ({ page, server }) => {
  const room = await server.createRoom(await server.createAccount(), {
    title: 'The Extraordinarily Long Winter of the Lighthouse Keeper, second round',
    performerName: 'Maximiliane Okonkwo-Lindqvist',
    role: 'Harbour master (recurring, episodes 3 to 8)',
  });
  await page.setViewportSize({ width: 320, height: 700 });
  await openRoomPage(page, room.link);
  await captureScreen(page, 'room-page-empty');
});
