import { captureScreen } from '@/tests/support/capture-screen';
import { expect, test } from '@/tests/support/server/fixture';
import {
  createModerator,
  createPublicProfile,
  reportProfile,
  submitProfile,
  uploadPhoto,
} from '@/tests/support/server/profile';
import { enterRoom } from '@/tests/support/server/recipient';
import {
  createSamplePhotos,
  createSampleProfile,
  SAMPLE_TEXT,
  signInToQueue,
} from '@/tests/support/server/sample-profile';
import { createSampleRoom } from '@/tests/support/server/sample-room';

test.describe.configure({ mode: 'default' });

const DESKTOP_VIEWPORT = { width: 1280, height: 860 };

test('Review Queue', async ({ page, server }) => {
  const moderator = await createModerator(server, 'sam@sidelight.test');
  await signInToQueue(page, server, moderator.email, 'wrong password');
  await captureScreen(page, 'queue-sign-in');
  await signInToQueue(page, server, moderator.email);
  await captureScreen(page, 'queue-empty');

  const { account, link, photoIds } = await createSampleProfile(server, moderator);
  const newPhoto = await uploadPhoto(server, account, (await createSamplePhotos())[2]);
  const bio = SAMPLE_TEXT.bio.replace('Lisbon', 'Porto and London');
  await submitProfile(server, account, { ...SAMPLE_TEXT, bio, photoIds: [...photoIds.slice(0, 5), newPhoto.id] });
  for (const name of ['Jonas Okafor', 'Mei Tanaka'])
    await submitProfile(server, await server.createAccount(), { name });
  await reportProfile(link, 1);
  const { room } = await createSampleRoom(server);
  for (const reason of ['impersonation', 'abuse', 'other']) {
    await (await enterRoom(room.link)).post('/reports', { reason, details: 'This tape belongs to one of my clients.' });
  }
  await page.reload();
  await captureScreen(page, 'queue-profiles-phone');
  await page.setViewportSize(DESKTOP_VIEWPORT);
  await captureScreen(page, 'queue-profiles');
  await page.getByRole('link', { name: 'Ana Reyes' }).click();
  await captureScreen(page, 'queue-changes');
  await page.getByRole('link', { name: 'Reports' }).click();
  await captureScreen(page, 'queue-reports');
  await page.getByRole('link', { name: 'Night Ferry' }).click();
  await captureScreen(page, 'queue-reported-room');
  await page.getByLabel('Reason').fill('The tape is another performer’s work.');
  await page.getByRole('button', { name: 'Take down' }).click();
  await expect(page.getByText('Decision recorded')).toBeVisible();
  await page.getByRole('link', { name: 'Decisions' }).click();
  await captureScreen(page, 'queue-decisions');
});

test('public page', async ({ page, server }) => {
  const moderator = await createModerator(server);
  await page.goto((await createSampleProfile(server, moderator)).link);
  await captureScreen(page, 'profile-page');
  await page.getByRole('button', { name: 'Report' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-page-gallery');
  await page.getByRole('link', { name: 'Photo 4 of 6' }).click();
  await captureScreen(page, 'profile-page-viewer');
  await page.keyboard.press('Escape');
  await page.setViewportSize({ ...DESKTOP_VIEWPORT, height: 1700 });
  await captureScreen(page, 'profile-page-desktop');

  const text = { ...SAMPLE_TEXT, name: 'Maximiliane Okonkwo-Lindqvist' };
  await page.setViewportSize({ width: 320, height: 700 });
  await page.goto((await createPublicProfile(server, moderator, { ...text, photoFiles: [] })).link);
  await captureScreen(page, 'profile-page-no-photos');
  await page.goto(`${server.url}/p/unknown`);
  await captureScreen(page, 'profile-page-unavailable');
});
