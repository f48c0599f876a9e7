import { RATIOS } from '@/shared/ratio';
import { createClip } from '@/tests/support/export-clips';

import { trackSubject } from './track-subject';

const createEngine = () => ({
  locateSubject: jest.fn().mockResolvedValue([{ atMs: 0, box: { headX: 0.3, top: 0.1, left: 0.2, right: 0.4 } }]),
});

test('tracks once for all ratios that are narrower than the source', async () => {
  const engine = createEngine();

  const { crop } = await trackSubject(engine, createClip(), RATIOS);

  expect(RATIOS.map((ratio) => crop[ratio].keyframes[0]?.centerX)).toEqual([undefined, 0.3, 0.3]);
  expect(engine.locateSubject).toHaveBeenCalledTimes(1);
});

test('reads no video for a crop that the user placed', async () => {
  const engine = createEngine();
  const clip = createClip();
  clip.draft.crop['9:16'] = { mode: 'manual', zoom: 1, keyframes: [] };

  await trackSubject(engine, clip, ['9:16']);

  expect(engine.locateSubject).not.toHaveBeenCalled();
});

test('samples only the surroundings of the trim in a long take', async () => {
  const engine = createEngine();

  await trackSubject(engine, createClip({ durationMs: 600_000 }, { trimInMs: 100_000, trimOutMs: 120_000 }), ['9:16']);

  expect(engine.locateSubject.mock.calls[0][0]).toMatchObject({ startMs: 70_000, endMs: 150_000 });
});
