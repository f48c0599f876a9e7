import { chooseFiles, expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

async function addVideoToNewProject(page, file) {
  await openApp(page);
  await getButton(page, 'Start without one').click();
  await page.getByRole('textbox').fill('Night Ferry');
  await getButton(page, 'Create project').click();
  await page.getByRole('tab', { name: 'Takes' }).click();
  await getButton(page, 'Add a video').click();
  await chooseFiles(page, 'From your files', file);
}

const listVideoTimes = (page) =>
  page.locator('video').evaluateAll((videos) => videos.map((video) => video.currentTime));

test('an imported take plays after a restart', async ({ page }) => {
  await addVideoToNewProject(page, 'dev/sample-data/media/slate.mp4');
  await expect(getButton(page, 'Take 1, Scene, 0:04')).toBeEnabled();
  await expect(getButton(page, 'Add a video')).toBeEnabled();

  await openApp(page);
  await getButton(page, /^Night Ferry/).click();
  await page.getByRole('tab', { name: 'Takes' }).click();
  await getButton(page, 'Take 1, Scene, 0:04').click();

  await expect.poll(async () => (await listVideoTimes(page))[0]).toBeGreaterThan(0);
});

test('a file that is no video is refused and nothing is stored', async ({ page }) => {
  await addVideoToNewProject(page, { name: 'notes.mp4', mimeType: 'video/mp4', buffer: Buffer.from('Shopping list') });

  await expect(page.getByRole('alert')).toContainText(/not a video/);
  expect(await page.evaluate(() => window.sidelight.services.files.list('projects'))).toEqual([]);
});

test('Takes Compare plays both takes to their end', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'TakesCompare', { projectId: 'night-ferry' });

  await getButton(page, 'Play').click();

  await expect.poll(async () => (await listVideoTimes(page)).map(Math.round), { timeout: 30_000 }).toEqual([8, 8]);
});
