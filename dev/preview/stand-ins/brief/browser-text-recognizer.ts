import type { Line, Worker } from 'tesseract.js';

import { getBlob } from '@/dev/preview/stand-ins/core/browser-blobs';
import type { RecognitionResult, RecognizedLine, TextRecognizer } from '@/lib/recognition/types';

import { importVendorModule } from './import-vendor-module';

async function createEnglishWorker(): Promise<Worker> {
  const tesseract = await importVendorModule<{ default: typeof import('tesseract.js') }>('tesseract.esm.min.js');
  return tesseract.default.createWorker('eng', tesseract.default.OEM.LSTM_ONLY, {
    workerPath: '/vendor/worker.min.js',
    corePath: '/vendor/tesseract-core-simd-lstm.wasm.js',
    langPath: '/vendor',
    cacheMethod: 'none',
  });
}

/** Drops Tesseract's confidence, which ML Kit does not report. Tesseract identifies no language. */
const toRecognizedLine = ({ text, bbox }: Line): RecognizedLine => ({
  text: text.trim(),
  frame: { left: bbox.x0, top: bbox.y0, width: bbox.x1 - bbox.x0, height: bbox.y1 - bbox.y0 },
  recognizedLanguages: [{ languageCode: 'und' }],
});

/** Has only a Latin model, so the other writing systems find nothing. */
export function createBrowserTextRecognizer(): TextRecognizer {
  let worker: Promise<Worker> | undefined;
  return {
    async recognize(imageUri, writingSystem): Promise<RecognitionResult> {
      if (writingSystem !== 'latin') return { blocks: [] };
      worker ??= createEnglishWorker();
      const { data } = await (await worker).recognize(await getBlob(imageUri), {}, { blocks: true });
      const paragraphs = (data.blocks ?? []).flatMap((block) => block.paragraphs);
      return { blocks: paragraphs.map(({ lines }) => ({ lines: lines.map(toRecognizedLine) })) };
    },
  };
}
