import { readFile } from 'node:fs/promises';

import sharp from 'sharp';

import { printPdf } from '@/dev/print-server/print-pdf';
import { createSampleContent, SAMPLE_LOCALE } from '@/dev/print-server/sample-content';
import { createTexturedPhoto } from '@/dev/print-server/textured-photo';
import { TEMPLATES } from '@/lib/presentation/options';
import { renderDocument } from '@/lib/presentation/render-document';
import { readPdfPages, servePrinting } from '@/tests/support/presentation';
import { OVERLONG_FIELDS } from '@/tests/support/presentation-content';
import { chooseFiles, expect, getButton, openApp, openRoute, test } from '@/tests/support/preview';

async function openTemplate(page, name: string) {
  await servePrinting(page);
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Project', { projectId: 'night-ferry', screen: 'Presentation' });
  await getButton(page, name).click();
}

async function savePdf(page) {
  const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Save PDF').click()]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

test('saves a two-sided casting card with the typed text', async ({ page }) => {
  await openTemplate(page, 'Casting card');
  await getButton(page, /^Details/).click();
  await page.getByLabel('Name', { exact: true }).fill('Ana Reyes');
  await page.getByLabel('Links').fill('https://reyes.example/reel?a=1&b=<2>');
  await getButton(page, 'Done').click();
  await getButton(page, 'Preview').click();

  const { name, bytes } = await savePdf(page);

  expect(name).toBe('Ana_Reyes_Casting_card.pdf');
  expect(await readPdfPages(bytes)).toEqual([
    { size: [396, 612], text: 'ANAREYES' },
    { size: [396, 612], text: 'ANAREYESCONTACThttps://reyes.example/reel?a=1&b=<2>' },
  ]);
});

test('keeps a portfolio of ten 12-megapixel photos under 5 MB', async ({ page }) => {
  test.slow();
  const photo = await createTexturedPhoto(20);
  // The printer stores identical images once, so each photo gets its own hue.
  const photoFiles = Array.from({ length: 10 }, async (_, index) => ({
    name: `${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await sharp(photo)
      .modulate({ hue: index * 36 })
      .jpeg({ quality: 90 })
      .toBuffer(),
  }));
  await openTemplate(page, 'Portfolio');
  await getButton(page, /^Photos/).click();
  await chooseFiles(page, 'Add photos', await Promise.all(photoFiles));
  await expect(getButton(page, /^Photo 10/)).toBeVisible({ timeout: 90_000 });
  await getButton(page, 'Done').click();

  const { bytes } = await savePdf(page);

  expect(bytes.toString('latin1').match(/\/DCTDecode/g)).toHaveLength(10);
  expect(bytes.length).toBeLessThan(5_000_000);
});

test('removes the metadata of an attached photo', async ({ page }) => {
  const buffer = await sharp({ create: { width: 60, height: 80, channels: 3, background: 'gray' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .jpeg()
    .toBuffer();
  await openApp(page, { hasSampleData: true });
  await openRoute(page, 'Project', { projectId: 'night-ferry', screen: 'Brief' });
  await getButton(page, /^Attach to/)
    .first()
    .click();
  await chooseFiles(page, 'Attach a photo', { name: 'home.jpg', mimeType: 'image/jpeg', buffer });
  await expect(page.getByText('Sent with your videos')).toBeVisible();

  const bytes = await page.evaluate(async () => {
    const {
      services: { database, files },
      schema,
    } = window.sidelight;
    return [...(await files.readBytes(files.getUri(database.select().from(schema.attachments).get().path)))];
  });

  const { format, exif } = await sharp(Buffer.from(bytes)).metadata();
  expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
});

const LONG_TEXT_COUNTS = { portfolio: 3, card: 2, mediakit: 2, pet: 4, cv: 4 };

for (const template of TEMPLATES) {
  test(`prints overlong ${template} content in full on the planned pages`, async ({ browser }) => {
    const document = renderDocument(
      { ...(await createSampleContent(template)), fields: OVERLONG_FIELDS },
      SAMPLE_LOCALE,
    );

    const pages = await readPdfPages(await printPdf(browser, document));

    const printedText = pages.map(({ text }) => text).join('');
    expect(pages).toHaveLength(document.pageCount);
    expect(printedText.match(/END/g)).toHaveLength(LONG_TEXT_COUNTS[template]);
    expect(printedText).toContain('東京を拠点に');
  });
}
