import { formatSpeech, joinWrappedLines, parseSpeech } from './speech';

test('formatSpeech restores the text that parseSpeech split', () => {
  expect(formatSpeech(parseSpeech('(softly) You came. (beat) Why?'))).toBe('(softly) You came. (beat) Why?');
});

test('an unclosed bracket stays in the spoken text', () => {
  expect(parseSpeech('You came (late')).toEqual({ text: 'You came (late', directions: [] });
});

test.each([
  [['a well-', 'known face'], 'a well-known face'],
  [['零件一直在，', '我看见了。'], '零件一直在，我看见了。'],
  [['밥은', '먹었어?'], '밥은 먹었어?'],
])('joins %j as %s', (lines, expected) => {
  expect(joinWrappedLines(lines)).toBe(expected);
});
