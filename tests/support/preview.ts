import { test as baseTest, expect, type FileChooser, type Page } from '@playwright/test';

const PHONE_SAFE_AREA_INSETS = { top: 47, bottom: 34 };

export const test = baseTest.extend({
  async page({ page }, use) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    // Against a running Metro, Fast Refresh would reload the page whenever a file changes.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_SAFE_AREA_INSETS });
    await use(page);
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

/** Opens the preview, or restarts it with the data that it has. */
export async function openApp(page: Page, { hasSampleData = false } = {}) {
  await page.goto('/');
  await page.waitForFunction(() => window.sidelight?.navigationRef.isReady(), undefined, { timeout: 60_000 });
  if (hasSampleData) await page.evaluate(() => window.sidelight.loadSampleData());
}

export async function openRoute(page: Page, routeName: string, routeParams?: object) {
  await page.evaluate((payload) => window.sidelight.navigationRef.dispatch({ type: 'NAVIGATE', payload }), {
    name: routeName,
    params: routeParams,
  });
}

export const getButton = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

/** Presses the button `buttonName` and answers the picker that it opens with `files`. */
export async function chooseFiles(
  page: Page,
  buttonName: string | RegExp,
  files: Parameters<FileChooser['setFiles']>[0],
) {
  const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, buttonName).click()]);
  await fileChooser.setFiles(files);
}
