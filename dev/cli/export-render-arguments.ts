import path from 'node:path';
import { parseArgs } from 'node:util';

import { RATIOS, type Ratio } from '@/shared/ratio';
import { MEGABYTE } from '@/shared/units';

export const USAGE = `Usage: npm run --silent export:render -- INPUT OUTPUT_DIRECTORY [--ratios ${RATIOS.join(',')}] [--max-mb N]
         [--trim-in-ms N] [--trim-out-ms N] [--subtitles FILE.srt] [--track-subject]`;

function parseNumber(option: string, text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  const value = text.trim() === '' ? NaN : Number(text);
  if (!Number.isFinite(value) || value < 0)
    throw new RangeError(`--${option} ("${text}") must be a number of 0 or more`);
  return value;
}

function parseRatio(text: string): Ratio {
  const ratio = RATIOS.find((candidate) => candidate === text.trim());
  if (!ratio) throw new RangeError(`--ratios ("${text}") must list ratios among ${RATIOS.join(', ')}`);
  return ratio;
}

/** Parses the driver's arguments. Relative paths start at `workingDirectory`. */
export function parseRenderArguments(args: string[], workingDirectory: string) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      ratios: { type: 'string', default: RATIOS.join(',') },
      'max-mb': { type: 'string' },
      'trim-in-ms': { type: 'string' },
      'trim-out-ms': { type: 'string' },
      subtitles: { type: 'string' },
      'track-subject': { type: 'boolean', default: false },
    },
  });
  const [input, output] = positionals;
  if (!input || !output || positionals.length > 2) throw new RangeError(USAGE);
  const maxMegabytes = parseNumber('max-mb', values['max-mb']);
  if (maxMegabytes === 0) throw new RangeError('--max-mb (0) must be greater than 0');
  return {
    inputPath: path.resolve(workingDirectory, input),
    outputDirectory: path.resolve(workingDirectory, output),
    ratios: [...new Set(values.ratios.split(',').map(parseRatio))],
    maxSizeBytes: maxMegabytes === undefined ? null : Math.round(maxMegabytes * MEGABYTE),
    trimInMs: parseNumber('trim-in-ms', values['trim-in-ms']) ?? 0,
    trimOutMs: parseNumber('trim-out-ms', values['trim-out-ms']) ?? Infinity,
    subtitlesPath: values.subtitles === undefined ? null : path.resolve(workingDirectory, values.subtitles),
    tracksSubject: values['track-subject'],
  };
}

export type RenderArguments = ReturnType<typeof parseRenderArguments>;
