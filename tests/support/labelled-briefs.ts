import { readFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

import type { summarizeBrief } from '@/lib/brief/summarize-brief';
import type { ParseBriefOptions } from '@/lib/brief/types';

const FIXTURE_DIRECTORY = join(process.cwd(), 'tests/fixtures/briefs');

export interface LabelledBrief {
  name: string;
  text: string;
  options: ParseBriefOptions;
  expected: Partial<ReturnType<typeof summarizeBrief>>;
}

interface Label {
  deviceLocale: string;
  referenceDate: string;
  expected: LabelledBrief['expected'];
}

/** Reads the model-labelled briefs: each is a .txt file with its label in the .json file of the same name. */
export function readLabelledBriefs(): LabelledBrief[] {
  return readdirSync(FIXTURE_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((name) => name.endsWith('.txt'))
    .sort()
    .map((name) => {
      const path = join(FIXTURE_DIRECTORY, name);
      const label = JSON.parse(readFileSync(path.replace(/txt$/, 'json'), 'utf8')) as Label;
      const options = { locale: label.deviceLocale, referenceDate: label.referenceDate };
      return { name, text: readFileSync(path, 'utf8'), options, expected: label.expected };
    });
}
