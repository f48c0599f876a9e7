import type { CoreServices } from '@/services/core/types';

/** The printer stores the job's HTML in place of a PDF, so a test can read what was printed. */
export function createTestPrintingServices({ files }: CoreServices) {
  return {
    printer: {
      printToFile: jest.fn(({ html }, path) => files.writeBytes(path, new TextEncoder().encode(html))),
      readBase64: async (path) => Buffer.from(await files.readBytes(files.getUri(path))).toString('base64'),
    },
    PdfViewer: jest.fn(() => null),
  };
}
