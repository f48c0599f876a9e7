import fc from 'fast-check';

import { requirementsSchema } from '@/lib/requirements/requirements';
import { readLabelledBriefs } from '@/tests/support/labelled-briefs';

import { parseBrief } from './parse-brief';
import type { ParsedBrief, TextRange } from './types';

const OPTIONS = { locale: 'en-US', referenceDate: '2027-03-01' };
const PARAMETERS = { seed: 20270301, numRuns: 400 };

const TOKENS = [
  'due ',
  'max ',
  ':',
  '/',
  '.',
  '-',
  '\n',
  '(',
  '"',
  ' min ',
  ' MB',
  'pm',
  ' March ',
  'UTC+',
  '月',
  '分',
];
const shuffledBrief = fc
  .constantFrom(...readLabelledBriefs().map(({ text }) => text))
  .chain((text) =>
    fc.array(
      fc.oneof(fc.constantFrom(...text.split(/(?<=[\s，。])/)), fc.constantFrom(...TOKENS), fc.nat(3000).map(String)),
      { maxLength: 80, size: 'max' },
    ),
  )
  .map((tokens) => tokens.join(''));
const anyText = fc.oneof(shuffledBrief, shuffledBrief, fc.string({ unit: 'binary', maxLength: 300 }));

function listRanges({ language: _language, ...fields }: ParsedBrief): TextRange[] {
  return Object.values(fields)
    .flat()
    .flatMap((suggestion) => suggestion?.range ?? []);
}

test('every range lies inside the text', () => {
  fc.assert(
    fc.property(anyText, (text) =>
      listRanges(parseBrief(text, OPTIONS)).every(({ start, end }) => start >= 0 && start < end && end <= text.length),
    ),
    PARAMETERS,
  );
});

test('every suggestion is a valid requirement', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const brief = parseBrief(text, OPTIONS);
      for (const field of ['deadline', 'maxFileMB', 'maxDurationSec', 'minDurationSec'] as const) {
        requirementsSchema.shape[field].parse(brief[field]?.value ?? null);
      }
    }),
    PARAMETERS,
  );
});

// Quadratic work on this much text would exceed the test's timeout.
test.each(['1', 'a', ' ', '\n', '(', '"', 'a_', '1. ', 'due 1/2 5pm ', 'not max 2 min ', '十', 'لا '])(
  'finishes on a long repetition of %j',
  (unit) => {
    expect(() => parseBrief(unit.repeat(50_000 / unit.length), OPTIONS)).not.toThrow();
  },
  60_000,
);
