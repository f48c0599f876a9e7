import { expectAccessible } from '@/tests/support/accessibility';
import { getButton } from '@/tests/support/preview';
import { expect, test } from '@/tests/support/server/fixture';
import {
  createModerator,
  createPhoto,
  createPublicProfile,
  reportProfile,
  submitProfile,
} from '@/tests/support/server/profile';
import { enterRoom } from '@/tests/support/server/recipient';
import { createRoomWithVideo } from '@/tests/support/server/room';
import { createSampleProfile, signInToQueue } from '@/tests/support/server/sample-profile';

test('a visitor’s third report hides a profile until a moderator restores it', async ({ page, server }) => {
  const moderator = await createModerator(server);
  const { link } = await createPublicProfile(server, moderator, { name: 'Jonas Okafor' });
  await reportProfile(link, 2);

  await page.goto(link);
  await getButton(page, 'Report').click();
  await page.getByLabel('Something else').check();
  await getButton(page, 'Send report').click();
  await expect(page.getByText('Your report was sent')).toBeVisible();
  await page.reload();
  await expect(page.getByRole('heading', { name: 'This profile is unavailable' })).toBeVisible();

  await signInToQueue(page, server, moderator.email);
  await page.getByRole('link', { name: 'Reports' }).click();
  await page.getByRole('link', { name: 'Jonas Okafor' }).click();
  await getButton(page, 'Dismiss and restore').click();
  await expect(page.getByText('Decision recorded')).toBeVisible();
  await page.goto(link);
  await expect(page.getByRole('heading', { name: 'Jonas Okafor' })).toBeVisible();
});

test('the photo viewer steps by key and wraps around', async ({ page, server }) => {
  await page.goto((await createSampleProfile(server, await createModerator(server))).link);
  await page.getByRole('link', { name: 'Photo 5 of 6' }).click();

  await page.keyboard.press('ArrowRight');
  await expect(page.getByText('Photo 6 of 6')).toBeVisible();
  await getButton(page, 'Next').click();

  await expect(page.getByText('Photo 1 of 6')).toBeVisible();
});

test('photos of different shapes share a row at one height, uncropped', async ({ page, server }) => {
  const photoFiles = await Promise.all([40, 30, 60].map((width) => createPhoto(width, 60).toBuffer()));
  await page.setViewportSize({ width: 340, height: 800 });

  await page.goto((await createPublicProfile(server, await createModerator(server), { photoFiles })).link);

  const getBox = (name: string) => page.getByRole('img', { name }).boundingBox();
  expect([await getBox('Photo 2 of 3'), await getBox('Photo 3 of 3')]).toMatchObject([
    { width: 100, height: 200 },
    { width: 200, height: 200 },
  ]);
});

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds no violation on the ${colorScheme} profile and queue pages`, async ({ page, server }) => {
    const moderator = await createModerator(server);
    const name = `Ana ${colorScheme}`;
    const { account, link, photoIds } = await createSampleProfile(server, moderator);
    await submitProfile(server, account, { name, photoIds: photoIds.slice(1) });
    const { room } = await createRoomWithVideo(server, { title: name });
    await (await enterRoom(room.link)).post('/reports', { reason: 'other' });
    await page.emulateMedia({ colorScheme });

    await page.goto(link);
    await expectAccessible(page);
    await page.getByRole('link', { name: 'Photo 1 of 6' }).click();
    await expectAccessible(page);
    await signInToQueue(page, server, moderator.email, 'wrong password');
    await expectAccessible(page);
    await signInToQueue(page, server, moderator.email);
    await expectAccessible(page);
    for (const linkName of [name, 'Reports', name, 'Decisions']) {
      await Promise.all([page.waitForEvent('load'), page.getByRole('link', { name: linkName }).click()]);
      await expectAccessible(page);
    }
  });
}
