import type { Page } from '@playwright/test';

import { chooseFiles, expect, getButton, openApp, test } from '@/tests/support/preview';

/** Loading the model and reading a page takes several seconds on a busy machine. */
const OCR_TIMEOUT = { timeout: 60_000 };

const getFixture = (name: string) => `tests/fixtures/brief/${name}`;

const countRows = (page: Page, tableName: 'projects' | 'requirements') =>
  page.evaluate((name) => {
    const { services, schema } = window.sidelight;
    return services.database.select().from(schema[name]).all().length;
  }, tableName);

async function importPhotos(page: Page, ...names: string[]) {
  await chooseFiles(page, 'Choose photos', names.map(getFixture));
  await getButton(page, 'Read the brief').click();
}

async function enterPassword(page: Page, password: string) {
  await page.locator('input[type=password]').fill(password);
  await getButton(page, 'Continue').click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Import a brief').click();
});

test('acceptance 1: a photographed brief gives the project its deadline and a duration item', async ({ page }) => {
  await importPhotos(page, 'brief.jpg');
  await expect(getButton(page, 'Deadline, Sun, Jun 1, 2025')).toBeVisible(OCR_TIMEOUT);
  await expect(getButton(page, 'Max length, 2:00')).toBeVisible();
  expect(await countRows(page, 'projects')).toBe(0);

  await getButton(page, 'Confirm requirements').click();

  await expect(getButton(page, 'Deadline, Sun, Jun 1, 2025, Overdue')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Length up to 2:00' })).toBeVisible();
});

test('acceptance 2: an image of Thai text is refused and creates no requirements', async ({ page }) => {
  await importPhotos(page, 'thai.jpg');

  await expect(page.getByText('Script not recognised, paste the text instead')).toBeVisible(OCR_TIMEOUT);
  expect(await countRows(page, 'requirements')).toBe(0);
});

test('a text PDF’s confirmed requirements and ticks survive a restart', async ({ page }) => {
  await chooseFiles(page, 'Choose a PDF', getFixture('text.pdf'));
  await getButton(page, 'Confirm requirements').click();
  await page.getByRole('checkbox', { name: 'Ratio 16:9' }).click();
  await expect(page.getByRole('checkbox', { name: 'Ratio 16:9' })).toBeChecked();

  await openApp(page);
  await page.getByText('Harbour Lights').click();

  await expect(getButton(page, 'Max length, 2:00')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Ratio 16:9' })).toBeChecked();
});

test('reads a scanned PDF', async ({ page }) => {
  await chooseFiles(page, 'Choose a PDF', getFixture('scanned.pdf'));

  await expect(getButton(page, 'Max length, 2:00')).toBeVisible(OCR_TIMEOUT);
});

test('reads both the typed brief and the scanned sides of a mixed PDF', async ({ page }) => {
  await chooseFiles(page, 'Choose a PDF', getFixture('mixed.pdf'));

  await expect(page.getByText('4 lines to rehearse')).toBeVisible(OCR_TIMEOUT);
  await expect(getButton(page, 'Max length, 2:00')).toBeVisible();
});

test('opens a protected PDF with the right password after a wrong one', async ({ page }) => {
  await chooseFiles(page, 'Choose a PDF', getFixture('protected.pdf'));
  await enterPassword(page, 'lighthouse');
  await expect(page.getByText('That password is not right. Try again.')).toBeVisible();

  await enterPassword(page, 'harbour');

  await expect(getButton(page, 'Max length, 2:00')).toBeVisible();
});

test('closing the password sheet returns to the import', async ({ page }) => {
  await chooseFiles(page, 'Choose a PDF', getFixture('protected.pdf'));

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await expect(getButton(page, 'Cancel')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('explains that a protected scan cannot be read', async ({ page }) => {
  await chooseFiles(page, 'Choose a PDF', getFixture('protected-scan.pdf'));
  await enterPassword(page, 'harbour');

  await expect(page.getByText('This PDF is a protected scan.')).toBeVisible();
});

test('an unreadable PDF gives a message and saves nothing', async ({ page }) => {
  const file = { name: 'sides.pdf', mimeType: 'application/pdf', buffer: Buffer.from('not a PDF') };

  await chooseFiles(page, 'Choose a PDF', file);

  await expect(page.getByText('“sides.pdf” can’t be opened as a PDF.')).toBeVisible();
  expect(await countRows(page, 'projects')).toBe(0);
});
