// Writes the engine's page, which the app ships as an asset.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { bundleEnginePage } from './bundle';

const OUTPUT_PATH = 'services/media/generated/engine-page.html';

const html = bundleEnginePage();
// Rewriting an unchanged file would make a running Metro reload the app.
if (!existsSync(OUTPUT_PATH) || readFileSync(OUTPUT_PATH, 'utf8') !== html) {
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, html);
}
