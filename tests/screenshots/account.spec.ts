import { captureScreen } from '@/tests/support/capture-screen';
import { openCloudApp, typeDigits } from '@/tests/support/cloud-preview';
import { getButton, openRoute } from '@/tests/support/preview';
import { expect, test } from '@/tests/support/server/fixture';
import { createModerator } from '@/tests/support/server/profile';
import { createSampleProfile } from '@/tests/support/server/sample-profile';
import { createMp4 } from '@/tests/support/server/videos';

test('signing in and up', async ({ page, server }) => {
  await openCloudApp(page, server);
  await captureScreen(page, 'share-signed-out');

  await getButton(page, 'Sign in').click();
  await captureScreen(page, 'account-sign-in');

  await page.getByRole('radio', { name: 'Create account' }).click();
  await getButton(page, 'Create account').click();
  await captureScreen(page, 'account-sign-up-invalid');

  await page.getByLabel('Email', { exact: true }).fill('ana.reyes@sidelight.test');
  await page.getByLabel('Password', { exact: true }).fill('rehearse42');
  await getButton(page, 'Create account').click();
  await typeDigits(page, 'Code', '000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureScreen(page, 'account-verify-wrong-code');

  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Sign in' }).click();
  await getButton(page, 'Forgot your password?').click();
  await captureScreen(page, 'account-recover');
  await getButton(page, 'Send code').click();
  await expect(page.getByLabel('New password', { exact: true })).toBeVisible();
  await captureScreen(page, 'account-reset');
});

test('account and subscription', async ({ page, server }) => {
  const account = await server.createAccount({ email: 'jonas.okafor@sidelight.test', isVip: false, declared18: false });
  await openCloudApp(page, server, { account });
  await getButton(page, 'Account').click();
  await captureScreen(page, 'account');

  await getButton(page, /^Being 18 or older/).click();
  await captureScreen(page, 'account-declaration');
  await getButton(page, 'Close').click();

  await openRoute(page, 'Subscription');
  await expect(page.getByText('$7.99', { exact: true })).toBeVisible();
  await captureScreen(page, 'subscription-none');

  for (const state of ['active', 'grace', 'expired'] as const) {
    await page.evaluate((newState) => {
      window.sidelight.services.billing.setState(newState);
      return window.sidelight.refreshQueries();
    }, state);
    await captureScreen(page, `subscription-${state}`);
  }

  await page.evaluate(() => {
    window.sidelight.services.billing.isReachable = false;
    return window.sidelight.refreshQueries();
  });
  await captureScreen(page, 'subscription-store-unreachable');

  await server.call('logOut', { account });
  await openRoute(page, 'Storage');
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await captureScreen(page, 'account-session-expired');
});

test('account of a subscriber', async ({ page, server }) => {
  const { account } = await createSampleProfile(server, await createModerator(server));
  const room = await server.createRoom(account);
  await server.uploadVideo(account, room.id, await createMp4({ sizeBytes: 28_000_000 }));
  await openCloudApp(page, server, { account });
  await getButton(page, 'Account').click();
  await expect(page.getByText(/^272\sMB left/).last()).toBeVisible();
  await captureScreen(page, 'account-vip');

  await getButton(page, 'Sign out').click();
  await captureScreen(page, 'account-sign-out');
});
