import { File, Paths } from 'expo-file-system';
import { extractTextFromPage, getPageCount } from 'expo-pdf-text-extract';

import { createId } from '@/lib/id';
import { PDF_RENDER_SCALE, type PdfReader } from '@/lib/recognition/types';

import { briefFiles } from './phone-brief-files';

/** A scanner may declare a page in pixels, whose image at PDF_RENDER_SCALE would not fit in memory. */
const MAX_IMAGE_SIDE = 3000;

const isPasswordError = (error: unknown) =>
  error instanceof Error &&
  'code' in error &&
  (error.code === 'PASSWORD_REQUIRED' || error.code === 'INCORRECT_PASSWORD');

export const phonePdfReader: PdfReader = {
  async open(uri, password) {
    const pageImage = new File(Paths.cache, `${createId()}.jpg`);
    try {
      return {
        pageCount: await getPageCount(uri, password),
        // The text extractor counts pages from 1 and the renderer from 0.
        readPageText: (pageIndex) => extractTextFromPage(uri, pageIndex + 1, password),
        async renderPage(pageIndex) {
          await briefFiles.renderPdfPage(uri, pageIndex, PDF_RENDER_SCALE, MAX_IMAGE_SIDE, pageImage.uri);
          return pageImage.uri;
        },
        async close() {
          if (pageImage.exists) pageImage.delete();
        },
      };
    } catch (error) {
      if (isPasswordError(error)) return null;
      throw error;
    }
  },
};
