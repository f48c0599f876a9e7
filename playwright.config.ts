import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from './dev/chromium';

const STATIC_PREVIEW_PORT = 8090;
/** The address of a running preview. When unset, the tests build the preview and serve it. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://localhost:${STATIC_PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'tests/screenshots', testMatch: '*.spec.ts', use: { deviceScaleFactor: 2 } },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npm run build:preview && sirv dev/preview/dist --single --quiet --port ${STATIC_PREVIEW_PORT}`,
        port: STATIC_PREVIEW_PORT,
        timeout: 900_000,
      },
});
