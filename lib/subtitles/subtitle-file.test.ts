import { formatSubtitleFile, parseSubtitleFile } from './subtitle-file';

const parseText = (text: string, encoding: BufferEncoding = 'utf8') =>
  parseSubtitleFile(new Uint8Array(Buffer.from(text, encoding)), 'fr');
const formatText = (...parameters: Parameters<typeof formatSubtitleFile>) =>
  Buffer.from(formatSubtitleFile(...parameters)).toString();

const SRT = '1\n00:00:01,000 --> 00:00:02,500\nDéjà vu\n\n2\n00:00:03,000 --> 00:00:04,000\nTwo\nlines\n';
const CUES = [
  { startMs: 1000, endMs: 2500, text: 'Déjà vu', lang: 'fr' },
  { startMs: 3000, endMs: 4000, text: 'Two\nlines', lang: 'fr' },
];

test.each([
  ['LF line ends', SRT],
  ['CRLF line ends', SRT.replaceAll('\n', '\r\n')],
  ['CR line ends', SRT.replaceAll('\n', '\r')],
  ['a byte order mark', `\ufeff${SRT}`],
  ['trailing spaces', SRT.replaceAll('\n', ' \n')],
  ['no empty line between cues', SRT.replace('\n\n', '\n')],
  ['extra empty lines', `\n\n${SRT.replace('\n\n', '\n\n\n\n')}`],
  ['no cue numbers', SRT.replace(/^\d\n/gm, '')],
  ['neither numbers nor empty lines', SRT.replace(/^\d?\n/gm, '')],
  ['line ends that were converted twice', SRT.replaceAll('\n', '\r\r\n')],
  ['short fractions of a second', SRT.replace('02,500', '02.5')],
  ['control characters', SRT.replace('vu', 'vu\0')],
  ['markup', SRT.replace('Déjà vu', '{\\an8}<i>Déjà vu</i>')],
  ['cues out of order', SRT.split('\n\n').reverse().join('\n\n')],
])('parses SRT with %s', (_, text) => {
  expect(parseText(text)).toEqual(CUES);
});

test('parses WebVTT with a header, a note, settings, voices and entities', () => {
  const text = 'WEBVTT\nKind: captions\n\nNOTE draft\n\nintro\n00:01.000 --> 00:02.000 line:0\n<v Mara>You &amp; me\n';

  expect(parseText(text)).toEqual([{ startMs: 1000, endMs: 2000, text: 'You & me', lang: 'fr' }]);
});

test('drops a cue that ends before it starts', () => {
  expect(parseText(`${SRT}\n3\n00:00:09,000 --> 00:00:08,000\nBackwards\n`)).toEqual(CUES);
});

test.each([
  ['an empty file', '', 'unreadable'],
  ['prose', 'Dear casting director', 'unreadable'],
  ['one endless cue', `00:01.000 --> 00:02.000\n${'<'.repeat(1_000_000)}`, 'unreadable'],
  ['more than 2 MB', ' '.repeat(2_000_001), 'tooLarge'],
  ['more than 5,000 cues', '00:01.000 --> 00:02.000\nHi\n\n'.repeat(5001), 'tooManyCues'],
])('rejects %s', (_, text, reason) => {
  expect(() => parseText(text)).toThrow(`exporting.subtitleFile.${reason}`);
});

test.each([
  ['latin1', SRT],
  ['utf16le', `\ufeff${SRT}`],
] as const)('asks for UTF-8 when the file is in %s', (encoding, text) => {
  expect(() => parseText(text, encoding)).toThrow('exporting.subtitleFile.wrongEncoding');
});

test('formats SRT', () => {
  expect(formatText(CUES, 'srt')).toBe(`${SRT}\n`);
});

test('formats WebVTT with markup characters escaped and empty lines removed', () => {
  expect(formatText([{ startMs: 0, endMs: 999.6, text: 'a < b\n\nc' }], 'vtt')).toBe(
    'WEBVTT\n\n1\n00:00:00.000 --> 00:00:01.000\na &lt; b\nc\n\n',
  );
});
