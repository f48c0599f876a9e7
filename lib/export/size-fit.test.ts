import { createClip } from '@/tests/support/export-clips';

import type { VideoSetting } from './bitrate';
import { createExportPlan } from './plan';
import { selectNextSetting, type MeasuredPass } from './size-fit';

/** Fits 60 s with an encoder that reaches `getBitrate(setting)`, and returns each pass as [short side, megabytes]. */
function simulatePasses(maxSizeBytes: number | null, getBitrate: (setting: VideoSetting) => number) {
  const plan = createExportPlan({ clips: [createClip()], ratios: ['9:16'], maxSizeBytes });
  const passes: MeasuredPass[] = [];
  for (let setting = plan.outputs[0]; setting; setting = selectNextSetting(plan, plan.outputs[0], passes)) {
    passes.push({ setting, sizeBytes: ((getBitrate(setting) + plan.audioBitrate) * 60) / 8 });
  }
  return passes.map(({ setting, sizeBytes }) => [setting.width, Math.round(sizeBytes / 1_000_000)]);
}

test('accepts a first pass that meets its bitrate', () => {
  expect(simulatePasses(30_000_000, ({ videoBitrate }) => videoBitrate)).toEqual([[1080, 27]]);
});

test('lowers the bitrate after a small overshoot', () => {
  expect(simulatePasses(30_000_000, ({ videoBitrate }) => videoBitrate * 1.2)).toEqual([
    [1080, 33],
    [1080, 26],
  ]);
});

test('steps the size down when the encoder cannot reach the bitrate', () => {
  expect(
    simulatePasses(30_000_000, ({ videoBitrate, width, height }) => Math.max(videoBitrate, width * height * 3.5)),
  ).toEqual([
    [1080, 56],
    [720, 26],
  ]);
});

test('raises the bitrate once when less than half of the limit is used', () => {
  expect(simulatePasses(30_000_000, ({ videoBitrate }) => videoBitrate * 0.15)).toEqual([
    [1080, 5],
    [1080, 10],
  ]);
});

test('does not repeat a small file that already has the best setting', () => {
  expect(simulatePasses(null, ({ videoBitrate }) => videoBitrate * 0.1)).toEqual([[1080, 7]]);
});

test('stops after five passes', () => {
  expect(simulatePasses(30_000_000, () => 50_000_000).map(([shortSide]) => shortSide)).toEqual([
    1080, 720, 540, 360, 360,
  ]);
});
