import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';
import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import sharp from 'sharp';

import { chooseFiles, expect, getButton, openApp, test } from '@/tests/support/preview';

/** 320×180, 4 s, with sound. */
const TAKE_PATH = 'tests/fixtures/engine/landscape.mp4';
const EXPORT_TIMEOUT_MS = 90_000;

/** From a fresh install, creates a project with one take and opens that take's draft in Export. */
async function openExportOfNewTake(page: Page) {
  await openApp(page);
  await getButton(page, 'Start without one').click();
  await page.getByRole('textbox').fill('Night Ferry');
  await getButton(page, 'Create project').click();
  await page.getByRole('tab', { name: 'Takes' }).click();
  await getButton(page, 'Add a video').click();
  await chooseFiles(page, 'From your files', TAKE_PATH);
  await getButton(page, /^Take 1,/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Export', exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function startExport(page: Page, buttonName: string) {
  await getButton(page, buttonName).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill('Ana Reyes');
  await page.getByRole('textbox', { name: 'Role' }).fill('Mara');
  await getButton(page, 'Export').click();
}

/** Presses Share, and returns the bytes of the `fileCount` shared files by name. */
async function shareFiles(page: Page, fileCount: number): Promise<Record<string, Buffer>> {
  const downloads: Download[] = [];
  page.on('download', (download) => downloads.push(download));
  await getButton(page, 'Share').click();
  await expect.poll(() => downloads.length).toBe(fileCount);
  const readDownload = async (download: Download) => [
    download.suggestedFilename(),
    await readFile(await download.path()),
  ];
  return Object.fromEntries(await Promise.all(downloads.map(readDownload)));
}

async function describeVideo(bytes: Buffer) {
  const input = new Input({ formats: ALL_FORMATS, source: new BufferSource(bytes) });
  const [video, audio] = [await input.getPrimaryVideoTrack(), await input.getPrimaryAudioTrack()];
  return {
    codecs: [await video.getCodec(), await audio.getCodec()],
    size: [await video.getDisplayWidth(), await video.getDisplayHeight()],
    videoDurationSec: await video.computeDuration(),
    audioDurationSec: await audio.computeDuration(),
  };
}

const expectVideo = (size: number[], durationSec: number) => ({
  codecs: ['avc', 'aac'],
  size,
  videoDurationSec: expect.closeTo(durationSec, 1),
  audioDurationSec: expect.closeTo(durationSec, 1),
});

test('acceptance 5: exporting all ratios and the cover adds four entries to the history', async ({ page }) => {
  await openExportOfNewTake(page);
  await page.getByRole('checkbox', { name: /^9:16/ }).click();
  await page.getByRole('checkbox', { name: /^4:5/ }).click();

  await startExport(page, 'Export 3 videos and cover');
  await getButton(page, 'View exports').click({ timeout: EXPORT_TIMEOUT_MS });

  await expect(page.getByText(/^4\sfiles/)).toBeVisible();
  await getButton(page, 'Select').click();
  for (const entry of ['_16x9.mp4, 16:9', '_9x16.mp4, 9:16', '_4x5.mp4, 4:5', '_cover.jpg, Cover']) {
    await page.getByRole('checkbox', { name: `Ana_Reyes_Mara${entry}` }).click();
  }
  const files = await shareFiles(page, 4);
  expect(await describeVideo(files['Ana_Reyes_Mara_16x9.mp4'])).toEqual(expectVideo([320, 180], 4));
  expect(await describeVideo(files['Ana_Reyes_Mara_9x16.mp4'])).toEqual(expectVideo([180, 320], 4));
  expect(await describeVideo(files['Ana_Reyes_Mara_4x5.mp4'])).toEqual(expectVideo([180, 226], 4));
  const cover = await sharp(files['Ana_Reyes_Mara_cover.jpg']).metadata();
  expect(cover).toMatchObject({ format: 'jpeg', width: 320, height: 180 });
});

test('a take trimmed by dragging is sent at that length with its SRT file', async ({ page }) => {
  await openExportOfNewTake(page);
  await getButton(page, /^Subtitles/).click();
  const buffer = Buffer.from('1\n00:00:02,500 --> 00:00:03,500\nSo go.\n');
  await chooseFiles(page, 'Import subtitles for Take 1', { name: 'take.srt', mimeType: 'text/plain', buffer });
  await page.getByRole('switch', { name: 'SRT file beside the video' }).click();
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await getButton(page, /^Trim/).click();
  const startHandle = page.getByRole('slider', { name: 'Start' });
  await startHandle.hover();
  await page.mouse.down();
  const { y, height } = await startHandle.boundingBox();
  await page.mouse.move(page.viewportSize().width / 2, y + height / 2, { steps: 20 });
  await page.mouse.up();
  await expect(startHandle).toHaveAttribute('aria-valuetext', /^0:0[12]/);
  const trimInSec = Number(await startHandle.getAttribute('aria-valuenow')) / 1000;
  await getButton(page, 'Done').click();
  await startExport(page, 'Export 1 video and cover');
  await getButton(page, 'Check and send').click({ timeout: EXPORT_TIMEOUT_MS });

  const files = await shareFiles(page, 2);
  expect(await describeVideo(files['Ana_Reyes_Mara.mp4'])).toEqual(expectVideo([320, 180], 4 - trimInSec));
  expect(files['Ana_Reyes_Mara.srt'].toString()).toMatch(/^1\n00:00:00,\d+ --> 00:00:01,\d+\nSo go\./);
});

test('a source that was truncated after import stops the export with the cause and leaves no file', async ({
  page,
}) => {
  await openExportOfNewTake(page);
  await page.evaluate(async () => {
    const { services, schema } = window.sidelight;
    const { filePath } = services.database.select().from(schema.takes).get();
    const bytes = await services.files.readBytes(services.files.getUri(filePath));
    await services.files.writeBytes(filePath, bytes.slice(0, bytes.length / 2));
  });

  await startExport(page, 'Export 1 video and cover');

  await expect(page.getByText(/incomplete or damaged/)).toBeVisible({ timeout: EXPORT_TIMEOUT_MS });
  await expect(getButton(page, 'Try again')).toBeVisible();
  const paths = await page.evaluate(async () => {
    const { files } = window.sidelight.services;
    return [...(await files.list('projects')), ...(await files.list('temporary'))].map(({ path }) => path);
  });
  expect(paths.filter((path) => !path.includes('/takes/'))).toEqual([]);
});
