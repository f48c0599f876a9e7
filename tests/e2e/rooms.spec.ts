import type { Page } from '@playwright/test';

import { MEGABYTE } from '@/shared/units';
import { insertSizedExport, openCloudApp, typeDigits } from '@/tests/support/cloud-preview';
import { getButton, openRoute } from '@/tests/support/preview';
import { createEmail } from '@/tests/support/server';
import { expect, test } from '@/tests/support/server/fixture';
import { createMp4 } from '@/tests/support/server/videos';

async function submitPin(recipientPage: Page, pin: string) {
  await recipientPage.getByLabel('PIN').fill(pin);
  await Promise.all([recipientPage.waitForEvent('load'), getButton(recipientPage, 'Open room').click()]);
}

async function selectExport(page: Page, roomId: string, title: string) {
  await openRoute(page, 'Room', { roomId });
  await getButton(page, /^Add videos/).click();
  await page.getByRole('checkbox', { name: title }).click();
}

test('acceptance 8: a 20 MB upload is refused with 290 MB stored, and 10 MB remain', async ({ page, server }) => {
  const account = await server.createAccount({ usedBytes: 290 * MEGABYTE });
  const room = await server.createRoom(account);
  await openCloudApp(page, server, { account });
  await insertSizedExport(page, 'Callback', 20 * MEGABYTE);

  await selectExport(page, room.id, 'Callback');

  await expect(page.getByText('This upload is 20 MB and you have 10 MB left.')).toBeVisible();
  await expect(page.getByText('10 MB left of 300 MB').last()).toBeVisible();
  await expect(getButton(page, 'Upload 1 video')).toBeDisabled();
});

test('removing a video makes space for a refused upload', async ({ page, server }) => {
  const account = await server.createAccount({ usedBytes: 290 * MEGABYTE });
  const room = await server.createRoom(account);
  await openCloudApp(page, server, { account });
  await insertSizedExport(page, 'Callback', 20 * MEGABYTE);
  await selectExport(page, room.id, 'Callback');

  await getButton(page, 'Manage storage').click();
  await getButton(page, /^Remove /)
    .first()
    .click();
  await Promise.all([
    page.waitForResponse((response) => response.request().method() === 'DELETE'),
    getButton(page, 'Remove').click(),
  ]);
  await getButton(page, 'Back').click();
  await getButton(page, 'Upload 1 video').click();

  await expect(getButton(page, 'Callback · 16:9, 20 MB · 1:00')).toBeVisible();
});

test('the server’s refusal of an upload that passed the check shows the remaining space', async ({ page, server }) => {
  const account = await server.createAccount({ usedBytes: 270 * MEGABYTE });
  const room = await server.createRoom(account);
  await openCloudApp(page, server, { account });
  await insertSizedExport(page, 'Callback', 20 * MEGABYTE);
  await selectExport(page, room.id, 'Callback');
  // Another phone's upload arrives between the check and this one.
  await page.route('**/rooms/*/videos', async (route) => {
    await server.uploadVideo(account, room.id, await createMp4({ sizeBytes: 20 * MEGABYTE }));
    await route.continue();
  });

  await getButton(page, 'Upload 1 video').click();

  await expect(page.getByText('This upload is 20 MB and you have 10 MB left.')).toBeVisible();
});

test('a room-sized copy returns to the same room’s upload with only the copy selected', async ({ page, server }) => {
  const account = await server.createAccount();
  const room = await server.createRoom(account);
  await openCloudApp(page, server, { account, hasSampleData: true });
  await page.evaluate(() => {
    const { services, schema, updateSettings, refreshQueries } = window.sidelight;
    services.database.update(schema.exportedFiles).set({ sizeBytes: 84_000_000 }).run();
    return Promise.all([updateSettings({ performerName: 'Ana Reyes' }), refreshQueries()]);
  });
  await openRoute(page, 'Room', { roomId: room.id });
  await getButton(page, /^Add videos/).click();
  await page.getByRole('checkbox').first().click();

  await getButton(page, 'Make a room-sized copy').click();
  await getButton(page, /^Export 1 /).click();
  await getButton(page, 'Add to a room').click({ timeout: 60_000 });
  await getButton(page, 'Upload 1 video').click();

  await expect(page.getByText('is in the room')).toBeVisible();
});

