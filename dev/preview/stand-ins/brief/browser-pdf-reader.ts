import type { PDFDocumentProxy } from 'pdfjs-dist';

import { createBlobUri, getBlob, revokeBlobUri } from '@/dev/preview/stand-ins/core/browser-blobs';
import { PDF_RENDER_SCALE, type PdfDocument, type PdfReader } from '@/lib/recognition/types';

import { importVendorModule } from './import-vendor-module';

function toPdfDocument(pdf: PDFDocumentProxy): PdfDocument {
  const imageUris: string[] = [];
  return {
    pageCount: pdf.numPages,
    async readPageText(pageIndex) {
      const { items } = await (await pdf.getPage(pageIndex + 1)).getTextContent();
      return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('');
    },
    async renderPage(pageIndex) {
      const page = await pdf.getPage(pageIndex + 1);
      const viewport = page.getViewport({ scale: PDF_RENDER_SCALE });
      const canvas = new OffscreenCanvas(viewport.width, viewport.height);
      // pdf.js draws on an offscreen context too, but its typings name only the on-screen one.
      const canvasContext = canvas.getContext('2d') as unknown as CanvasRenderingContext2D;
      await page.render({ canvasContext, viewport }).promise;
      const uri = createBlobUri(await canvas.convertToBlob());
      imageUris.push(uri);
      return uri;
    },
    async close() {
      imageUris.forEach(revokeBlobUri);
      await pdf.destroy();
    },
  };
}

export const browserPdfReader: PdfReader = {
  async open(uri, password) {
    const pdfjs = await importVendorModule<typeof import('pdfjs-dist')>('pdf.min.mjs');
    pdfjs.GlobalWorkerOptions.workerSrc = '/vendor/pdf.worker.min.mjs';
    const loadingTask = pdfjs.getDocument({ data: await (await getBlob(uri)).arrayBuffer(), password });
    try {
      return toPdfDocument(await loadingTask.promise);
    } catch (error) {
      await loadingTask.destroy();
      if (error instanceof Error && error.name === 'PasswordException') return null;
      throw error;
    }
  },
};
