import { prunePattern } from './prune-pattern';

test('removes the alternatives whose phrase the text lacks', () => {
  expect(prunePattern('close up|wide shot', 'acloseup').source).toBe('close up');
});

test('removes an alternative whose required group cannot match', () => {
  expect(prunePattern('(?:plain|white) wall|back drop', 'bluewallbackdrop').source).toBe('back drop');
});

test.each([
  ['an optional letter', 'tapes?', 'tapes?'],
  ['an optional group', '(?:self )?tape', '(?:(?!))?tape'],
  ['a negative lookahead', 'tape(?! measure)', 'tape(?!(?!))'],
])('keeps an alternative although the text lacks %s', (_name, pattern, expectedSource) => {
  expect(prunePattern(pattern, 'tape').source).toBe(expectedSource);
});

test('takes the longest phrase of each alternative as its keyword', () => {
  expect(prunePattern('one…together|merge', 'onetogethermerge').keywords).toEqual(['together', 'merge']);
});

test('takes the characters of a Chinese class that the text has as keywords', () => {
  expect(prunePattern('[横橫][屏版]', '請橫屏').keywords).toEqual(['橫']);
});

test('gives a pattern without a phrase the empty keyword, which any text contains', () => {
  expect(prunePattern('\\d{2}', '').keywords).toEqual(['']);
});

test('gives no keywords when nothing can match', () => {
  expect(prunePattern('slate', 'tape').keywords).toEqual([]);
});
