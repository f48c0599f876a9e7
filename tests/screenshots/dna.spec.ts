import { captureScreen } from '@/tests/support/capture-screen';
import { openCloudApp } from '@/tests/support/cloud-preview';
import { expect, getButton, openRoute } from '@/tests/support/preview';
import { test } from '@/tests/support/server/fixture';

test('Casting DNA', async ({ page, server }) => {
  await openCloudApp(page, server, { hasSampleData: true });
  await openRoute(page, 'CastingDna', { projectId: 'night-ferry' });
  await captureScreen(page, 'dna-empty');

  await page.getByLabel('Style keywords').fill('moody, romantic');
  await getButton(page, 'Get ideas').click();
  await expect(page.getByText('After dark')).toBeVisible();
  await captureScreen(page, 'dna');

  await page.route('**/dna', (route) => route.abort());
  await getButton(page, 'Get ideas').click();
  await expect(page.getByText('Offline, try again')).toBeVisible();
  await page.getByText('Quiet realism').scrollIntoViewIfNeeded();
  await captureScreen(page, 'dna-offline');
});
