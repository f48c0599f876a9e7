import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { buildSync } from 'esbuild';

import { COLORS, FONT_SIZES, RADII, TRANSITION_DURATION_MS } from '@/constants/design-tokens';

const ROOT_FONT_SIZE_PX = 16;

const declareColors = (colors: Record<string, string>) =>
  Object.entries(colors)
    .map(([name, value]) => `--${name}:${value};`)
    .join('');

function createTokenStyleSheet(): string {
  const fontSizes = Object.entries(FONT_SIZES).map(
    ([name, [size, lineHeight]]) => `--font-${name}:${size / ROOT_FONT_SIZE_PX}rem/${lineHeight / size};`,
  );
  const radii = Object.entries(RADII).map(([name, radius]) => `--radius-${name}:${radius}px;`);
  return [
    `:root{${declareColors(COLORS.light)}${fontSizes.join('')}${radii.join('')}--duration:${TRANSITION_DURATION_MS}ms}`,
    `@media (prefers-color-scheme:dark){:root{${declareColors(COLORS.dark)}}}`,
    `.featured{${declareColors(COLORS.dark)}}`,
  ].join('');
}

/** Bundles every server/FEATURE/assets/NAME.{ts,css} to `outputDirectory`, where pages load it as /assets/NAME. */
export function buildPageAssets(outputDirectory: string) {
  buildSync({
    entryPoints: ['./server/**/assets/*.ts', './server/**/assets/*.css'],
    entryNames: '[name]',
    outdir: outputDirectory,
    bundle: true,
    minify: true,
    format: 'esm',
    target: ['chrome100', 'firefox100', 'safari15.4'],
    loader: { '.woff2': 'file' },
  });
  writeFileSync(path.join(outputDirectory, 'tokens.css'), createTokenStyleSheet());
}
