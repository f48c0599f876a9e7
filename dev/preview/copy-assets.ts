// Copies the workers, WebAssembly and models that the stand-ins load by URL to where the preview serves them.
import { cpSync } from 'node:fs';
import path from 'node:path';

const VENDOR_DIRECTORY = 'dev/preview/public/vendor';
const PACKAGE_FILES = [
  'sql.js/dist/sql-wasm-browser.wasm',
  'pdfjs-dist/build/pdf.min.mjs',
  'pdfjs-dist/build/pdf.worker.min.mjs',
  'tesseract.js/dist/tesseract.esm.min.js',
  'tesseract.js/dist/worker.min.js',
  'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
  '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
];

for (const packageFile of PACKAGE_FILES) {
  cpSync(path.join('node_modules', packageFile), path.join(VENDOR_DIRECTORY, path.basename(packageFile)));
}
