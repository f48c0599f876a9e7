import { readLabelledBriefs, type LabelledBrief } from '@/tests/support/labelled-briefs';

import { parseBrief } from './parse-brief';
import { summarizeBrief } from './summarize-brief';

const BRIEFS = readLabelledBriefs();

function sortLists(values: LabelledBrief['expected']): LabelledBrief['expected'] {
  return {
    ...values,
    ratios: [...(values.ratios ?? [])].sort(),
    checklistTopics: [...(values.checklistTopics ?? [])].sort(),
  };
}

/** Breaks lines at spaces, as an email program does. */
function wrapLines(text: string, width: number): string {
  return text.replace(new RegExp(`(?=.{${width + 1}})(.{1,${width}}) `, 'g'), '$1\n');
}

const VARIANTS: [string, (text: string) => string][] = [
  ['CRLF line endings', (text) => text.replace(/\r?\n/g, '\r\n')],
  ['CR line endings', (text) => text.replace(/\r?\n/g, '\r')],
  ['upper case', (text) => text.toUpperCase()],
  ['lower case', (text) => text.toLowerCase()],
  ['hard wraps at 60 columns', (text) => wrapLines(text, 60)],
  ['hard wraps at 72 columns', (text) => wrapLines(text, 72)],
  ['email quoting', (text) => text.replace(/^/gm, '> ')],
  ['smart quotes', (text) => text.replace(/'/g, '’').replace(/"([^"]*)"/g, '“$1”')],
  ['non-breaking spaces', (text) => text.replace(/ /g, '\u00a0')],
  [
    'page headers',
    (text) => `Rev. 03/01/2027      Page 1 of 2\n\n${text.replace('\n\n', '\n\nRev. 03/01/2027      Page 2 of 2\n\n')}`,
  ],
];

// The variants of one brief compile nearly the same patterns, so running them together reuses V8's cache.
describe.each(BRIEFS)('$name', ({ text, options, expected }) => {
  const readBrief = (source: string) => sortLists(summarizeBrief(parseBrief(source, options)));

  test('is read as labelled', () => {
    expect(readBrief(text)).toMatchObject(sortLists(expected));
  });

  test.each(VARIANTS)('has the same requirements with %s', (_name, transform) => {
    const { scriptLines: _scriptLines, ...requirements } = sortLists(expected);

    expect(readBrief(transform(text))).toMatchObject(requirements);
  });
});
