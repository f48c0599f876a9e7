import { PRINT_URL } from '@/dev/print-server/address';
import { captureScreen } from '@/tests/support/capture-screen';
import { createPhotoFiles, servePrinting } from '@/tests/support/presentation';
import { chooseFiles, expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

const waitForPage = (page) => expect(page.locator('[aria-busy=false] canvas')).toBeVisible();

test.beforeEach(async ({ page }) => {
  await servePrinting(page);
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Project', { projectId: 'night-ferry', screen: 'Presentation' });
});

test('casting card', async ({ page }) => {
  await expect(getButton(page, 'Casting card')).toBeVisible();
  await captureScreen(page, 'presentation-gallery');
  await getButton(page, 'Casting card').click();
  await waitForPage(page);
  await captureScreen(page, 'presentation-new');

  await getButton(page, /^Details/).click();
  await page.getByLabel('Name', { exact: true }).fill('Ana Reyes');
  await page.getByLabel('Height (ft)').fill('5');
  await page.getByLabel('Height (in)').fill('7');
  await page.getByLabel('Playing age').fill('25–32');
  await captureScreen(page, 'presentation-details');
  await getButton(page, 'Done').click();

  await getButton(page, /^Photos/).click();
  await captureScreen(page, 'presentation-photos-empty');
  await chooseFiles(page, 'Add photos', await createPhotoFiles(6));
  await expect(getButton(page, /^Photo 6/)).toBeVisible();
  await captureScreen(page, 'presentation-photos');
  await getButton(page, /^Main photo/).click();
  await captureScreen(page, 'presentation-focal-point');
  await getButton(page, 'Save').click();
  await getButton(page, 'Done').click();
  await waitForPage(page);
  await captureScreen(page, 'presentation-builder');

  await getButton(page, /^Style/).click();
  await captureScreen(page, 'presentation-style');
  await getButton(page, 'Done').click();
  await getButton(page, 'Preview').click();
  await expect(page.locator('canvas')).toHaveCount(3);
  await captureScreen(page, 'presentation-preview');
});

for (const [template, name] of [
  ['portfolio', 'Portfolio'],
  ['mediakit', 'Media kit'],
  ['pet', 'Pet portfolio'],
  ['cv', 'Visual CV'],
]) {
  test(`a new ${template}`, async ({ page }) => {
    await getButton(page, name).click();
    await waitForPage(page);
    await captureScreen(page, `presentation-new-${template}`);
    // A capture in another language starts a print, which must end before the browser closes.
    await waitForPage(page);
  });
}

test('credits, attachments and a failed print', async ({ page }) => {
  await page.route(PRINT_URL, (route) => route.abort());
  await getButton(page, 'Visual CV').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'presentation-error');

  await getButton(page, /^Details/).click();
  await getButton(page, 'Add to Film').click();
  await page.getByLabel('Production').fill('The Long Field');
  await getButton(page, 'Add to Training').scrollIntoViewIfNeeded();
  await captureScreen(page, 'presentation-credits');
  await getButton(page, 'Done').click();
  await getButton(page, 'Back').last().click();
  await captureScreen(page, 'presentation-list');

  await page.getByRole('tab', { name: 'Brief' }).click();
  await getButton(page, /^Attach to/)
    .first()
    .click();
  await chooseFiles(page, 'Attach a photo', await createPhotoFiles(1));
  await expect(page.getByText('Sent with your videos')).toBeVisible();
  await captureScreen(page, 'presentation-attachments');
});
