import type { Crop } from '@/lib/draft/draft';

import { changeCropMode, moveCrop, type CropContext } from './crop-edits';

/** A 4:5 crop of this source is half of its width. */
const CONTEXT: CropContext = { source: { width: 1600, height: 1000 }, ratio: '4:5', atMs: 500 };
const CENTERED: Crop = { mode: 'manual', zoom: 1, keyframes: [] };

test('moving the picture right moves the crop left', () => {
  expect(moveCrop(CENTERED, CONTEXT, { deltaX: 0.25 }).keyframes).toEqual([{ atMs: 0, centerX: 0.375, centerY: 0.5 }]);
});

test('the crop stops at the edge of the source', () => {
  const { keyframes } = moveCrop(CENTERED, CONTEXT, { deltaX: -9, deltaY: 9 });

  expect(keyframes).toEqual([{ atMs: 0, centerX: 0.75, centerY: 0.5 }]);
});

test.each([
  [0.5, 1],
  [2, 2],
  [10, 4],
])('a pinch by %d gives a zoom of %d', (scale, expected) => {
  expect(moveCrop(CENTERED, CONTEXT, { scale }).zoom).toBe(expected);
});

test('a tracked crop becomes manual where it is at the playhead', () => {
  const keyframes = [
    { atMs: 0, centerX: 0.25, centerY: 0.5 },
    { atMs: 1000, centerX: 0.5, centerY: 0.5 },
  ];

  const crop = changeCropMode({ mode: 'track', zoom: 1, keyframes }, 'manual', CONTEXT);

  expect(crop.keyframes).toEqual([{ atMs: 0, centerX: 0.375, centerY: 0.5 }]);
});

test('returning to tracking discards the manual framing', () => {
  const manualCrop = moveCrop(CENTERED, CONTEXT, { scale: 2 });

  expect(changeCropMode(manualCrop, 'track', CONTEXT)).toEqual({ mode: 'track', zoom: 1, keyframes: [] });
});
