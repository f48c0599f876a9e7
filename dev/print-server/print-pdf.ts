import type { Browser } from '@playwright/test';

import type { PrintJob } from '@/services/printing/types';

const POINTS_PER_INCH = 72;

/** Prints `job` as expo-print does on Android, without scripts. The page has no network. */
export async function printPdf(browser: Browser, { html, widthPt, heightPt }: PrintJob): Promise<Buffer> {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  try {
    await page.setContent(html);
    return await page.pdf({ width: `${widthPt / POINTS_PER_INCH}in`, height: `${heightPt / POINTS_PER_INCH}in` });
  } finally {
    await page.close();
  }
}
