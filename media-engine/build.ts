// Writes the engine's page as a module that the app imports.
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { bundleEnginePage } from './bundle';

const OUTPUT_PATH = 'services/media/generated/engine-page.ts';

const moduleText = `export const ENGINE_PAGE_HTML: string = ${JSON.stringify(bundleEnginePage())};\n`;
// Rewriting an unchanged file would make a running Metro reload the app.
if (!existsSync(OUTPUT_PATH) || readFileSync(OUTPUT_PATH, 'utf8') !== moduleText) {
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, moduleText);
}
