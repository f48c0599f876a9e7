import fc from 'fast-check';

import { PRESENTATION_PALETTES } from '@/constants/presentation-palettes';
import { SAMPLE_FIELDS, SAMPLE_LOCALE } from '@/dev/print-server/sample-content';

import { createBox, createText } from './elements';
import { EMPTY_FIELDS } from './fields';
import { TEMPLATE_FORMS } from './forms';
import { getRegionalDefaults, TEMPLATES } from './options';
import { layoutFilledPages, paginateBlocks } from './paginate';
import { getCoverRect } from './photo';
import { renderDocument } from './render-document';
import { wrapText } from './text-metrics';

const STYLE = { sizePt: 10, lineHeightPt: 10 };

function render(template, fields, units: 'metric' | 'imperial' = 'metric') {
  const content = {
    template,
    fields: { ...EMPTY_FIELDS, ...fields },
    photos: [],
    palette: PRESENTATION_PALETTES.navy,
    units,
  };
  return renderDocument({ ...content, paper: 'a4' }, SAMPLE_LOCALE);
}

describe.each(TEMPLATES)('%s', (template) => {
  const { sections, lists } = TEMPLATE_FORMS[template];

  test.each([...sections.flatMap(({ keys }) => keys), ...lists])('prints the field %s of its form', (key) => {
    expect(render(template, { [key]: SAMPLE_FIELDS[key] }).html).not.toBe(render(template, {}).html);
  });

  test('keeps markup as text', () => {
    const { html } = render(template, { name: '<img src=x>', petName: '<img src=x>' });

    expect(html).toContain('&#60;img src=x&#62;');
    expect(html).not.toContain('<img');
  });

  test('treats blank fields and rows as absent', () => {
    expect(render(template, { email: ' ', links: '\n', film: [['', ' ']], rates: [[]] }).html).toBe(
      render(template, {}).html,
    );
  });
});

test('prints a height in feet and inches', () => {
  expect(render('card', { height: 170 }, 'imperial').html).toContain('5\u00a0ft 7\u00a0in');
});

test('totals the followers of all platforms', () => {
  expect(
    render('mediakit', {
      platforms: [
        ['A', '12,000'],
        ['B', '500'],
      ],
    }).html,
  ).toContain('12,500');
});

test('wraps text without losing a character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (text) => wrapText(text, STYLE, 60).join('') === text),
    { seed: 1 },
  );
});

test('splits a paragraph and leaves at least two lines on the last page', () => {
  const pages = paginateBlocks(createText('1\n2\n3\n4\n5', STYLE)(100), () => 40);

  expect(pages.map(([block]) => block.heightPt)).toEqual([30, 20]);
});

test('moves a heading to the page of its first row', () => {
  const [block] = createText('Row', STYLE)(100);
  const heading = { ...block, keepsWithNext: true };

  expect(paginateBlocks([block, heading, block], () => 20)).toEqual([[block], [heading, block]]);
});

test.each([
  [3, 60],
  [1, 75],
  [12, 0],
])('a page of %d text lines lets its header grow by %d pt', (lineCount, expectedExtraPt) => {
  const createLayout = jest.fn((extraPt) => ({
    header: createBox(createText('Header', STYLE), { paddingPt: [0, 0], minHeightPt: 10 + extraPt }),
    columns: [{ content: createText('Line\n'.repeat(lineCount), STYLE), paddingPt: [0, 0] as [number, number] }],
    marginPt: 0,
  }));

  layoutFilledPages({ widthPt: 100, heightPt: 100 }, 75, createLayout);

  expect(createLayout).toHaveBeenLastCalledWith(expectedExtraPt);
});

test.each([
  [0, 0],
  [0.5, -50],
  [0.6, -70],
  [1, -100],
])('crops around a focalY of %d at the offset %d', (focalY, top) => {
  expect(getCoverRect({ width: 500, height: 1000, focalX: 0.5, focalY }, 100, 100).top).toBe(top);
});

test.each([
  ['US', 'letter', 'imperial'],
  ['GB', 'a4', 'imperial'],
  ['MX', 'letter', 'metric'],
  ['', 'a4', 'metric'],
])('defaults the region "%s" to %s and %s', (regionCode, paper, units) => {
  expect(getRegionalDefaults(regionCode)).toEqual({ paper, units });
});
