import { countGraphemes, getTextDirection, wrapCaption } from './caption-layout';

const wrapAt = (text: string, maxLength: number) => wrapCaption(text, (line) => countGraphemes(line) <= maxLength);

test('keeps the line breaks of the cue', () => {
  expect(wrapAt('- Who?\n\n- Me.', 42)).toEqual(['- Who?', '- Me.']);
});

test('balances the lines instead of leaving one word alone', () => {
  expect(wrapAt('I waited for the night ferry again', 30)).toEqual(['I waited for the', 'night ferry again']);
});

test('keeps French punctuation with its word', () => {
  expect(wrapAt('Tu viens demain ?', 15)).toEqual(['Tu viens', 'demain ?']);
});

test('starts no Japanese line with punctuation', () => {
  expect(wrapAt('待って、行かないで。', 6)).toEqual(['待って、', '行かないで。']);
});

test('breaks Thai between words', () => {
  expect(wrapAt('ฉันรอเรือทั้งคืน', 7)).toEqual(['ฉันรอเรือ', 'ทั้งคืน']);
});

test('splits a word that is longer than a line between graphemes', () => {
  expect(wrapAt('👩‍🎤👩‍🎤👩‍🎤👩‍🎤', 2)).toEqual(['👩‍🎤👩‍🎤', '👩‍🎤👩‍🎤']);
});

test.each([
  ['- 12 مرحبا Maya', 'rtl'],
  ['שלום', 'rtl'],
  ['Maya: مرحبا', 'ltr'],
  ['12', 'ltr'],
])('the direction of "%s" is %s', (text, expectedDirection) => {
  expect(getTextDirection(text)).toBe(expectedDirection);
});
