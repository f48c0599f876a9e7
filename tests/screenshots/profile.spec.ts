import { updateUser } from '@/server/accounts/repository';
import { captureScreen } from '@/tests/support/capture-screen';
import { openCloudApp } from '@/tests/support/cloud-preview';
import { chooseFiles, getButton, openRoute } from '@/tests/support/preview';
import { expect, test } from '@/tests/support/server/fixture';
import { createModerator, reportProfile, submitProfile } from '@/tests/support/server/profile';
import { createSamplePhotos, createSampleProfile, SAMPLE_TEXT } from '@/tests/support/server/sample-profile';

test.describe.configure({ mode: 'default' });

test('writing and submitting a profile', async ({ page, server }) => {
  const account = await server.createAccount();
  await openCloudApp(page, server, { account });
  await openRoute(page, 'HostedProfile');
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'profile-name-missing');

  await page.getByLabel('Display name').fill(SAMPLE_TEXT.name);
  const files = (await createSamplePhotos())
    .slice(0, 4)
    .map((buffer) => ({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer }));
  await chooseFiles(page, 'Add photos', files);
  await expect(getButton(page, 'Photo 4 of 4')).toBeVisible();
  await captureScreen(page, 'profile-photos');
  await getButton(page, 'Photo 2 of 4').click();
  await captureScreen(page, 'profile-photo-actions');
  await getButton(page, 'Close').click();
  await page.getByLabel('Bio').fill(SAMPLE_TEXT.bio);
  await page.getByLabel('Skills').fill(SAMPLE_TEXT.skills.join(', '));
  await page.getByText('I am 18 or older').scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-text');
  await page.getByRole('radio', { name: 'Preview' }).click();
  await captureScreen(page, 'profile-preview');
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'profile-preview-gallery');

  await page.route('**/profile/photos', () => {});
  await getButton(page, 'Submit').click();
  await captureScreen(page, 'profile-submitting');
  await getButton(page, 'Cancel').click();
  await page.unrouteAll();
  await page.route(`${server.url}/**`, (route) => route.abort());
  await getButton(page, 'Submit').click();
  await expect(page.getByText('Offline, try again').first()).toBeVisible();
  await captureScreen(page, 'profile-offline');
  await page.unrouteAll();
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('heading', { name: 'In review' })).toBeVisible();
  await captureScreen(page, 'profile-pending');
  await (await createModerator(server)).reject(account, 'The first photo is too dark to review.');
  await page.evaluate(() => window.sidelight.refreshQueries());
  await expect(page.getByRole('heading', { name: 'Not approved' })).toBeVisible();
  await captureScreen(page, 'profile-rejected');
});

test('review states', async ({ page, server }) => {
  const moderator = await createModerator(server);
  const { account, link, photoIds, target } = await createSampleProfile(server, moderator);
  await openCloudApp(page, server, { account });
  await openRoute(page, 'HostedProfile');

  async function captureState(name: string, text: string) {
    await page.evaluate(() => window.sidelight.refreshQueries());
    await expect(page.getByText(text, { exact: true })).toBeVisible();
    await captureScreen(page, `profile-${name}`);
  }

  await captureState('live', 'Live');
  await updateUser(server.database, account.userId, { subscriptionState: 'expired' });
  await captureState('paused', 'Paused');
  await updateUser(server.database, account.userId, { subscriptionState: 'active' });
  await submitProfile(server, account, { ...SAMPLE_TEXT, bio: 'Call me', photoIds });
  await captureState('edit-pending', 'Your changes are in review');
  await moderator.reject(account, 'Please remove the phone number from your bio.');
  await captureState('edit-rejected', 'Your changes were not approved');
  await page.getByRole('switch').click();
  await captureState('hidden', 'Hidden');
  await page.getByRole('switch').click();
  await expect(page.getByText('Live', { exact: true })).toBeVisible();
  await reportProfile(link, 3);
  await captureState('reported', 'Hidden after reports');
  await moderator.resolve(target, { action: 'takeDown', reason: 'The second photo shows someone else.' });
  await page.setViewportSize({ width: 320, height: 700 });
  await captureState('taken-down', 'Taken down');
});

test('without VIP, and account deletion', async ({ page, server }) => {
  const account = await server.createAccount({ isVip: false, declared18: false });
  await openCloudApp(page, server, { account });
  await page.route('**/profile', (route) => route.abort());
  await openRoute(page, 'HostedProfile');
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'profile-unreachable');
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await getButton(page, 'Submit').click();
  await page.getByText('A VIP subscription').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'profile-vip-required');

  await openRoute(page, 'DeleteAccount');
  await captureScreen(page, 'delete-account');
  await page.getByLabel('Password', { exact: true }).fill('wrong password');
  await getButton(page, 'Delete account').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Wrong password.')).toBeVisible();
  await captureScreen(page, 'delete-account-wrong-password');
  await page.getByLabel('Password', { exact: true }).fill(account.password);
  await getButton(page, 'Delete account').click();
  await captureScreen(page, 'delete-account-confirm');
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await captureScreen(page, 'delete-account-done');
});
