import type { Page } from '@playwright/test';

import { captureScreen } from '@/tests/support/capture-screen';
import { chooseFiles, expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

const SUBTITLE_FILE = {
  name: 'scene.srt',
  mimeType: 'application/x-subrip',
  buffer: Buffer.from('1\n00:00:01,000 --> 00:00:06,000\nThen I found out where it goes.\n'),
};

async function openExport(page: Page) {
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Export', { projectId: 'night-ferry' });
  await page.getByRole('checkbox', { name: /^9:16/ }).click();
  await page.getByRole('checkbox', { name: /^4:5/ }).click();
  await expect(page.getByText('Finding you in the frame')).toBeHidden({ timeout: 60_000 });
}

async function captureSheet(page: Page, rowName: RegExp, name: string) {
  await getButton(page, rowName).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Replaces the engine's export with one that finishes the first ratio and then waits for `window.failExport`. */
async function pauseExportHalfway(page: Page) {
  await page.evaluate(() => {
    const { mediaEngine, files } = window.sidelight.services;
    mediaEngine.exportVideos = async (
      { clips, outputs, durationMs },
      { getOutputPath, onProgress, onFileFinished },
    ) => {
      const path = getOutputPath('16:9');
      await files.importFile(clips[0].source.uri, path);
      await onFileFinished({ ...outputs[0], path, sizeBytes: 6_200_000, durationMs, isPacketCopy: false });
      for (const fraction of [0, 0.62]) onProgress({ ratio: '9:16', fraction, passIndex: 0 });
      for (const fraction of [0, 0.4]) onProgress({ ratio: '4:5', fraction, passIndex: 0 });
      return new Promise((_, reject) => Object.assign(window, { failExport: reject }));
    };
  });
}

test('export settings', async ({ page }) => {
  await openExport(page);
  await captureScreen(page, 'export');

  await captureSheet(page, /^Scene,/, 'export-file');
  await captureSheet(page, /^Fit to/, 'export-fit');
  await captureSheet(page, /^File name/, 'export-name');
  await captureSheet(page, /^Trim/, 'export-trim');
  await captureSheet(page, /^Framing/, 'export-framing');

  await getButton(page, /^Subtitles/).click();
  await chooseFiles(page, 'Import subtitles for Take 2', SUBTITLE_FILE);
  await expect(page.getByText('1 subtitle', { exact: true })).toBeVisible();
  await captureScreen(page, 'export-subtitles');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'export-options');

  await getButton(page, /^Cover,/).click();
  await page.getByRole('switch', { name: /^Show name/ }).click();
  await expect(page.getByRole('dialog').locator('img')).toHaveCount(9);
  await captureScreen(page, 'export-cover');
});

test('export progress and failure', async ({ page }) => {
  await openExport(page);
  await pauseExportHalfway(page);
  await getButton(page, 'Export 3 videos and cover').click();
  await expect(page.getByText(/^4:5\s· Exporting/)).toBeVisible();
  await captureScreen(page, 'export-progress');

  await page.evaluate(() => window.failExport(new window.sidelight.userErrors.UserError('media.error.interrupted')));
  await expect(page.getByText('Export stopped')).toBeVisible();
  await captureScreen(page, 'export-failed');
});

test('a finished export, its check and the history', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Export', { projectId: 'oat-milk' });
  await getButton(page, 'Export 1 video and cover').click();
  await expect(page.getByText('2 files are ready')).toBeVisible({ timeout: 90_000 });
  await captureScreen(page, 'export-finished');

  await getButton(page, 'Check and send').click();
  await captureScreen(page, 'check-passed');

  await openRoute(page, 'Project', { projectId: 'oat-milk', screen: 'Exports' });
  await captureScreen(page, 'exports-project');
  await captureSheet(page, /^Ana_Reyes_Barista_cover/, 'exports-cover');
});

test('checks and history with problems', async ({ page }) => {
  await openApp(page);
  await page.getByRole('tab', { name: 'Exports' }).click();
  await captureScreen(page, 'exports-empty');

  await page.evaluate(async () => {
    const { services, schema, loadSampleData, refreshQueries } = window.sidelight;
    await loadSampleData();
    const fileName = 'Reyes-Montgomery_Anastasia_Self_Tape_Second_Round_Director_Session.mp4';
    services.database.update(schema.exportedFiles).set({ sizeBytes: 84_200_000, fileName }).run();
    services.database.update(schema.requirements).set({ submitTo: 'tapes@casting.example' }).run();
    await refreshQueries();
  });
  await captureScreen(page, 'exports-all');

  await getButton(page, /^Reyes.*9:16/).click();
  await captureScreen(page, 'exports-player');
  await getButton(page, 'Close').click();

  await getButton(page, 'Select').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'exports-selection');

  await getButton(page, 'Delete').click();
  await captureScreen(page, 'exports-delete');
  await getButton(page, 'Cancel').click();

  for (const [projectId, name] of [
    ['spring-lookbook', 'check-warning'],
    ['oat-milk', 'check-failed'],
    ['night-ferry', 'check-not-exported'],
  ]) {
    await openRoute(page, 'RequirementCheck', { projectId });
    await captureScreen(page, name);
  }

  await openRoute(page, 'Export', { projectId: 'long-field' });
  await captureScreen(page, 'export-no-takes');
});

test('two required files under a tight limit on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  await openApp(page, { hasSampleData: true });
  await page.evaluate(() => {
    const { services, schema } = window.sidelight;
    services.database.update(schema.requirements).set({ maxFileMB: 0.2, subtitlesRequired: true }).run();
  });
  await openRoute(page, 'Export', { projectId: 'night-ferry' });
  await captureScreen(page, 'export-small');

  await getButton(page, 'Add a file').click();
  await page.getByRole('textbox').fill('Second scene');
  await getButton(page, 'Add').click();
  await expect(page.getByRole('switch', { name: 'Include in this export' })).toBeVisible();
  await captureScreen(page, 'export-second-file');
  await getButton(page, 'Done').click();
  await captureScreen(page, 'export-does-not-fit');

  await captureSheet(page, /^Trim,/, 'export-trim-small');
  await openRoute(page, 'RequirementCheck', { projectId: 'night-ferry' });
  await captureScreen(page, 'check-two-files');
});

test('a size limit that no video fits', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await page.evaluate(() => {
    const { services, schema } = window.sidelight;
    services.database.update(schema.requirements).set({ maxFileMB: 0.02 }).run();
  });
  await openRoute(page, 'Export', { projectId: 'night-ferry' });
  await captureScreen(page, 'export-limit-too-small');

  await getButton(page, 'Change settings').click();
  await page.getByRole('radio', { name: 'A size you choose' }).click();
  await page.getByRole('textbox').fill('0');
  await getButton(page, 'Save').click();
  await captureScreen(page, 'export-custom-size');
});
