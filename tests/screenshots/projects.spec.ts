import { captureScreen } from '@/tests/support/capture-screen';
import { expect, getButton, openApp, test } from '@/tests/support/preview';

test('projects without data', async ({ page }) => {
  await openApp(page);
  await captureScreen(page, 'projects-empty');

  await getButton(page, 'Start without one').click();
  await expect(page.getByLabel('Project title')).toBeVisible();
  await captureScreen(page, 'projects-new');
});

test('projects with data', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await expect(page.getByText('Night Ferry')).toBeVisible();
  await captureScreen(page, 'projects');

  await getButton(page, 'New project').click();
  await captureScreen(page, 'projects-add');
  await getButton(page, 'Close').click();

  await getButton(page, 'Options for The Long Field').click();
  await captureScreen(page, 'projects-menu');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'projects-delete');

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Search projects').click();
  await page.getByRole('textbox').fill('Hamlet');
  await captureScreen(page, 'projects-no-matches');
});
