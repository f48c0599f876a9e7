import path from 'node:path';

import type { Page } from '@playwright/test';

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
const STABLE_FRAME_COUNT = 8;

/** Resolves once the images have loaded and every sheet has held its position for several frames. */
async function waitForStableLayout(page: Page) {
  await page.evaluate(async (stableFrameCount) => {
    await Promise.allSettled([...document.images].map((image) => (image.loading === 'lazy' ? null : image.decode())));
    let previousPositions = '';
    for (let frameCount = 0; frameCount < stableFrameCount;) {
      await new Promise(requestAnimationFrame);
      const dialogs = [...document.querySelectorAll('[role=dialog]')];
      const positions = dialogs.map((dialog) => dialog.getBoundingClientRect().top).join();
      frameCount = positions === previousPositions ? frameCount + 1 : 0;
      previousPositions = positions;
    }
  }, STABLE_FRAME_COUNT);
}

/** Writes `name`-light.png and `name`-dark.png. */
export async function captureScreen(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate((theme) => window.sidelight?.updateSettings({ theme }), colorScheme);
    await waitForStableLayout(page);
    await page.screenshot({ path: path.join(outputDirectory, `${name}-${colorScheme}.png`), animations: 'disabled' });
  }
}
