// Writes the first page of each template to assets/templates/, for the gallery. Run it after a template changes.
import { chromium } from '@playwright/test';
import sharp from 'sharp';

import { getChromiumLaunchOptions } from '@/dev/chromium';
import { TEMPLATES } from '@/lib/presentation/options';
import { renderDocument } from '@/lib/presentation/render-document';

import { createSampleContent, SAMPLE_LOCALE } from './sample-content';

const PREVIEW_WIDTH = 480;

/** Runs in the page. Replaces each line of text with a bar of its width and colour, so one picture suits every language. */
function replaceTextWithBars(): void {
  for (const paragraph of document.querySelectorAll('p')) {
    const { color, fontSize, fontWeight } = getComputedStyle(paragraph);
    const height = parseFloat(fontSize) * 0.5;
    const range = document.createRange();
    range.selectNodeContents(paragraph);
    for (const line of range.getClientRects()) {
      const bar = document.body.appendChild(document.createElement('div'));
      const opacity = fontWeight === '700' || height > 12 ? 0.9 : 0.35;
      bar.style.cssText = `position:absolute;left:${line.left}px;top:${line.top + (line.height - height) / 2}px;
        width:${line.width}px;height:${height}px;border-radius:${height}px;background:${color};opacity:${opacity}`;
    }
    paragraph.style.color = 'transparent';
  }
}

async function renderPreviews(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const page = await browser.newPage({ deviceScaleFactor: 2 });
  for (const template of TEMPLATES) {
    await page.setContent(renderDocument(await createSampleContent(template), SAMPLE_LOCALE).html);
    await page.evaluate(replaceTextWithBars);
    const screenshot = await page.locator('section').first().screenshot();
    await sharp(screenshot).resize(PREVIEW_WIDTH).webp({ quality: 85 }).toFile(`assets/templates/${template}.webp`);
  }
  await browser.close();
}

void renderPreviews();
