import { readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

import { parseBrief } from '@/lib/brief/parse-brief';
import { summarizeBrief } from '@/lib/brief/summarize-brief';

const USAGE = 'Usage: npm run --silent brief:parse -- [--locale en-US] [--date 2027-01-11] FILE';

function validateDate(date: string): void {
  const parsedDate = new Date(date);
  if (Number.isNaN(parsedDate.getTime()) || parsedDate.toISOString().slice(0, 10) !== date) {
    throw new RangeError(`--date (${date}) must be a calendar date in the form yyyy-MM-dd`);
  }
}

function printParsedBrief(): void {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      locale: { type: 'string', default: 'en-US' },
      // Swedish dates are in ISO order, which gives the local day.
      date: { type: 'string', default: new Date().toLocaleDateString('sv') },
    },
  });
  const [path] = positionals;
  if (!path || positionals.length > 1) throw new Error(USAGE);
  validateDate(values.date);

  const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(path));
  const brief = parseBrief(text, { locale: values.locale, referenceDate: values.date });
  console.log(JSON.stringify(summarizeBrief(brief), null, 2));
}

try {
  printParsedBrief();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
