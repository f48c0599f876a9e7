// Writes the first page of each template to assets/templates/, for the gallery. Run it after a template changes.
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { getChromiumLaunchOptions } from '@/dev/chromium';
import { TEMPLATES } from '@/lib/presentation/options';
import { renderDocument } from '@/lib/presentation/render-document';

import { createSampleContent, SAMPLE_LOCALE } from './sample-content';

const PREVIEW_WIDTH = 480;

async function renderPreviews(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  for (const template of TEMPLATES) {
    await page.setContent(renderDocument(await createSampleContent(template), SAMPLE_LOCALE).html);
    const screenshot = await page.locator('section').first().screenshot();
    await sharp(screenshot).resize(PREVIEW_WIDTH).webp({ quality: 85 }).toFile(`assets/templates/${template}.webp`);
  }
  await browser.close();
}

void renderPreviews();
