import { annotateParagraph, listParagraphRanges } from './annotate-text';

const listParagraphs = (text, maxLength) =>
  listParagraphRanges(text, maxLength).map(({ start, end }) => text.slice(start, end));

test('splits at blank lines and keeps single line breaks', () => {
  expect(listParagraphs('\nRole: Mara\r\nAge: 30\r\n \r\nDue Friday.\n', 100)).toEqual([
    'Role: Mara\r\nAge: 30',
    'Due Friday.',
  ]);
});

test('splits a paragraph that exceeds maxLength', () => {
  expect(listParagraphs('first line\nsecond line', 12)).toEqual(['first line', 'second line']);
});

test('blank text has no paragraphs', () => {
  expect(listParagraphs(' \n\n', 100)).toEqual([]);
});

test('annotates a paragraph with its own sources only', () => {
  const sourceRanges = new Map([
    ['ratios', [{ start: 0, end: 4 }]],
    ['maxFileMB', [{ start: 12, end: 17 }]],
  ]);

  expect(annotateParagraph('16:9\n\nUnder 50 MB', { start: 6, end: 17 }, sourceRanges)).toEqual({
    segments: [
      { text: 'Under ', emphasis: 'none' },
      { text: '50 MB', emphasis: 'source' },
    ],
    sourceKeys: ['maxFileMB'],
  });
});
