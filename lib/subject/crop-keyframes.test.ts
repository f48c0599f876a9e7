import { computeCropKeyframes } from './crop-keyframes';

const NARROW_CROP = { width: 0.3, height: 1 };

const createSamples = (positions: (number | null)[], top = 0.1) =>
  positions.map((headX, index) => ({ atMs: index * 250, box: headX === null ? null : { headX, top } }));
const repeat = (value: number | null, count: number) => Array(count).fill(value);
const computeCentersX = (positions: (number | null)[]) =>
  computeCropKeyframes(createSamples(positions), NARROW_CROP).map(({ centerX }) => centerX);

test('holds still while the subject only sways', () => {
  expect(computeCentersX([0.3, 0.32, 0.28, 0.31, 0.29])).toEqual([0.3]);
});

test('eases to a new position', () => {
  expect(computeCentersX([...repeat(0.3, 6), ...repeat(0.6, 6)])).toEqual([0.3, 0.3, 0.325, 0.4, 0.5, 0.575, 0.6]);
});

test('stays inside the picture', () => {
  expect(computeCentersX([0.02, 0.02])).toEqual([0.15]);
});

test('falls back to the centre when no subject is found', () => {
  expect(computeCentersX(repeat(null, 4))).toEqual([0.5]);
});

test('waits for a subject who is lost briefly', () => {
  expect(computeCentersX([0.3, ...repeat(null, 8), 0.3])).toEqual([0.3]);
});

test('returns to the centre after the subject has left', () => {
  expect(computeCentersX([0.3, ...repeat(null, 30)]).at(-1)).toBe(0.5);
});

test('leaves headroom in a crop that is lower than the picture', () => {
  expect(computeCropKeyframes(createSamples([0.5], 0.2), { width: 1, height: 0.5 })).toEqual([
    { atMs: 0, centerX: 0.5, centerY: 0.39 },
  ]);
});
