import { getCaptionRect } from './safe-zone';

test.each([
  [0, 288],
  [1, 1056],
])('positionY %d puts a caption of 192 px in 9:16 at %d px from the top', (positionY, expectedTop) => {
  expect(getCaptionRect({ width: 0.5, height: 0.1 }, '9:16', positionY).y * 1920).toBeCloseTo(expectedTop);
});

test('centres a caption between the unequal side margins of 9:16', () => {
  expect(getCaptionRect({ width: 0.5, height: 0.1 }, '9:16', 1).x * 1080).toBeCloseTo(234);
});
