import type { Page } from '@playwright/test';
import { addDays, format } from 'date-fns';

import { captureScreen } from '@/tests/support/capture-screen';
import { chooseFiles, expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

const BRIEF_TEXT = `Project: Night Ferry
Role: MARA
Please tape the attached scene. Shoot landscape, head and shoulders, against a plain wall. Two minutes at most, under 100 MB.
Tapes are due ${format(addDays(new Date(), 5), 'EEEE d MMMM')}, 9am PT.
Start with a slate: name, height, location. Send it to tapes@example.com.

MARA: You kept the ticket.
JONAH: I keep everything.
MARA: So go.
JONAH: It turns round in ten minutes.`;

const getFixture = (name: string) => `tests/fixtures/brief/${name}`;

const openReview = (page: Page, text: string, projectId?: string, skippedPageCount = 0) =>
  openRoute(page, 'BriefReview', { projectId, brief: { sourceType: 'text', text, skippedPageCount } });

async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('brief import', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Import a brief').click();
  await captureScreen(page, 'brief-import');
  await captureSheet(page, 'Paste text', 'brief-import-paste');

  await page.evaluate(() => {
    const { services, userErrors } = window.sidelight;
    services.pickers.takePhoto = () => Promise.reject(new userErrors.PermissionDeniedError('camera'));
    services.textRecognizer.recognize = async () => ({ blocks: [] });
  });
  await getButton(page, 'Take a photo').click();
  await captureScreen(page, 'brief-import-denied');

  await chooseFiles(page, 'Choose photos', getFixture('thai.jpg'));
  await getButton(page, 'Read the brief').click();
  await expect(page.getByText('Script not recognised')).toBeVisible();
  await captureScreen(page, 'brief-import-unsupported');

  await chooseFiles(page, 'Choose photos', ['brief.jpg', 'sides.jpg'].map(getFixture));
  await captureScreen(page, 'brief-import-pages');

  await page.evaluate(() => void (window.sidelight.services.textRecognizer.recognize = () => new Promise(() => {})));
  await getButton(page, 'Read the brief').click();
  await captureScreen(page, 'brief-import-reading');

  await getButton(page, 'Cancel').click();
  await chooseFiles(page, 'Choose a PDF', getFixture('protected.pdf'));
  await getButton(page, 'Read the brief').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, 'brief-import-password');
});

test('requirements review', async ({ page }) => {
  await openApp(page);
  await openReview(page, BRIEF_TEXT);
  await captureScreen(page, 'brief-review');
  await captureSheet(page, /^Deadline/, 'brief-review-deadline');
  await captureSheet(page, /^Max length/, 'brief-review-length');
  await captureSheet(page, 'Correct the text', 'brief-review-text');
  await page.getByText('lines to rehearse').scrollIntoViewIfNeeded();
  await captureScreen(page, 'brief-review-end');
});

test('requirement editors', async ({ page }) => {
  await openApp(page);
  await openReview(page, `Upload the slate and the scene as separate files.\n${BRIEF_TEXT}`);
  await captureSheet(page, /^Framing/, 'brief-review-framing');
  await captureSheet(page, /^Ratio/, 'brief-review-ratio');
  await captureSheet(page, /^Max size/, 'brief-review-size');
  await captureSheet(page, /^Files to send/, 'brief-review-files');
});

test('requirements review that needs a decision', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openReview(page, 'Self-tape please. Deadline: 04/06/2031. Maximum length: 90 seconds.', undefined, 1);
  await captureScreen(page, 'brief-review-ambiguous');

  await openApp(page);
  await openReview(page, `Good news: the deadline is now ${format(addDays(new Date(), 9), 'd MMMM')}.`, 'night-ferry');
  await captureScreen(page, 'brief-review-conflict');

  await openApp(page);
  await openReview(page, 'Thank you for coming in last week. We will be in touch.');
  await captureScreen(page, 'brief-review-empty');
});

test('brief tab', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Project', { projectId: 'night-ferry' });
  await page.getByRole('switch', { name: 'Remind me' }).click();
  await captureScreen(page, 'brief-tab');
  await captureSheet(page, 'Add a detail', 'brief-tab-add');

  await page.getByRole('checkbox', { name: 'Ratio 16:9' }).click();
  await getButton(page, 'Add a brief or sides').scrollIntoViewIfNeeded();
  await captureScreen(page, 'brief-tab-end');

  await getButton(page, 'Read all').click();
  await expect(page.getByRole('img', { name: 'Max size, 100' })).toBeVisible();
  await captureScreen(page, 'brief-text');
});

test('brief tab without a brief', async ({ page }) => {
  await openApp(page);
  await getButton(page, 'Start without one').click();
  await page.getByLabel('Project title').fill('The Long Field');
  await getButton(page, 'Create project').click();
  await page.getByRole('tab', { name: 'Brief' }).click();
  await expect(page.getByText('No brief yet')).toBeVisible();
  await captureScreen(page, 'brief-tab-empty');
});

test('requirements review of the longest brief on a narrow phone', async ({ page }) => {
  const dialogue = '\nMARA: I used to like the boat, too.\nJONAH: It turns round in ten minutes.';
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page);
  await openReview(page, BRIEF_TEXT.padEnd(500_000, dialogue));
  await captureScreen(page, 'brief-review-long');
  await captureSheet(page, 'Correct the text', 'brief-review-long-text');
});
