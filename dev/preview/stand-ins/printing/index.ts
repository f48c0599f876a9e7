import { portableBase64 } from '@/dev/portable-base64';
import { PRINT_URL } from '@/dev/print-server/address';
import type { CoreServices } from '@/services/core/types';
import type { PrintingServices } from '@/services/printing/types';

import { BrowserPdfViewer } from './browser-pdf-viewer';

export function createBrowserPrintingServices({ files }: CoreServices): PrintingServices {
  return {
    printer: {
      async printToFile(job, path) {
        const response = await fetch(PRINT_URL, { method: 'POST', body: JSON.stringify(job) });
        if (!response.ok) throw new Error(`${PRINT_URL} answered with status ${response.status}`);
        await files.writeBytes(path, new Uint8Array(await response.arrayBuffer()));
      },
      readBase64: async (path) => portableBase64.encode(await files.readBytes(files.getUri(path))),
    },
    PdfViewer: BrowserPdfViewer,
  };
}
