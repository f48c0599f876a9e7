import fc from 'fast-check';

import { RATIOS } from '@/shared/ratio';
import { createClip } from '@/tests/support/export-clips';

import { createExportPlan, type ExportRequest } from './plan';

const createPlan = (changes: Partial<ExportRequest>) =>
  createExportPlan({ clips: [createClip()], ratios: RATIOS, maxSizeBytes: null, ...changes });
const createCue = (startMs: number, endMs: number, lang = 'en') => ({ startMs, endMs, lang, text: 'Line' });

test('plans each ratio at full size without a limit', () => {
  expect(createPlan({}).outputs).toMatchObject([
    { ratio: '16:9', width: 1920, height: 1080, videoBitrate: 8_000_000 },
    { ratio: '9:16', width: 1080, height: 1920, videoBitrate: 8_000_000 },
    { ratio: '4:5', width: 1080, height: 1350, videoBitrate: 8_000_000 },
  ]);
});

test('adds up the trimmed lengths of a join', () => {
  const clips = [createClip({}, { trimInMs: 55_000 }), createClip({}, { trimOutMs: 2500 })];

  expect(createPlan({ clips }).durationMs).toBe(7500);
});

test('fits 300 s into a room’s 30 MB at 540p', () => {
  const plan = createPlan({ clips: [createClip({ durationMs: 300_000 })], maxSizeBytes: 30_000_000 });

  expect(plan.outputs[0]).toMatchObject({ width: 960, height: 540, maxSizeBytes: 30_000_000 });
});

test('suggests a length when no watchable setting fits', () => {
  expect(() => createPlan({ maxSizeBytes: 1_000_000 })).toThrow(
    expect.objectContaining({ messageKey: 'media.error.sizeLimit', parameters: { maxMegabytes: 1, duration: '0:24' } }),
  );
});

test('the suggested length fits', () => {
  const clips = [createClip({}, { trimOutMs: 24_000 })];

  expect(createPlan({ clips, maxSizeBytes: 1_000_000 }).outputs).toHaveLength(3);
});

test('allows a packet copy only for the ratio of the source', () => {
  expect(createPlan({}).outputs.map(({ allowsPacketCopy }) => allowsPacketCopy)).toEqual([true, false, false]);
});

test.each([
  ['captions', [createClip({}, { subtitles: [createCue(0, 1000)] })]],
  ['a join', [createClip(), createClip()]],
  ['4K', [createClip({ width: 3840, height: 2160 })]],
])('allows no packet copy with %s', (_, clips) => {
  expect(createPlan({ clips }).outputs[0].allowsPacketCopy).toBe(false);
});

test('the estimate covers a packet copy that is larger than an encoded file', () => {
  expect(createPlan({}).outputs[0].maxSizeBytes).toBeGreaterThan(100_000_000);
});

test('keeps only the cues of the active language, clipped to the trim', () => {
  const subtitles = [createCue(0, 900), createCue(500, 2000), createCue(1000, 2000, 'fr')];

  const plan = createPlan({ clips: [createClip({}, { trimInMs: 1000, subtitles })] });

  expect(plan.clips[0].draft.subtitles).toEqual([createCue(1000, 2000)]);
});

test('the planned bitrates fit in the estimate, and the estimate in the limit', () => {
  const property = fc.property(
    fc.integer({ min: 100, max: 600_000 }),
    fc.integer({ min: 25, max: 2000 }),
    (durationMs, megabytes) => {
      const limitBytes = megabytes * 1_000_000;
      const { outputs, audioBitrate } = createPlan({ clips: [createClip({ durationMs })], maxSizeBytes: limitBytes });
      return outputs.every(
        ({ videoBitrate, maxSizeBytes }) =>
          ((videoBitrate + audioBitrate) * durationMs) / 8000 < maxSizeBytes && maxSizeBytes <= limitBytes,
      );
    },
  );

  fc.assert(property, { seed: 1 });
});
