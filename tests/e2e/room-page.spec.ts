import { SEED_PIN } from '@/dev/server/seed';
import { expectAccessible } from '@/tests/support/accessibility';
import { expect, test } from '@/tests/support/server/fixture';
import { createRoomWithVideo } from '@/tests/support/server/room';
import { openRoomPage, seekVideo, submitPin } from '@/tests/support/server/room-page';
import { createSampleRoom } from '@/tests/support/server/sample-room';

test('a recipient opens the room and switches version by keyboard alone', async ({ page, server }) => {
  const { room } = await createSampleRoom(server);
  await page.goto(room.link);
  await expect(page.getByLabel('PIN')).toBeFocused();

  await page.keyboard.type(`${SEED_PIN}\n`);
  await page.getByRole('radio', { checked: true }).press('ArrowDown');

  await expect(page.locator('video')).toHaveAccessibleName('Scene 1, vertical');
  await page.waitForFunction(() => {
    const video = document.querySelector('video');
    return video && video.videoHeight > video.videoWidth;
  });
});

test('a desktop player seeks to the first frame, which replaces the poster', async ({ page, server }) => {
  const { room } = await createSampleRoom(server);
  await page.setViewportSize({ width: 1280, height: 860 });

  await openRoomPage(page, room.link);

  await expect(page.locator('video')).toHaveJSProperty('currentTime', 0.001);
});

test('a note keeps the time at which typing began', async ({ page, server }) => {
  const { account, room } = await createRoomWithVideo(server);
  await openRoomPage(page, room.link);
  await seekVideo(page, 42);
  await page.getByLabel('Your note').fill('Good pause');

  await page.locator('video').evaluate((video: HTMLVideoElement) => video.play());
  await page.waitForFunction(() => (document.querySelector('video')?.currentTime ?? 0) > 42.5);
  await page.getByRole('button', { name: 'Send note' }).click();

  await expect(page.getByText('Note sent')).toBeVisible();
  expect((await server.call('listNotes', { account })).body.videos[0]?.notes).toMatchObject([{ atMs: 42_000 }]);
});

test('a note that cannot be sent offline keeps its text', async ({ page, context, server }) => {
  const { room } = await createRoomWithVideo(server);
  await openRoomPage(page, room.link);
  await page.getByLabel('Your note').fill('Good pause');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Send note' }).click();

  await expect(page.getByRole('status')).toHaveText('Offline, try again', { useInnerText: true });
  await expect(page.getByLabel('Your note')).toHaveValue('Good pause');
});

test("markup in the performer's name stays text", async ({ page, server }) => {
  const performerName = '<b>Ana</b> <img src=x>';
  const { room } = await createRoomWithVideo(server, { performerName });

  await openRoomPage(page, room.link);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(performerName);
});

test('markup in a note and its name reaches the author unchanged', async ({ page, server }) => {
  const { account, room } = await createRoomWithVideo(server);
  const note = { text: '<script>alert(1)</script> &amp;', name: '<b>Sam</b>' };
  await openRoomPage(page, room.link);

  await page.getByLabel('Your note').fill(note.text);
  await page.getByLabel('Your name (optional)').fill(note.name);
  await page.getByRole('button', { name: 'Send note' }).click();

  await expect(page.getByText('Note sent')).toBeVisible();
  expect((await server.call('listNotes', { account })).body.videos[0]?.notes).toMatchObject([note]);
});

test('revoking stops a recipient whose video is already loaded', async ({ page, server }) => {
  const { account, room, params } = await createRoomWithVideo(server);
  await openRoomPage(page, room.link);
  await seekVideo(page, 1);

  await server.call('revokeRoom', { account, params });
  await page.locator('video').press('Space');

  await expect(page.getByRole('heading', { name: 'This room is unavailable' })).toBeVisible();
});

test('a recipient reports the room', async ({ page, server }) => {
  const { room } = await createRoomWithVideo(server);
  await openRoomPage(page, room.link);

  await page.getByRole('button', { name: 'Report' }).click();
  await page.getByLabel('Something else').check();
  await page.getByRole('button', { name: 'Send report' }).click();

  await expect(page.getByText('Thank you. Your report was sent.')).toBeVisible();
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no violation in any ${colorScheme} state`, async ({ page, context, server }) => {
    const { room } = await createSampleRoom(server, { downloadEnabled: true });
    await page.emulateMedia({ colorScheme });

    await page.goto(room.link);
    await submitPin(page, '000000');
    await expectAccessible(page);
    await submitPin(page);
    await expectAccessible(page);
    await page.getByRole('button', { name: 'Report' }).click();
    await expectAccessible(page);
    await context.clearCookies();
    await page.goto(room.link);
    for (let attemptIndex = 0; attemptIndex < 4; attemptIndex++) await submitPin(page, '000000');
    await expectAccessible(page);
    await page.goto(`${server.url}/r/unknown`);
    await expectAccessible(page);
  });
}
