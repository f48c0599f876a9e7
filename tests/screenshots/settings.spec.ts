import { captureScreen } from '@/tests/support/capture-screen';
import { expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

test('settings', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings');

  await getButton(page, /^Language, /).click();
  await captureScreen(page, 'settings-language');
  await getButton(page, 'Close').click();

  await page.getByText(/no guarantee/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'settings-about');

  await openRoute(page, 'LocalStorage');
  await expect(page.getByText('By project')).toBeVisible();
  await captureScreen(page, 'settings-storage');

  await openRoute(page, 'Privacy');
  await captureScreen(page, 'settings-privacy');

  await openRoute(page, 'Licenses');
  await captureScreen(page, 'settings-licenses');
});
