import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { buildSync, type BuildOptions } from 'esbuild';

/** The page can reach no network. The AAC encoder needs WebAssembly and a worker from a blob. */
const CONTENT_SECURITY_POLICY =
  "default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval' blob:; worker-src blob:";

function bundleScript(fileName: string, options: BuildOptions): string {
  const entryPoints = [path.join(__dirname, fileName)];
  const { outputFiles } = buildSync({
    ...options,
    entryPoints,
    bundle: true,
    minify: true,
    format: 'iife',
    write: false,
  });
  return outputFiles.map(({ text }) => text).join('');
}

/** Returns the engine as one self-contained HTML page. */
export function bundleEnginePage(): string {
  const engine = bundleScript('main.ts', {
    // The first versions with WebCodecs.
    target: ['safari16.4', 'chrome94'],
    charset: 'utf8',
    // The AAC encoder imports this only where there is no Worker global.
    external: ['node:worker_threads', 'worker_threads'],
  });
  // The loader also runs in older WebViews, to report that they lack WebCodecs.
  const loader = bundleScript('loader.ts', {
    target: 'es2020',
    define: { COMPRESSED_ENGINE: JSON.stringify(gzipSync(engine).toString('base64')) },
  });
  return [
    '<!doctype html><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">`,
    `<body><script>${loader}</script>`,
  ].join('');
}
