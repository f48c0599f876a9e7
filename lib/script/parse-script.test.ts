import { readdirSync, readFileSync } from 'node:fs';

import fc from 'fast-check';

import { parsePastedSides } from './parse-pasted-sides';
import { parseScript } from './parse-script';

const FIXTURE_DIRECTORY = 'tests/fixtures/scripts';

/** A fixture file holds cases: "#### title", the text, "#=== expected", then one "SPEAKER: text" per line. */
const cases = readdirSync(FIXTURE_DIRECTORY)
  .flatMap((name) =>
    readFileSync(`${FIXTURE_DIRECTORY}/${name}`, 'utf8')
      .split(/^#### /m)
      .slice(1),
  )
  .map((block) => {
    const [source, expected] = block.split('#=== expected\n');
    const [title, ...textLines] = source.split('\n');
    return { title, text: textLines.join('\n'), expectedLines: expected.split('\n').filter(Boolean) };
  });

const listLines = (text) => parseScript(text).map((line) => `${line.speaker}: ${line.text}`);

describe.each([
  ['as written', (text) => text],
  ['with CRLF line endings', (text) => text.replace(/\n/g, '\r\n')],
  ['as quoted email', (text) => text.replace(/^/gm, '> ')],
  ['with non-breaking spaces', (text) => text.replace(/ /g, '\u00a0')],
])('%s', (_, transformText) => {
  test.each(cases)('parses $title', ({ text, expectedLines }) => {
    expect(listLines(transformText(text))).toEqual(expectedLines);
  });
});

test('keeps each direction at its offset in the spoken text', () => {
  const [line] = parseScript('INT. PIER\nMARA\n(softly)\nYou came.\n(beat)\nWhy?');

  expect(line.directions).toEqual([
    { offset: 0, text: 'softly' },
    { offset: 9, text: 'beat' },
  ]);
});

test('attaches the heading and action to the line that follows them', () => {
  const lines = parseScript('Role: MARA\n\nINT. PIER\n\nFog.\n\nMARA: You came?\n\nHe nods.\n\nJONAH: I did.');

  expect(lines.map((line) => line.action)).toEqual(['INT. PIER\nFog.', 'He nods.']);
});

test('gives the range from the name to the end of the speech', () => {
  const [, line] = parseScript('MARA: You came?\r\n  JONAH: I did.  ');

  expect(line.range).toEqual({ start: 19, end: 32 });
});

test('reads pasted text without speakers as a monologue, one line per paragraph', () => {
  const { lines } = parsePastedSides('The sea was flat\nthat day.\n\nNobody swam.', 'Edith');

  expect(lines).toMatchObject([
    { speaker: 'Edith', text: 'The sea was flat that day.' },
    { speaker: 'Edith', text: 'Nobody swam.' },
  ]);
});

describe('for any text', () => {
  const fragments = [
    'MARA',
    'JONAH',
    ': ',
    '. ',
    '\n',
    '\n\n',
    '\r\n',
    '(',
    ')',
    '「',
    '」',
    '(MORE)',
    'INT. ',
    'START -->',
  ];
  const fragment = fc.constantFrom(...fragments, 'END', 'I know.', 'Monologue', '> ', '\t', '민호 ', '12.', '*');
  const anyText = fc
    .array(fc.oneof({ arbitrary: fragment, weight: 6 }, fc.string({ unit: 'binary' })), { maxLength: 80, size: 'max' })
    .map((parts) => parts.join(''));
  const anyEditedCase = fc
    .tuple(fc.constantFrom(...cases), fc.nat(300), anyText)
    .map(([{ text }, index, insertion]) => text.slice(0, index) + insertion + text.slice(index));

  test('every range lies inside the text', () => {
    const property = fc.property(fc.oneof(anyText, anyEditedCase), (text) =>
      parseScript(text).every(({ range }) => range.start >= 0 && range.start < range.end && range.end <= text.length),
    );

    fc.assert(property, { seed: 5, numRuns: 1000 });
  });

  // Quadratic work on 50,000 repetitions takes minutes, which interruptAfterTimeLimit reports as a failure.
  test('a long repetition finishes', () => {
    const property = fc.property(fc.array(fragment, { minLength: 1, maxLength: 3 }), (parts) => {
      parseScript(`INT. PIER\nMARA: I ${parts.join('').repeat(50_000 / parts.length)}`);
    });

    fc.assert(property, { seed: 5, numRuns: 15, interruptAfterTimeLimit: 120_000, markInterruptAsFailure: true });
  });
});
