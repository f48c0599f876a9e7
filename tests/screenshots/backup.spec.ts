import { captureScreen } from '@/tests/support/capture-screen';
import { chooseFiles, expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

test('backup and restore', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'BackupExport', { projectId: 'night-ferry' });
  await expect(page.getByText(/One encrypted file/)).toBeVisible();
  await captureScreen(page, 'backup');

  await page.getByLabel('Password', { exact: true }).fill('short');
  await getButton(page, 'Create backup').click();
  await captureScreen(page, 'backup-invalid');

  await page.getByLabel('Password', { exact: true }).fill('rehearse42');
  await page.getByLabel('Repeat password').fill('rehearse42');
  await getButton(page, 'Create backup').click();
  await expect(page.getByText('Your backup is ready')).toBeVisible();
  await captureScreen(page, 'backup-ready');

  await getButton(page, 'Back').click();
  await captureScreen(page, 'backup-unsaved');
  await getButton(page, 'Cancel').click();

  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share').click()]);
  const backupPath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(backupPath);
  await openRoute(page, 'BackupImport');
  await captureScreen(page, 'restore');

  await chooseFiles(page, 'Choose a backup', backupPath);
  await expect(page.getByLabel('Password', { exact: true })).toBeVisible();
  await captureScreen(page, 'restore-password');

  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await getButton(page, 'Restore').click();
  await expect(page.getByText('Cannot decrypt')).toBeVisible();
  await captureScreen(page, 'restore-wrong-password');

  await page.evaluate(() => void (window.sidelight.services.cipher.deriveKey = () => new Promise(() => {})));
  await getButton(page, 'Restore').click();
  await captureScreen(page, 'restore-working');
});

test('a running backup', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await page.evaluate(() => void (window.sidelight.services.cipher.deriveKey = () => new Promise(() => {})));
  await openRoute(page, 'BackupExport', { projectId: 'oat-milk' });
  await page.getByLabel('Password', { exact: true }).fill('rehearse42');
  await page.getByLabel('Repeat password').fill('rehearse42');
  await getButton(page, 'Create backup').click();
  await captureScreen(page, 'backup-working');
});
