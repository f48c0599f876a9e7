import { measureLevels } from '@/lib/audio/levels';
import { computeGuide } from '@/lib/recorder/guide';
import { COACH_LONG_SIDE } from '@/lib/subject/frame';
import { drawScene, type Scene } from '@/dev/synthetic-scene';

import { createFrameAnalyzer } from './frame-analyzer';
import { summarizeMicCheck } from './mic-check';
import { getFramingStatus, getLightStatus } from './picture-status';
import { createStabilizer } from './stabilizer';
import { selectTip } from './tip';

const GUIDE = computeGuide('mediumCloseUp', '16:9', 'landscape');

function getPictureTip(scene: Scene) {
  const analysis = createFrameAnalyzer()(drawScene({ ...scene, longSide: COACH_LONG_SIDE }));
  return selectTip({ light: getLightStatus(analysis), framing: getFramingStatus(analysis, GUIDE), sound: null });
}

const measureTone = (amplitude: number) =>
  measureLevels(Float32Array.from({ length: 1600 }, (_, index) => amplitude * Math.sin((index * Math.PI) / 8)));

const checkSound = (roomAmplitude: number, voiceAmplitude: number) =>
  summarizeMicCheck([...Array(15).fill(roomAmplitude), ...Array(27).fill(voiceAmplitude)].map(measureTone));

test.each([
  ['good', {}, 'ready'],
  ['dark', { brightness: 0.3 }, 'dark'],
  ['backlit', { wall: [252, 252, 252], head: [45, 35, 30], shirt: [20, 25, 25] }, 'backlit'],
  ['off-centre', { headX: 0.25 }, 'offCenter'],
  ['low', { top: 0.4 }, 'tooLow'],
  ['cut-off', { top: -0.08 }, 'tooHigh'],
  ['empty', { headX: null }, 'unknown'],
])('a %s frame gives its tip', (_, scene, expectedTip) => {
  expect(getPictureTip(scene)).toBe(expectedTip);
});

test.each([
  ['fullBody', 'tooClose'],
  ['mediumCloseUp', 'good'],
])('a close subject under the %s guide is %s', (framing, expectedStatus) => {
  const analysis = createFrameAnalyzer()(drawScene({ headRadius: 12, longSide: COACH_LONG_SIDE }));

  expect(getFramingStatus(analysis, computeGuide(framing, '16:9', 'landscape'))).toBe(expectedStatus);
});

test('a dark subject in front of an ordinary wall is not backlit', () => {
  expect(getPictureTip({ head: [60, 40, 30] })).toBe('ready');
});

test.each([
  [59.9, 'dark'],
  [60, 'good'],
])('a mean luma of %s is %s', (meanLuma, expectedStatus) => {
  expect(getLightStatus({ meanLuma, brightLuma: 90, subjectHighlightLuma: null, box: null })).toBe(expectedStatus);
});

test('the analyzer accepts a frame of another size after the phone turns', () => {
  const analyzeFrame = createFrameAnalyzer();
  analyzeFrame({ width: 54, height: 96, pixels: new Uint8Array(54 * 96 * 4) });

  expect(analyzeFrame(drawScene()).box.headX).toBeCloseTo(0.5, 1);
});

test.each([
  ['good', 0.001, 0.25],
  ['clipped', 0.001, 0.72],
  ['quiet', 0.001, 0.01],
  ['noisy', 0.03, 0.25],
])('the mic check reports %s audio', (expectedStatus, roomAmplitude, voiceAmplitude) => {
  expect(checkSound(roomAmplitude, voiceAmplitude).status).toBe(expectedStatus);
});

test('the mic check measures the peak of the voice and the level of the room', () => {
  expect(checkSound(0.001, 0.5)).toMatchObject({ peakDb: expect.closeTo(-6, 1), noiseFloorDb: expect.closeTo(-63, 1) });
});

test('the silence at the start of a stream does not hide a noisy room', () => {
  expect(summarizeMicCheck([0, 0, 0, 0.03, 0.03, 0.25].map(measureTone)).status).toBe('noisy');
});

test('a microphone that delivers nothing is too quiet', () => {
  expect(summarizeMicCheck([]).status).toBe('quiet');
});

test('the most harmful problem is the only tip', () => {
  expect(selectTip({ light: 'backlit', framing: 'offCenter', sound: 'clipped' })).toBe('clipped');
});

test('a status changes only after three equal readings', () => {
  const readings = ['good', 'dark', 'good', 'dark', 'dark', 'dark'];

  expect(readings.map(createStabilizer())).toEqual(['good', 'good', 'good', 'good', 'good', 'dark']);
});
