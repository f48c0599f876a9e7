import { calibrateThreshold, createSilenceDetector } from './silence-detector';

const SETTINGS = { silenceDb: -45, silenceMs: 1200 };

test.each([
  [1199, false],
  [1200, true],
])('silence for %i ms from the cue triggers: %s', (nowMs, expected) => {
  expect(createSilenceDetector(0).addLevel(-60, nowMs, SETTINGS)).toBe(expected);
});

test('sound restarts the timer', () => {
  const detector = createSilenceDetector(0);

  detector.addLevel(-30, 1000, SETTINGS);

  expect(detector.addLevel(-60, 2100, SETTINGS)).toBe(false);
});

test('the spoken duration leaves out the final silence', () => {
  const detector = createSilenceDetector(500);

  detector.addLevel(-30, 2500, SETTINGS);
  detector.addLevel(-60, 3700, SETTINGS);

  expect(detector.getSpokenDurationMs()).toBe(2000);
});

test('calibration ignores a single loud noise', () => {
  expect(calibrateThreshold([-20, -58, -57, -58, -59, -58])).toBe(-49);
});

test('calibration stays within the slider’s range', () => {
  expect(calibrateThreshold([-100, -100])).toBe(-70);
});
