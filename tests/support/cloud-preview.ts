import type { Page } from '@playwright/test';

import { openApp } from './preview';
import type { TestServer } from './server';
import type { TestAccount } from './server/client';
import { createMp4 } from './server/videos';

interface CloudAppOptions {
  /** The account whose session the app starts with. */
  account?: TestAccount;
  hasSampleData?: boolean;
}

/** Opens the preview against `server`, on the Share tab. */
export async function openCloudApp(page: Page, server: TestServer, { account, hasSampleData }: CloudAppOptions = {}) {
  await page.addInitScript((url) => (window.sidelightApiUrl = url), server.url);
  await openApp(page, { hasSampleData });
  if (account) {
    const session = { token: account.token, account: (await server.call('getAccount', { account })).body };
    await page.evaluate(
      (state) => {
        window.sidelight.services.secureStore.setItem('session', JSON.stringify(state));
        return window.sidelight.refreshQueries();
      },
      { session },
    );
  }
  await page.getByRole('tab', { name: 'Share' }).click();
}

/** Adds an export with a real MP4 of `sizeBytes` to a new project called `title`. */
export async function insertSizedExport(page: Page, title: string, sizeBytes: number, durationSec = 60) {
  const body = await createMp4({ sizeBytes, durationSec });
  // The page fetches the bytes, because Playwright passes large arguments slowly.
  await page.route('**/sized-export.mp4', (route) => route.fulfill({ body, contentType: 'video/mp4' }), { times: 1 });
  return page.evaluate(
    async (values) => {
      const { services, schema, refreshQueries } = window.sidelight;
      const project = services.database.insert(schema.projects).values({ title: values.title }).returning().get();
      const path = `projects/${project.id}/exports/video.mp4`;
      await services.files.importFile('/sized-export.mp4', path);
      const file = {
        projectId: project.id,
        path,
        fileName: 'video.mp4',
        ratio: '16:9',
        width: 1280,
        height: 720,
      } as const;
      services.database
        .insert(schema.exportedFiles)
        .values({ ...file, ...values })
        .run();
      await refreshQueries();
    },
    { title, sizeBytes, durationMs: durationSec * 1000 },
  );
}

/** Types `digits`, key by key, into the PIN or code field called `label`. */
export async function typeDigits(page: Page, label: string, digits: string) {
  const input = page.getByRole('textbox', { name: label, exact: true });
  await input.clear();
  await input.pressSequentially(digits);
}
