import type { DraftContent } from '@/lib/draft/draft';
import { getCropSize, isIdentityCrop } from '@/lib/export/crop';
import type { ExportClip } from '@/lib/export/plan';
import { computeCropKeyframes } from '@/lib/subject/crop-keyframes';
import type { Ratio } from '@/shared/ratio';

import type { MediaEngine, ProgressOptions } from './types';

/**
 * Returns the clip's draft with keyframes in each `track` crop of `ratios` that has none yet and leaves part of the
 * picture out. The video is read once for all of them, and not at all if there is none.
 */
export async function trackSubject(
  engine: Pick<MediaEngine, 'locateSubject'>,
  { source, draft }: ExportClip,
  ratios: readonly Ratio[],
  options?: ProgressOptions,
): Promise<DraftContent> {
  const untrackedRatios = ratios.filter((ratio) => {
    const crop = draft.crop[ratio];
    return crop.mode === 'track' && crop.keyframes.length === 0 && !isIdentityCrop(crop, source, ratio);
  });
  if (untrackedRatios.length === 0) return draft;

  // The whole take is tracked, so that the keyframes stay valid when the trim changes.
  const samples = await engine.locateSubject({ uri: source.uri, startMs: 0, endMs: source.durationMs }, options);
  const crop = { ...draft.crop };
  for (const ratio of untrackedRatios) {
    crop[ratio] = { ...crop[ratio], keyframes: computeCropKeyframes(samples, getCropSize(crop[ratio], source, ratio)) };
  }
  return { ...draft, crop };
}
