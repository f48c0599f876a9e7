import { captureScreen } from '@/tests/support/capture-screen';
import { dragBy, openSampleDraft, SAMPLE_CUES, selectRatio, selectTool } from '@/tests/support/editor';
import { expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

test.beforeEach(({ page }) => openApp(page, { hasSampleData: true }));

test('editor tools', async ({ page }) => {
  await openSampleDraft(page, 'trim', { subtitles: SAMPLE_CUES, trimInMs: 500, trimOutMs: 7300 });
  await expect(page.getByAltText('You kept the ticket.')).toBeVisible();
  await captureScreen(page, 'editor-trim');

  await selectRatio(page, '9:16');
  await selectTool(page, 'Subtitles');
  await getButton(page, 'Then I found out where it goes.').click();
  await expect(page.getByAltText('Then I found out where it goes.')).toBeVisible();
  await captureScreen(page, 'editor-subtitles');

  await selectTool(page, 'Style');
  await page.getByRole('radio', { name: 'Gold' }).click();
  await expect(page.getByAltText('Then I found out where it goes.')).toBeVisible();
  await captureScreen(page, 'editor-style');

  await selectRatio(page, '4:5');
  await selectTool(page, 'Reframe');
  await dragBy(page.getByTestId('output-frame'), { deltaX: 40 });
  await getButton(page, 'Zoom in').click();
  await captureScreen(page, 'editor-reframe');

  await selectTool(page, 'Translate');
  await captureScreen(page, 'editor-translate');
  await getButton(page, /^Translate to/).click();
  await captureScreen(page, 'editor-language');
});

test('editor sheets', async ({ page }) => {
  await openSampleDraft(page, 'subtitles', { subtitles: SAMPLE_CUES });
  await getButton(page, 'More options').click();
  await captureScreen(page, 'editor-more');
  await getButton(page, 'All subtitles').click();
  await expect(page.getByText('3 subtitles')).toBeVisible();
  await captureScreen(page, 'editor-cue-list');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^So go/ })
    .click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await captureScreen(page, 'editor-cue-too-fast');
});

test('editor without subtitles', async ({ page }) => {
  await openSampleDraft(page, 'subtitles');
  await expect(getButton(page, 'From script')).toBeVisible();
  await captureScreen(page, 'editor-empty');
  await getButton(page, 'Transcribe, Download model').click();
  await captureScreen(page, 'editor-download-prompt');
  await getButton(page, 'Download').click();
  await expect(page.getByText('Download failed')).toBeVisible();
  await captureScreen(page, 'editor-download-failed');
  await getButton(page, 'Close').click();

  await page.evaluate(() => void (window.sidelight.services.mediaEngine.extractAudio = () => new Promise(() => {})));
  await getButton(page, 'From script').click();
  await captureScreen(page, 'editor-role');
  await getButton(page, /^mara$/i).click();
  await expect(getButton(page, 'Cancel')).toBeVisible();
  await captureScreen(page, 'editor-working');
});

test('corrupt draft', async ({ page }) => {
  await openSampleDraft(page, 'trim', { trimOutMs: -1 });
  await expect(page.getByText('This draft is damaged')).toBeVisible();
  await captureScreen(page, 'editor-corrupt');
});

test('ratio sheet of a short window', async ({ page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openSampleDraft(page, 'trim');
  await getButton(page, 'Version: 16:9').click();
  await captureScreen(page, 'editor-ratio');
});

test('deleted draft', async ({ page }) => {
  await openRoute(page, 'Editor', { draftId: 'deleted' });
  await expect(page.getByText('This draft has been deleted.')).toBeVisible();
  await captureScreen(page, 'editor-missing');
});

test('language models', async ({ page }) => {
  await page.evaluate(() => {
    const { transcriber } = window.sidelight.services;
    transcriber.canDownload = false;
    transcriber.listModels = async () =>
      ['en', 'es', 'fr', 'de', 'ja'].map((lang) => ({ lang, isInstalled: lang === 'en' }));
  });
  await openRoute(page, 'LanguageModels');
  await expect(getButton(page, /^Deutsch/)).toBeVisible();
  await captureScreen(page, 'language-models');
  await getButton(page, /^Deutsch/).click();
  await captureScreen(page, 'language-models-ios');
});
