import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { expect, type Page } from '@playwright/test';

import { FONT_SIZES } from '@/constants/design-tokens';

import { listSeriousViolations } from './accessibility';
import { listLayoutFaults } from './layout-faults';

const outputDirectory = process.env.SCREENSHOT_DIRECTORY ?? 'test-results/screenshots';
const STABLE_FRAME_COUNT = 8;

const VARIANTS = {
  dark: { colorScheme: 'dark' },
  light: {},
  narrow: { width: 320, height: 640 },
  'large-text': { hasLargeText: true },
  german: { language: 'de', width: 320, height: 640 },
  japanese: { language: 'ja', width: 430, height: 932, colorScheme: 'dark' },
  arabic: { language: 'ar' },
};
/** Any other name is a language, which is shown at the smallest size. */
const getVariant = (name: string) => VARIANTS[name] ?? { ...VARIANTS.narrow, language: name };
const variantNames = (process.env.SCREENSHOT_VARIANTS ?? 'dark,light').split(',');

/** A browser has no system text size, so this doubles each text variant up to its own limit. */
const LARGE_TEXT_CSS = Object.entries(FONT_SIZES)
  .map(([name, [size, lineHeight]]) => {
    const scale = 'var(--max-font-scale, 2)';
    return `.text-${name} { font-size: calc(${size}px * ${scale}); line-height: calc(${lineHeight}px * ${scale}); }`;
  })
  .join('');

/** Copies each text's maxFontSizeMultiplier, which react-native-web drops, from React's tree to a CSS variable. */
function markFontScaleLimits() {
  for (const element of document.querySelectorAll<HTMLElement>('[dir=auto]')) {
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    if (fiber) element.style.setProperty('--max-font-scale', fiber.memoizedProps.maxFontSizeMultiplier);
  }
}

/** Resolves once the images and filmstrips have loaded and every sheet has held its position for several frames. */
async function waitForStableLayout(page: Page) {
  await page.evaluate(async (stableFrameCount) => {
    let previousPositions = '';
    for (let frameCount = 0; frameCount < stableFrameCount;) {
      await new Promise(requestAnimationFrame);
      const dialogs = [...document.querySelectorAll('[role=dialog]')];
      const positions = dialogs.map((dialog) => dialog.getBoundingClientRect().top).join();
      const isLoading = Boolean(window.sidelight?.countLoadingVideoFrames());
      frameCount = positions === previousPositions && !isLoading ? frameCount + 1 : 0;
      previousPositions = positions;
    }
    await Promise.allSettled([...document.images].map((image) => (image.loading === 'lazy' ? null : image.decode())));
  }, STABLE_FRAME_COUNT);
}

async function applyVariant(page: Page, variant) {
  const { colorScheme = 'light', language = null, width, height, hasLargeText = false } = variant;
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(
    async ({ settings, css, fontScale }) => {
      if (!window.sidelight) return;
      document.getElementById('text-size')?.remove();
      document.head.append(Object.assign(document.createElement('style'), { id: 'text-size', textContent: css }));
      window.sidelight.setFontScale(fontScale);
      await window.sidelight.updateSettings(settings);
    },
    {
      settings: { theme: colorScheme, language },
      css: hasLargeText ? LARGE_TEXT_CSS : '',
      fontScale: hasLargeText ? 2 : 1,
    },
  );
  await waitForStableLayout(page);
  if (!hasLargeText) return;
  await page.evaluate(markFontScaleLimits);
  await waitForStableLayout(page);
}

/**
 * Writes `name`-VARIANT.png for each selected variant, and its layout faults, if any, to `name`-VARIANT.txt.
 * Leaves the page light, in English and at its own size.
 */
export async function captureScreen(page: Page, name: string) {
  const viewport = page.viewportSize();
  for (const variantName of variantNames) {
    const variant = { ...viewport, ...getVariant(variantName) };
    const isRotated = viewport.width > viewport.height && variant.width < variant.height;
    await applyVariant(page, isRotated ? { ...variant, width: variant.height, height: variant.width } : variant);
    const basePath = path.join(outputDirectory, `${name}-${variantName}`);
    await page.screenshot({ path: `${basePath}.png`, animations: 'disabled' });
    const layoutFaults = await listLayoutFaults(page);
    if (layoutFaults.length > 0) await writeFile(`${basePath}.txt`, `${layoutFaults.join('\n')}\n`);
    if (process.env.SCREENSHOT_AXE)
      expect.soft(await listSeriousViolations(page), `${name}-${variantName}`).toEqual([]);
  }
  if (variantNames.at(-1) !== 'light') await applyVariant(page, viewport);
}
