import { getAlignedFrameSize, selectFrameRate, selectVideoSetting } from './bitrate';
import { FULL_SIZES } from './safe-zone';

test.each([
  [Infinity, { width: 1920, height: 1080, videoBitrate: 8_000_000 }],
  [2_000_000, { width: 1920, height: 1080, videoBitrate: 2_000_000 }],
  [1_999_999, { width: 1280, height: 720, videoBitrate: 1_999_999 }],
  [600_000, { width: 960, height: 540, videoBitrate: 600_000 }],
  [200_000, { width: 640, height: 360, videoBitrate: 200_000 }],
  [199_999, null],
])('lowers the bitrate and then the size for a budget of %d', (maxVideoBitrate, expectedSetting) => {
  expect(selectVideoSetting('16:9', 2160, maxVideoBitrate)).toEqual(expectedSetting);
});

test('keeps the short side even and within that of the source', () => {
  expect(selectVideoSetting('9:16', 481, Infinity)).toMatchObject({ width: 480, height: 854 });
});

test.each([
  ['16:9', { width: 1280, height: 720 }],
  ['9:16', { width: 720, height: 1280 }],
  ['4:5', { width: 1024, height: 1280 }],
] as const)('aligns the full size of %s to multiples of 16', (ratio, expectedSize) => {
  expect(getAlignedFrameSize(ratio, FULL_SIZES[ratio])).toEqual(expectedSize);
});

test.each([
  [12, 12],
  [24, 24],
  [36, 30],
  [50, 25],
  [59.94, 29.97],
  [120, 30],
])('exports %d fps at %d fps', (sourceFrameRate, expectedFrameRate) => {
  expect(selectFrameRate(sourceFrameRate)).toBe(expectedFrameRate);
});
