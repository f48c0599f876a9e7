import type { Crop } from '@/lib/draft/draft';

import { getCropRect, getPictureRect, interpolateCropCenter, isIdentityCrop } from './crop';

const LANDSCAPE = { width: 1600, height: 900 };
const KEYFRAMES = [
  { atMs: 1000, centerX: 0.25, centerY: 0.5 },
  { atMs: 2000, centerX: 0.75, centerY: 0.5 },
  { atMs: 4000, centerX: 0.25, centerY: 0.5 },
];
const createCrop = (changes: Partial<Crop> = {}): Crop => ({ mode: 'manual', zoom: 1, keyframes: [], ...changes });

test.each([
  [0, 0.25],
  [1500, 0.5],
  [2000, 0.75],
  [3500, 0.375],
  [9000, 0.25],
])('interpolates the centre at %d ms as %d', (atMs, expectedCenterX) => {
  expect(interpolateCropCenter(KEYFRAMES, atMs).centerX).toBe(expectedCenterX);
});

test('centres a crop without keyframes', () => {
  expect(getCropRect(createCrop(), LANDSCAPE, '4:5', 0)).toEqual({
    x: expect.closeTo(0.275),
    y: 0,
    width: expect.closeTo(0.45),
    height: 1,
  });
});

test('keeps a zoomed crop inside the picture', () => {
  const crop = createCrop({ zoom: 2, keyframes: [{ atMs: 0, centerX: 1, centerY: 0 }] });

  expect(getCropRect(crop, LANDSCAPE, '16:9', 0)).toEqual({ x: 0.5, y: 0, width: 0.5, height: 0.5 });
});

test('fit places the whole picture in the middle of the frame', () => {
  const cropRect = getCropRect(createCrop({ mode: 'fit', zoom: 2 }), LANDSCAPE, '4:5', 0);

  const { y, width, height } = getPictureRect(cropRect, { width: 800, height: 1000 });

  expect([y, width, height].map(Math.round)).toEqual([275, 800, 450]);
});

test('takes 854×480 for 16:9', () => {
  expect(isIdentityCrop(createCrop(), { width: 854, height: 480 }, '16:9')).toBe(true);
});
