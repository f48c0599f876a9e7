import { createDraftContent } from '@/lib/draft/draft';

import { findFreeRange, getCueBounds, insertCue, mergeWithNextCue, retimeRange, splitCue } from './cue-edits';
import { getCueWarning } from './cue-limits';
import { changeTrackLanguage, deleteTrack, findCuesAt } from './tracks';

const createCue = (startMs: number, endMs: number, text = 'Go.', lang = 'en') => ({ startMs, endMs, text, lang });
const CUES = [createCue(1000, 3000, 'You kept it. I know you did.'), createCue(4000, 5000)];

test.each([
  [0, { startMs: 0, endMs: 1000 }],
  [2000, { startMs: 3000, endMs: 4000 }],
  [3900, null],
])('finds the free range from %d ms', (atMs, expected) => {
  expect(findFreeRange(CUES, atMs, 5100)).toEqual(expected);
});

test('inserts a cue in order', () => {
  expect(insertCue(CUES, createCue(3000, 3500)).map((cue) => cue.startMs)).toEqual([1000, 3000, 4000]);
});

test('splits a cue at the playhead and its text at the nearest sentence end', () => {
  expect(splitCue(CUES, 0, 2200).slice(0, 2)).toEqual([
    createCue(1000, 2200, 'You kept it.'),
    createCue(2200, 3000, 'I know you did.'),
  ]);
});

test('splits in proportion to the text when the playhead is at an edge', () => {
  expect(splitCue(CUES, 0, 1000)[0]).toEqual(createCue(1000, 1889, 'You kept it.'));
});

test('merges a cue with the next', () => {
  expect(mergeWithNextCue(CUES, 0)).toEqual([createCue(1000, 5000, 'You kept it. I know you did. Go.')]);
});

test('merges Japanese without a space', () => {
  expect(mergeWithNextCue([createCue(0, 1, '行って。'), createCue(1, 2, '今すぐ')], 0)[0].text).toBe('行って。今すぐ');
});

test.each([
  ['whole', 9000, { startMs: 2000, endMs: 4000 }],
  ['whole', -9000, { startMs: 0, endMs: 2000 }],
  ['start', 9000, { startMs: 2800, endMs: 3000 }],
  ['end', 500, { startMs: 1000, endMs: 3500 }],
] as const)('moves the %s by %d ms within its neighbours', (part, deltaMs, expected) => {
  expect(retimeRange(CUES[0], part, deltaMs, getCueBounds(CUES, 0, 10_000))).toEqual(expected);
});

test.each([
  [createCue(0, 1000, 'a'.repeat(17)), null],
  [createCue(0, 1000, 'a'.repeat(18)), 'tooFast'],
  [createCue(0, 800), 'tooFast'],
  [createCue(0, 1000, 'ありがとう', 'ja'), 'tooFast'],
  [createCue(0, 1000, '一二三四五六七八九', 'zh-Hans'), null],
  [createCue(0, 7000, 'a'.repeat(85)), 'tooMuchText'],
  [createCue(0, 7001), 'tooLong'],
])('warns of %j: %s', (cue, expected) => {
  expect(getCueWarning(cue)).toBe(expected);
});

test('finds overlapping cues and the range in which they stay on screen', () => {
  const cues = [createCue(0, 5000), createCue(1000, 2000), createCue(2500, 4000), createCue(3500, 6000)];

  expect(findCuesAt(cues, 3000)).toEqual({ indices: [0, 2], stableRange: { startMs: 2500, endMs: 3500 } });
});

describe('with two tracks', () => {
  const content = { ...createDraftContent(10_000), subtitles: [createCue(0, 1000), createCue(0, 1000, 'Ve.', 'es')] };

  test('a new language relabels only the shown track', () => {
    expect(changeTrackLanguage(content, 'de').subtitles.map((cue) => cue.lang)).toEqual(['de', 'es']);
  });

  test('the language of the other track shows that track and merges nothing', () => {
    expect(changeTrackLanguage(content, 'es').subtitles).toEqual(content.subtitles);
  });

  test('deleting one shows the other', () => {
    expect(deleteTrack(content, 'en').captionStyle.lang).toBe('es');
  });
});
