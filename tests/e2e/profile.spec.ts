import { openCloudApp } from '@/tests/support/cloud-preview';
import { chooseFiles, getButton, openApp, openRoute } from '@/tests/support/preview';
import { expect, test } from '@/tests/support/server/fixture';
import { createModerator, createPhoto } from '@/tests/support/server/profile';
import { signInToQueue } from '@/tests/support/server/sample-profile';
import { createPopulatedAccount, readStoredData } from '@/tests/support/server/stored-data';

const REMINDER = 'Deleting your account does not cancel a store subscription. Cancel it separately in your app store.';

const createPhotoFile = async (width: number, height: number) => ({
  name: 'photo.jpg',
  mimeType: 'image/jpeg',
  buffer: await createPhoto(width, height).toBuffer(),
});

test('acceptance 11: Submit is blocked with "VIP required" without a subscription', async ({ page, server }) => {
  const account = await server.createAccount({ isVip: false });
  await openCloudApp(page, server, { account });
  await getButton(page, /^Hosted profile/).click();
  await page.getByLabel('Display name').fill('Ana Reyes');

  await getButton(page, 'Submit').click();

  await expect(page.getByText('VIP required', { exact: true })).toBeVisible();
  expect((await server.call('getProfile', { account })).body.profile).toBeNull();
});

test('acceptance 12: a subscriber’s deletion leaves no cloud data and shows the reminder', async ({ page, server }) => {
  const moderator = await createModerator(server);
  const expectedData = await readStoredData(server);
  const account = await createPopulatedAccount(server, moderator);
  await openCloudApp(page, server, { account, hasSampleData: true });
  await getButton(page, 'Account').click();
  await getButton(page, /^Delete account,/).click();
  await page.getByLabel('Password', { exact: true }).fill(account.password);

  await getButton(page, 'Delete account').click();
  await expect(page.getByRole('alertdialog').getByText(REMINDER)).toBeVisible();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page.getByText(REMINDER)).toBeVisible();
  expect(await readStoredData(server)).toEqual(expectedData);
  await getButton(page, 'Done').click();
  await expect(page.getByText('Night Ferry').first()).toBeVisible();
});

test('a small phone shows the password that a deletion lacks', async ({ page, server }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openCloudApp(page, server, { account: await server.createAccount() });
  await openRoute(page, 'DeleteAccount');

  await getButton(page, 'Delete account').click();

  await expect(page.getByLabel('Password', { exact: true })).toBeInViewport();
});

test('a submitted profile is approved and becomes public with its photos in order', async ({
  page,
  context,
  server,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openCloudApp(page, server, { account: await server.createAccount() });
  await openRoute(page, 'HostedProfile');
  await page.getByLabel('Display name').fill('Noor Haddad');
  await chooseFiles(page, 'Add photos', [await createPhotoFile(400, 500), await createPhotoFile(800, 600)]);
  await getButton(page, 'Photo 2 of 2').click();
  await getButton(page, 'Use as cover').click();
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('heading', { name: 'In review' })).toBeVisible();

  const webPage = await context.newPage();
  await signInToQueue(webPage, server, (await createModerator(server)).email);
  await webPage.getByRole('link', { name: 'Noor Haddad' }).click();
  await getButton(webPage, 'Approve').click();
  await expect(webPage.getByText('Decision recorded')).toBeVisible();
  await page.bringToFront();
  await page.evaluate(() => window.sidelight.refreshQueries());
  await getButton(page, 'Copy link').click();
  await webPage.goto(await page.evaluate(() => navigator.clipboard.readText()));

  await expect(webPage.getByRole('heading', { name: 'Noor Haddad' })).toBeVisible();
  await expect(webPage.getByRole('img', { name: 'Photo 1 of 2' })).toHaveJSProperty('naturalWidth', 800);
});

test('a draft survives a restart and can be edited offline', async ({ page, server }) => {
  await openCloudApp(page, server, { account: await server.createAccount() });
  await openRoute(page, 'HostedProfile');
  await page.getByLabel('Bio').fill('Trained in Lisbon');
  await chooseFiles(page, 'Add photos', [await createPhotoFile(400, 500)]);
  await expect(getButton(page, 'Photo 1 of 1')).toBeVisible();

  await page.route(`${server.url}/**`, (route) => route.abort());
  await openApp(page);
  await openRoute(page, 'HostedProfile');

  await expect(page.getByLabel('Bio')).toHaveValue('Trained in Lisbon');
  await expect(getButton(page, 'Photo 1 of 1').locator('img')).toHaveJSProperty('naturalWidth', 400);
});
