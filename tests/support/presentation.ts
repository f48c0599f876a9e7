import type { Page } from '@playwright/test';

import { PRINT_URL } from '@/dev/print-server/address';
import { printPdf } from '@/dev/print-server/print-pdf';
import { drawSamplePhoto } from '@/dev/print-server/sample-photos';

/** Answers the preview's print requests with the test's own browser, in place of the print server. */
export async function servePrinting(page: Page) {
  await page.route(PRINT_URL, async (route) => {
    const body = await printPdf(page.context().browser(), JSON.parse(route.request().postData()));
    await route.fulfill({ body, contentType: 'application/pdf' });
  });
}

export const createPhotoFiles = (photoCount: number) =>
  Promise.all(
    Array.from({ length: photoCount }, async (_, index) => ({
      name: `photo-${index}.jpg`,
      mimeType: 'image/jpeg',
      buffer: await drawSamplePhoto('performer', index),
    })),
  );

/** Returns the size in points and the text, without white space, of each page. */
export async function readPdfPages(bytes: Buffer) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes) }).promise;
  const pages = Array.from({ length: pdf.numPages }, async (_, pageIndex) => {
    const page = await pdf.getPage(pageIndex + 1);
    const { items } = await page.getTextContent();
    return {
      size: page.view.slice(2).map(Math.round),
      text: items
        .map((item) => ('str' in item ? item.str : ''))
        .join('')
        .replace(/\s/g, ''),
    };
  });
  return Promise.all(pages).finally(() => pdf.destroy());
}
