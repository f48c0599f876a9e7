import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import type { CoreServices } from '@/services/core/types';

import { PhonePdfViewer } from './phone-pdf-viewer';
import type { PrintingServices } from './types';

/** Android's WebView would otherwise apply the system's font scale, and the text would outgrow its pages. */
const TEXT_ZOOM_PERCENT = 100;

export function createPhonePrintingServices({ files }: CoreServices): PrintingServices {
  return {
    printer: {
      async printToFile({ html, widthPt, heightPt }, path) {
        const { uri } = await printToFileAsync({ html, width: widthPt, height: heightPt, textZoom: TEXT_ZOOM_PERCENT });
        try {
          await files.importFile(uri, path);
        } finally {
          new File(uri).delete();
        }
      },
      readBase64: (path) => new File(files.getUri(path)).base64(),
    },
    PdfViewer: PhonePdfViewer,
  };
}
