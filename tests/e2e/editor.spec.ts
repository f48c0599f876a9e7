import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import {
  addSubtitle,
  dragBy,
  openSampleDraft,
  readDraftContent,
  SAMPLE_CUES,
  selectRatio,
  selectTool,
} from '@/tests/support/editor';
import { FAKE_DEVICE_LAUNCH_OPTIONS } from '@/tests/support/fake-camera';
import { chooseFiles, expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

test.use({ launchOptions: FAKE_DEVICE_LAUNCH_OPTIONS });

const EXPORT_TIMEOUT_MS = 90_000;
const COMPARISON_SIZE = { width: 54, height: 96 };

const listExports = (page: Page, draftId: string) =>
  page.evaluate((id) => {
    const { services, schema } = window.sidelight;
    const rows = services.database.select().from(schema.exportedFiles).all();
    return rows.filter((row) => row.draftId === id && row.ratio !== 'cover');
  }, draftId);

/** Starts the export of one video on the Export screen, and returns that video's row. */
async function exportVideo(page: Page, draftId: string) {
  await getButton(page, /^Export 1 video/).click();
  await expect.poll(() => listExports(page, draftId), { timeout: EXPORT_TIMEOUT_MS }).toHaveLength(1);
  return (await listExports(page, draftId))[0];
}

/** Returns the first frame of the stored video at `path` as a PNG, decoded by the browser's own player. */
async function readFirstFrame(page: Page, path: string): Promise<Buffer> {
  const base64 = await page.evaluate(async (filePath) => {
    const { files } = window.sidelight.services;
    const src = URL.createObjectURL(new Blob([await files.readBytes(files.getUri(filePath))]));
    const video = Object.assign(document.createElement('video'), { src });
    await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
    const canvas = Object.assign(document.createElement('canvas'), {
      width: video.videoWidth,
      height: video.videoHeight,
    });
    canvas.getContext('2d').drawImage(video, 0, 0);
    return canvas.toDataURL().split(',')[1];
  }, path);
  return Buffer.from(base64, 'base64');
}

/** Returns the fraction of colour values that differ clearly between two pictures. */
async function measureDifference(first: Buffer, second: Buffer): Promise<number> {
  const readPixels = (image: Buffer) =>
    sharp(image)
      .resize({ ...COMPARISON_SIZE, fit: 'fill' })
      .removeAlpha()
      .raw()
      .toBuffer();
  const [firstPixels, secondPixels] = await Promise.all([first, second].map(readPixels));
  return firstPixels.filter((value, index) => Math.abs(value - secondPixels[index]) > 40).length / firstPixels.length;
}

async function leaveAndReadDraft(page: Page, draftId: string) {
  await getButton(page, 'Back').click();
  return readDraftContent(page, draftId);
}

test.beforeEach(({ page }) => openApp(page, { hasSampleData: true }));

test('acceptance 6: without a model, Transcribe opens a download prompt and produces no subtitles', async ({
  page,
}) => {
  const draftId = await openSampleDraft(page, 'subtitles');

  await getButton(page, 'Transcribe, Download model').click();

  await expect(page.getByRole('dialog', { name: 'Download model' })).toContainText('Not downloaded');
  await getButton(page, 'Close').click();
  expect((await leaveAndReadDraft(page, draftId)).subtitles).toEqual([]);
});

test('a recorded take is trimmed, subtitled and exported', async ({ page }) => {
  test.slow();
  await openRoute(page, 'Recorder', { projectId: 'winter-radio' });
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Skip and record').click();
  await expect(page.getByRole('timer')).toContainText(/0:0[2-9]/);
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Edit').click();

  await dragBy(page.getByRole('slider', { name: 'End' }), { deltaX: -150 });
  await selectTool(page, 'Subtitles');
  await addSubtitle(page, 'Good evening.');
  const { draftId } = await page.evaluate(() => window.sidelight.navigationRef.getCurrentRoute().params);
  await getButton(page, 'Export').click();
  const video = await exportVideo(page, draftId);

  const { trimOutMs, subtitles } = await readDraftContent(page, draftId);
  expect(subtitles).toMatchObject([{ text: 'Good evening.' }]);
  expect(video.hasBurntInSubtitles).toBe(true);
  expect(Math.abs(video.durationMs - trimOutMs)).toBeLessThan(150);
});

test('an exported frame matches the preview, with a manual crop and a dragged caption', async ({ page }) => {
  test.slow();
  const draftId = await openSampleDraft(page, 'reframe', { subtitles: SAMPLE_CUES, trimOutMs: 1000 });
  const frame = page.getByTestId('output-frame');
  await selectRatio(page, '9:16');
  const trackedPreview = await frame.screenshot();
  await dragBy(frame, { deltaX: 40 });
  await getButton(page, 'Zoom in').click();
  await selectTool(page, 'Style');
  await page.getByRole('radio', { name: 'Gold' }).click();
  await dragBy(page.getByAltText('You kept the ticket.'), { deltaY: -80 });
  await selectTool(page, 'Trim');
  const preview = await frame.screenshot();

  await getButton(page, 'Export').click();
  await page.getByRole('checkbox', { name: /^9:16/ }).click();
  await page.getByRole('checkbox', { name: /^16:9/ }).click();
  const video = await exportVideo(page, draftId);

  const exportedFrame = await readFirstFrame(page, video.path);
  expect(await measureDifference(exportedFrame, preview)).toBeLessThan(0.01);
  expect(await measureDifference(exportedFrame, trackedPreview)).toBeGreaterThan(0.1);
});

test('dragging the end of a cue retimes it up to the next cue', async ({ page }) => {
  const draftId = await openSampleDraft(page, 'subtitles', { subtitles: SAMPLE_CUES });

  await dragBy(getButton(page, 'You kept the ticket.'), { deltaX: 60, xFraction: 0.95 });

  expect((await leaveAndReadDraft(page, draftId)).subtitles[0]).toMatchObject({ startMs: 0, endMs: 1800 });
});

test('subtitles from the script start where the speech of a real take does', async ({ page }) => {
  const draftId = await openSampleDraft(page, 'subtitles');
  await page.evaluate(() => {
    const { services, schema } = window.sidelight;
    services.database.delete(schema.scriptLines).run();
    const texts = ['You kept the ticket.', 'Then I found out where it goes.'];
    const lines = texts.map((text, order) => ({ projectId: 'night-ferry', order, speaker: 'MARA', text }));
    services.database.insert(schema.scriptLines).values(lines).run();
  });

  await getButton(page, 'From script').click();

  await expect(getButton(page, 'Edit')).toBeEnabled();
  const { subtitles } = await leaveAndReadDraft(page, draftId);
  // The speech starts at 0.5 s and 3.8 s. A precision of -2 allows 50 ms.
  expect(subtitles.map((cue) => cue.startMs)).toEqual([expect.closeTo(500, -2), expect.closeTo(3800, -2)]);
});

test('an imported SRT file is exported as WebVTT in the time of the trim', async ({ page }) => {
  await openSampleDraft(page, 'subtitles', { trimInMs: 1000 });
  const buffer = Buffer.from('1\n00:00:02,000 --> 00:00:04,000\nSo go.\n');
  await getButton(page, 'More options').click();
  await chooseFiles(page, 'Import SRT or WebVTT', { name: 'take.srt', mimeType: 'text/plain', buffer });
  await expect(page.getByAltText('So go.')).toBeVisible();

  await getButton(page, 'More options').click();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Export as WebVTT').click()]);

  expect(await readFile(await download.path(), 'utf8')).toContain('00:00:01.000 --> 00:00:03.000\nSo go.');
});

test('a track of 5,000 cues mounts only those near the playhead', async ({ page }) => {
  const subtitles = Array.from({ length: 5000 }, (_, index) => {
    return { startMs: index * 1000, endMs: index * 1000 + 900, text: `Line ${index}`, lang: 'en' };
  });

  await openSampleDraft(page, 'subtitles', { subtitles });

  await expect(getButton(page, /^Line \d+$/)).toHaveCount(8);
});
