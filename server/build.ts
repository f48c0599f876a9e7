// Usage: npm run build [-- OUTPUT_DIRECTORY]
import { cpSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { buildPageAssets } from './pages/build-assets';

const outputDirectory = process.argv[2] ?? 'dist/server';

buildSync({
  entryPoints: ['server/index.ts', 'server/operator.ts'],
  outdir: outputDirectory,
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
});
cpSync('server/drizzle', path.join(outputDirectory, 'drizzle'), { recursive: true });
buildPageAssets(path.join(outputDirectory, 'assets'));
console.log(`Built the server in ${outputDirectory}`);
