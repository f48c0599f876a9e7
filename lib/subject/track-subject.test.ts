import { drawScene, type Scene } from '@/dev/synthetic-scene';

import { getSampleSize, getSampleTimesMs } from './frame';
import { trackSubject } from './track-subject';

function trackScenes(scenes: Scene[]) {
  return trackSubject(scenes.map((scene, index) => ({ ...drawScene(scene), atMs: index * 250 }))).map(({ box }) => box);
}

test.each([
  ['dark on light', [60, 40, 30], [200, 200, 205]],
  ['light on dark', [235, 200, 175], [45, 55, 80]],
  ['green on grey', [40, 170, 60], [150, 150, 150]],
])('finds a still subject that is %s', (_, head, wall) => {
  const [box] = trackScenes([{ headX: 0.25, top: 0.2, head, wall }]);

  expect(box.headX).toBeCloseTo(0.25, 1);
  expect(box.top).toBeCloseTo(0.2, 1);
});

test('finds a subject in a dark picture', () => {
  expect(trackScenes([{ headX: 0.7, brightness: 0.2 }])[0].headX).toBeCloseTo(0.7, 1);
});

test('follows a subject who crosses the picture', () => {
  const boxes = trackScenes([0.3, 0.35, 0.4, 0.45, 0.5, 0.55, 0.6, 0.65, 0.7].map((headX) => ({ headX })));

  expect([boxes[0].headX, boxes[4].headX, boxes[8].headX]).toEqual([0.3, 0.5, 0.7].map((x) => expect.closeTo(x, 1)));
});

test('finds a swaying subject in front of clutter', () => {
  const boxes = trackScenes([0.7, 0.72, 0.7, 0.68, 0.7, 0.72, 0.7].map((headX) => ({ headX, hasClutter: true })));

  expect(boxes[3].headX).toBeCloseTo(0.7, 1);
});

test('does not take a shaking camera for the subject', () => {
  const shifts = [0, 2, -1, 1, -2, 0, 2];

  const boxes = trackScenes(
    shifts.map((shiftX, index) => ({ headX: 0.3 + (index % 2) * 0.02, hasClutter: true, shiftX })),
  );

  expect(boxes[3].headX).toBeCloseTo(0.31, 1);
});

test('finds no subject on an empty wall', () => {
  expect(trackScenes([{ headX: null }, { headX: null }])).toEqual([null, null]);
});

test('finds no subject in a black picture', () => {
  expect(trackScenes([{ brightness: 0 }, { brightness: 0 }])).toEqual([null, null]);
});

test('samples a short take four times a second', () => {
  expect(getSampleTimesMs(1000, 2000)).toEqual([1000, 1250, 1500, 1750]);
});

test('bounds the samples of a 60-minute take', () => {
  expect(getSampleTimesMs(0, 3_600_000)).toHaveLength(480);
});

test('keeps the shape of a portrait picture', () => {
  expect(getSampleSize({ width: 1080, height: 1920 })).toEqual({ width: 54, height: 96 });
});
