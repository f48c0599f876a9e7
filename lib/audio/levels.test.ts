import { measureLevels } from './levels';

test('a half-scale sine peaks at -6 dB and averages -9 dB', () => {
  const samples = Float32Array.from({ length: 400 }, (_, index) => 0.5 * Math.sin((index * Math.PI) / 20));

  expect(measureLevels(samples)).toEqual({ peakDb: expect.closeTo(-6, 1), rmsDb: expect.closeTo(-9, 1) });
});

test.each([0, 100])('%i silent samples measure the minimum level', (sampleCount) => {
  expect(measureLevels(new Float32Array(sampleCount))).toEqual({ peakDb: -100, rmsDb: -100 });
});
