import { chooseFiles, expect, getButton, openApp, test } from '@/tests/support/preview';

/** Returns the SHA-256 digest of each file of the project `title`, by its path in the project. */
function hashProjectFiles(page, title) {
  return page.evaluate(async (projectTitle) => {
    const { services, schema } = window.sidelight;
    const project = services.database
      .select()
      .from(schema.projects)
      .all()
      .find((row) => row.title === projectTitle);
    const directory = `projects/${project.id}`;
    const digests = {};
    for (const { path } of await services.files.list(directory)) {
      const digest = await crypto.subtle.digest('SHA-256', await services.files.readBytes(services.files.getUri(path)));
      digests[path.slice(directory.length)] = new Uint8Array(digest).join();
    }
    return digests;
  }, title);
}

async function backUpProject(page, password) {
  await getButton(page, 'Options for Night Ferry').click();
  await getButton(page, 'Back up').click();
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByLabel('Repeat password').fill(password);
  await getButton(page, 'Create backup').click();
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save to a folder').click()]);
  await expect(page.getByText('Backup saved')).toBeVisible();
  await getButton(page, 'Back').click();
  return download.path();
}

async function chooseBackup(page, backupPath) {
  await getButton(page, 'New project').click();
  await getButton(page, 'Restore a backup').click();
  await chooseFiles(page, 'Choose a backup', backupPath);
}

async function enterPassword(page, password) {
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getButton(page, 'Restore').click();
}

test('acceptance 7: only the right password restores a deleted project', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  const originalDigests = await hashProjectFiles(page, 'Night Ferry');
  const backupPath = await backUpProject(page, 'rehearse42');
  await getButton(page, 'Options for Night Ferry').click();
  await getButton(page, 'Delete').click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Night Ferry')).toHaveCount(0);
  await chooseBackup(page, backupPath);

  await enterPassword(page, 'rehearse43');
  await expect(page.getByText('Cannot decrypt', { exact: true })).toBeVisible();
  await expect(page.getByText('Night Ferry')).toHaveCount(0);

  await enterPassword(page, 'rehearse42');
  await expect(page.getByRole('tab', { name: 'Takes' })).toBeVisible();
  expect(Object.keys(originalDigests)).toHaveLength(6);
  expect(await hashProjectFiles(page, 'Night Ferry')).toEqual(originalDigests);
});

test('restoring a project that exists makes a copy', async ({ page }) => {
  await openApp(page, { hasSampleData: true });
  await chooseBackup(page, await backUpProject(page, 'rehearse42'));

  await enterPassword(page, 'rehearse42');

  await expect(page.getByRole('heading', { name: 'Night Ferry (copy)' }).first()).toBeVisible();
});
