import { parseRenderArguments } from './export-render-arguments';

test('resolves relative paths from the caller’s directory', () => {
  expect(parseRenderArguments(['take.mov', '../output', '--subtitles', '/lines.srt'], '/home/maya')).toMatchObject({
    inputPath: '/home/maya/take.mov',
    outputDirectory: '/home/output',
    subtitlesPath: '/lines.srt',
  });
});

test('reads a size limit in decimal megabytes', () => {
  expect(parseRenderArguments(['a', 'b', '--max-mb', '1.5'], '/').maxSizeBytes).toBe(1_500_000);
});

test.each([
  [['a'], 'Usage'],
  [['a', 'b', '--ratios', '1:1'], '--ratios ("1:1")'],
  [['a', 'b', '--max-mb', 'big'], '--max-mb ("big")'],
  [['a', 'b', '--max-mb', '0'], '--max-mb (0)'],
  [['a', 'b', '--trim-in-ms=-1'], '--trim-in-ms ("-1")'],
])('rejects %j', (args, expectedMessage) => {
  expect(() => parseRenderArguments(args, '/')).toThrow(expectedMessage);
});
