// Writes the licences of the app's direct dependencies for the licences screen.
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { dependencies } from '@/package.json';

const OUTPUT_PATH = 'app/settings/generated/licenses.json';
const SERVER_PACKAGES =
  /^(argon2|busboy|compression|cookie-parser|damerau-levenshtein|diff|express|helmet|ipaddr.js|jose|nodemailer|pg|pino|rate-limiter-flexible|react-dom|sharp)$/;

const manifestSchema = z.object({ license: z.string().default('') });

function readLicense(packageName: string) {
  const directory = path.join('node_modules', packageName);
  const readText = (fileName: string) => readFileSync(path.join(directory, fileName), 'utf8');
  const { license } = manifestSchema.parse(JSON.parse(readText('package.json')));
  const licenseFileNames = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^licen[cs]e/i.test(entry.name))
    .map((entry) => entry.name);
  // Licence files are hard-wrapped, which reads badly at a phone's width.
  const text = licenseFileNames
    .map(readText)
    .join('\n\n')
    .replace(/(?<=\S) *\r?\n *(?=\S)/g, ' ');
  return { name: packageName, license, text: text.trim() };
}

const licenses = Object.keys(dependencies)
  .filter((packageName) => !SERVER_PACKAGES.test(packageName))
  .map(readLicense);
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(licenses));
