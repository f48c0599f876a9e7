import type { DraftContent } from '@/lib/draft/draft';
import { getCropSize, isIdentityCrop } from '@/lib/export/crop';
import type { ExportClip } from '@/lib/export/plan';
import { computeCropKeyframes } from '@/lib/subject/crop-keyframes';
import type { Ratio } from '@/shared/ratio';

import type { MediaEngine, ProgressOptions } from './types';

/** Tracking extends past the trim, so that its keyframes stay valid when the trim is adjusted. */
const TRIM_MARGIN_MS = 30_000;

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

  const startMs = Math.max(0, draft.trimInMs - TRIM_MARGIN_MS);
  const endMs = Math.min(source.durationMs, draft.trimOutMs + TRIM_MARGIN_MS);
  const samples = await engine.locateSubject({ uri: source.uri, startMs, endMs }, options);
  const crop = { ...draft.crop };
  for (const ratio of untrackedRatios) {
    crop[ratio] = { ...crop[ratio], keyframes: computeCropKeyframes(samples, getCropSize(crop[ratio], source, ratio)) };
  }
  return { ...draft, crop };
}
