import { installVoices } from '@/tests/support/browser-audio';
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
});

test('settings pages', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await getButton(page, 'Options for Oat milk campaign').click();
  await getButton(page, 'Archive').click();
  await expect(page.getByText('Project archived')).toBeVisible();
  await expect(page.getByText('Project archived')).toBeHidden({ timeout: 15_000 });
  await openRoute(page, 'LocalStorage');
  await expect(page.getByText('By project')).toBeVisible();
  await captureScreen(page, 'settings-storage');

  await openRoute(page, 'Privacy');
  await captureScreen(page, 'settings-privacy');

  await openRoute(page, 'Licenses');
  await captureScreen(page, 'settings-licenses');

  await getButton(page, /^@exodus/).click();
  await captureScreen(page, 'settings-license-text');
});

test('settings on a new phone', async ({ page }) => {
  await installVoices(page);
  await openApp(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(page, 'settings-new');

  await getButton(page, /^Reader’s voice/).click();
  await captureScreen(page, 'settings-voice');
  await getButton(page, 'Close').click();

  await getButton(page, 'Storage').click();
  await expect(page.getByText('Your projects use no space yet.')).toBeVisible();
  await captureScreen(page, 'settings-storage-empty');
});
