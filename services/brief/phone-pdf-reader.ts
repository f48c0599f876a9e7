import PdfPageImage from '@dariyd/react-native-pdf-page-image';
import { extractTextFromPage, getPageCount } from 'expo-pdf-text-extract';

import { PDF_RENDER_SCALE, type PdfReader } from '@/lib/recognition/types';

/** A scanner may declare a page in pixels, whose image at PDF_RENDER_SCALE would not fit in memory. */
const RENDER_OPTIONS = { quality: 95, maxDimension: 3000 };

const isPasswordError = (error: unknown) =>
  error instanceof Error &&
  'code' in error &&
  (error.code === 'PASSWORD_REQUIRED' || error.code === 'INCORRECT_PASSWORD');

export const phonePdfReader: PdfReader = {
  async open(uri, password) {
    try {
      return {
        pageCount: await getPageCount(uri, password),
        // The text extractor counts pages from 1 and the renderer from 0.
        readPageText: (pageIndex) => extractTextFromPage(uri, pageIndex + 1, password),
        async renderPage(pageIndex) {
          // Only closing deletes rendered images, and those of a long scan would fill the storage.
          await PdfPageImage.close(uri);
          return (await PdfPageImage.generate(uri, pageIndex, PDF_RENDER_SCALE, RENDER_OPTIONS)).uri;
        },
        close: () => PdfPageImage.close(uri),
      };
    } catch (error) {
      if (isPasswordError(error)) return null;
      throw error;
    }
  },
};
