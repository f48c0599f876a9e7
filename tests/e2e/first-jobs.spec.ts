import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';

import { printPdf } from '@/dev/print-server/print-pdf';
import { drawSamplePhoto } from '@/dev/print-server/sample-photos';
import { typeDigits } from '@/tests/support/cloud-preview';
import { createPerformerCameraFixture } from '@/tests/support/fake-camera';
import { readPdfPages, servePrinting } from '@/tests/support/presentation';
import { chooseFiles, getButton, openApp } from '@/tests/support/preview';
import { createEmail } from '@/tests/support/server';
import { expect, test } from '@/tests/support/server/fixture';
import { submitPin } from '@/tests/support/server/room-page';

test.use({ launchOptions: createPerformerCameraFixture(), permissions: ['clipboard-read', 'clipboard-write'] });

const EXPORT_TIMEOUT = { timeout: 60_000 };

const ACTOR_BRIEF = `Project: The Salt Road
Role: Nell
Please send your self-tape by 14 March 2099.
Start with a slate: your name and height.
Put everything in one file.
Film in landscape, head and shoulders. The file must be under 50 MB.

INT. HARBOUR OFFICE - NIGHT

NELL
You sold the boat.

OWEN
I sold what was left of it.

NELL
It was half mine.`;

const CREATOR_BRIEF = `Campaign: Morning Oats
Hi! We need one vertical 9:16 video, 30 seconds max, with subtitles burned in.
Please send it by 14 March 2099.`;

/** A click can miss a control whose sheet is still sliding in. */
async function openSheet(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await expect(page.getByRole('dialog')).toBeInViewport({ ratio: 0.99 });
}

async function addVideo(page: Page, path: string) {
  await openSheet(page, 'Add a video');
  await chooseFiles(page, 'From your files', path);
}

async function stopRecording(page: Page) {
  await expect(page.getByRole('timer')).toContainText(/0:0[1-9]/);
  await getButton(page, 'Stop recording').click();
}

async function downloadFile(page: Page, buttonName: string): Promise<Download> {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, buttonName).click()]);
  return download;
}

test('an actor goes from a PDF brief with sides to one shared file with a slate', async ({ page, browser }) => {
  const buffer = await printPdf(browser, { html: `<pre>${ACTOR_BRIEF}</pre>`, widthPt: 595, heightPt: 842 });
  await openApp(page);

  await getButton(page, 'Import a brief').click();
  await chooseFiles(page, 'Choose a PDF', { name: 'brief.pdf', mimeType: 'application/pdf', buffer });
  await getButton(page, 'Confirm requirements').click();

  await getButton(page, 'Next: rehearse your lines').click();
  await getButton(page, 'Record').click();

  await page.setViewportSize({ width: 844, height: 390 });
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Skip and record').click();
  await stopRecording(page);
  await getButton(page, 'Next: record your slate').click();
  await getButton(page, 'Start recording').click();
  await stopRecording(page);

  await page.setViewportSize({ width: 390, height: 844 });
  await getButton(page, 'Next: export your take').click();
  await getButton(page, /^Export 1 video/).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana Reyes');
  await getButton(page, 'Export').click();
  await getButton(page, 'Check and send').click(EXPORT_TIMEOUT);

  await expect(page.getByRole('heading', { name: 'Ready to send' })).toBeVisible();
  expect((await downloadFile(page, 'Share')).suggestedFilename()).toBe('Ana_Reyes_Nell.mp4');
});

test('a creator goes from a pasted brief to a vertical video with subtitles that passes the check', async ({
  page,
}) => {
  await openApp(page);

  await getButton(page, 'Import a brief').click();
  await getButton(page, 'Paste text').click();
  await page.getByRole('textbox').fill(CREATOR_BRIEF);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Confirm requirements').click();

  await getButton(page, 'Next: record a take').click();
  await addVideo(page, 'tests/fixtures/engine/landscape.mp4');
  await getButton(page, 'Export').click();

  await getButton(page, 'Open the editor').click();
  await getButton(page, 'Add subtitle').click();
  await page.getByRole('textbox', { name: 'Text' }).fill('Breakfast, sorted.');
  await getButton(page, 'Save').click();
  await getButton(page, 'Export').click();

  await getButton(page, /^Export 1 video/).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Kit Moss');
  await getButton(page, 'Export').click();
  await getButton(page, 'Check and send').click(EXPORT_TIMEOUT);

  await expect(page.getByRole('heading', { name: 'Ready to send' })).toBeVisible();
  await expect(page.getByText('9:16 exported')).toBeVisible();
});

test('a pet owner saves a portfolio, then creates a room that a recipient opens', async ({ page, server }) => {
  const email = createEmail();
  const photo = { name: 'dog.jpg', mimeType: 'image/jpeg', buffer: await drawSamplePhoto('dog', 0) };
  await servePrinting(page);
  await page.addInitScript((url) => (window.sidelightApiUrl = url), server.url);
  await openApp(page);

  await getButton(page, 'Start without one').click();
  await page.getByRole('textbox').fill('Biscuit');
  await getButton(page, 'Create project').click();
  await page.getByRole('tab', { name: 'Presentation' }).click();
  await getButton(page, 'Pet portfolio').click();
  await chooseFiles(page, 'Add photos', photo);
  await getButton(page, /^Details/).click();
  await page.getByLabel('Pet’s name').fill('Biscuit');
  await page.getByLabel('Name', { exact: true }).fill('Jo Park');
  await getButton(page, 'Done').click();
  const pdf = await downloadFile(page, 'Save PDF');
  const [firstPage] = await readPdfPages(await readFile(await pdf.path()));
  expect(firstPage.text).toMatch(/Biscuit/i);
  await getButton(page, 'Back').click();

  await page.getByRole('tab', { name: 'Takes' }).click();
  await addVideo(page, 'tests/fixtures/engine/landscape.mp4');
  await getButton(page, 'Export').click();
  await getButton(page, /^Export 1 video/).click();
  await getButton(page, 'Check and send').click(EXPORT_TIMEOUT);
  await getButton(page, 'Add to a room').click();

  await getButton(page, 'Create account').click();
  await page.getByLabel('Email', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill('rehearse42');
  await getButton(page, 'Create account').click();
  await typeDigits(page, 'Code', await server.readCode(email));
  await expect(page.getByText('Check your email')).toBeHidden();
  await openSheet(page, 'I am 18 or older');
  await getButton(page, 'Confirm').click();
  await getButton(page, 'Choose a plan').click();
  await getButton(page, 'Subscribe').click();
  await getButton(page, 'Done').click();

  await getButton(page, 'Create room').click();
  await getButton(page, 'Upload 1 video').click();
  await expect(page.getByText('is in the room')).toBeVisible();
  await getButton(page, 'Copy PIN').click();
  await expect(page.getByText('PIN copied')).toBeVisible();
  const pin = await page.evaluate(() => navigator.clipboard.readText());
  await getButton(page, 'Copy link').click();
  await expect(page.getByText('Link copied')).toBeVisible();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const recipientPage = await page.context().newPage();
  await recipientPage.goto(link);
  await submitPin(recipientPage, pin);
  await expect(recipientPage.locator('video')).toHaveJSProperty('videoWidth', 320);
});
