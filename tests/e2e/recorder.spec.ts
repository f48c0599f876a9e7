import { FAKE_DEVICE_LAUNCH_OPTIONS } from '@/tests/support/fake-camera';
import { expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

test.use({ launchOptions: FAKE_DEVICE_LAUNCH_OPTIONS });

const PROJECT_ID = 'winter-radio';

const listTakes = (page) =>
  page.evaluate((projectId) => {
    const { services, schema } = window.sidelight;
    const takes = services.database.select().from(schema.takes).all();
    return takes.filter((take) => take.projectId === projectId);
  }, PROJECT_ID);

async function recordTake(page) {
  await getButton(page, 'Start recording').click();
  await getButton(page, 'Skip and record').click();
  await expect(page.getByRole('timer')).toContainText(/0:0[2-9]/);
  await getButton(page, 'Stop recording').click();
}

test.beforeEach(async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Recorder', { projectId: PROJECT_ID });
});

test('acceptance 4: the mic check shows peak and noise figures and records no take', async ({ page }) => {
  await getButton(page, 'Mic check').click();

  await getButton(page, 'Check').click();

  await expect(page.getByRole('dialog')).toContainText(/Peak-?\d+ dBFSNoise floor-\d+ dBFS/);
  expect(await listTakes(page)).toEqual([]);
});

test('a recording becomes a take with picture and sound', async ({ page }) => {
  await recordTake(page);

  await getButton(page, 'Keep').click();

  const [take] = await listTakes(page);
  const video = await page.evaluate((filePath) => {
    const { mediaEngine, files } = window.sidelight.services;
    return mediaEngine.probe(files.getUri(filePath));
  }, take.filePath);
  expect(take.label).toBe('Take 1');
  expect(video.hasAudio).toBe(true);
  expect(video.height).toBeGreaterThan(video.width);
});

test('a recording that could not be saved becomes a take at the next start', async ({ page }) => {
  await page.evaluate(() => {
    window.sidelight.services.mediaEngine.probe = () => Promise.reject(new Error('The engine stopped'));
  });
  await recordTake(page);
  await expect(getButton(page, 'Try again')).toBeVisible();

  await openApp(page);

  await expect.poll(() => listTakes(page)).toMatchObject([{ label: 'Take 1' }]);
});
