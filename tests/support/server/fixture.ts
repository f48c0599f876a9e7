import { test as previewTest } from '@/tests/support/preview';

import { startTestServer, type TestServer } from './index';

/** The preview's `test`, with a real server for each Playwright worker. */
export const test = previewTest.extend<object, { server: TestServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

export { expect } from '@playwright/test';
