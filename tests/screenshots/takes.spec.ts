import { captureScreen } from '@/tests/support/capture-screen';
import { chooseFiles, expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

test('takes without a video', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Project', { projectId: 'long-field', screen: 'Takes' });
  await captureScreen(page, 'takes-empty');

  await getButton(page, 'Add a video').click();
  await captureScreen(page, 'takes-add');

  await chooseFiles(page, 'From your files', {
    name: 'notes.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('notes'),
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'takes-not-a-video');

  await getButton(page, 'Close').click();
  await page.evaluate(() => void (window.sidelight.services.pickers.pickFromGallery = () => new Promise(() => {})));
  await getButton(page, 'Add a video').click();
  await getButton(page, 'From your gallery').click();
  await captureScreen(page, 'takes-adding');
});

test('takes and their comparison', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Project', { projectId: 'night-ferry', screen: 'Takes' });
  await captureScreen(page, 'takes');

  await getButton(page, /^Take 2/).click();
  await captureScreen(page, 'takes-player');

  await getButton(page, 'Close').click();
  await getButton(page, 'Compare').click();
  await getButton(page, 'Play').click();
  await expect(page.getByText('0:01 / 0:08')).toBeVisible();
  await getButton(page, 'Pause').click();
  await captureScreen(page, 'takes-compare');
  await getButton(page, 'Show the whole picture').click();
  await captureScreen(page, 'takes-compare-stacked');

  await getButton(page, 'Change Take 1').click();
  await captureScreen(page, 'takes-compare-choose');
});