test('acceptance 9: five wrong PINs lock the link, and revoking makes it unavailable', async ({ page, server }) => {
  const account = await server.createAccount();
  const room = await server.createRoom(account, { expiryDays: 1 });
  const recipientPage = await page.context().newPage();
  await recipientPage.goto(room.link);

  for (let attempt = 0; attempt < 5; attempt++) await submitPin(recipientPage, '000000');
  await expect(recipientPage.getByRole('heading', { name: 'This link is locked' })).toBeVisible();

  await page.bringToFront();
  await openCloudApp(page, server, { account });
  await getButton(page, /^Night Ferry, /).click();
  await expect(page.getByText('Too many wrong PINs locked the link')).toBeVisible();
  await getButton(page, /^Revoke access, /).click();
  await getButton(page, 'Revoke access').click();
  await expect(page.getByRole('heading', { name: 'Revoked' })).toBeVisible();

  await recipientPage.goto(room.link);
  await expect(recipientPage.getByRole('heading', { name: 'This room is unavailable' })).toBeVisible();
});

test('acceptance 10: a note left at 0:42 is in the inbox, and tapping it seeks to 42 s', async ({ page, server }) => {
  const account = await server.createAccount();
  const room = await server.createRoom(account, { notesEnabled: true });
  await server.uploadVideo(account, room.id, await createMp4({ durationSec: 60 }));
  const recipientPage = await page.context().newPage();
  await recipientPage.goto(room.link);
  await submitPin(recipientPage, '482913');
  await recipientPage.locator('video').evaluate(async (video: HTMLVideoElement) => {
    video.currentTime = 42;
    await new Promise((resolve) => video.addEventListener('seeked', resolve));
  });
  await recipientPage.getByLabel('Your note').fill('Lovely pause here.');
  await getButton(recipientPage, 'Send note').click();
  await expect(recipientPage.getByText('Note sent')).toBeVisible();
  await recipientPage.close();

  await openCloudApp(page, server, { account });
  await getButton(page, 'Notes inbox, 1 note').click();
  await getButton(page, '0:42, Anonymous, Lovely pause here.').click();

  await expect(page.locator('video')).toHaveJSProperty('currentTime', 42);
});

test('a new user signs up by mail, subscribes and shares a first room', async ({ page, server }) => {
  const email = createEmail();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openCloudApp(page, server, { hasSampleData: true });

  await getButton(page, 'Create account').click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill('rehearse42');
  await getButton(page, 'Create account').click();
  await typeDigits(page, 'Code', await server.readCode(email));
  await expect(getButton(page, 'Account')).toBeVisible();

  await getButton(page, /^Being 18 or older/).click();
  await getButton(page, 'Confirm').click();
  await getButton(page, /^A VIP subscription/).click();
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Create room').click();
  await page.getByLabel('Room name').fill('First room');
  await page.getByLabel('Your name').fill('Ana Reyes');
  await typeDigits(page, 'PIN', '135790');
  await getButton(page, 'Create room').click();
  await getButton(page, /^Add videos/).click();
  await page.getByRole('checkbox').first().click();
  await getButton(page, 'Upload 1 video').click();
  await expect(page.getByText('is in the room')).toBeVisible();
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();

  const link = await page.evaluate(() => navigator.clipboard.readText());
  const recipientPage = await page.context().newPage();
  await recipientPage.goto(link);
  await submitPin(recipientPage, '135790');
  await expect(recipientPage.locator('video')).toBeVisible();
});
