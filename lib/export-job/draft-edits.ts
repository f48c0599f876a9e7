import { getActiveCues, getTrimmedDurationMs, type DraftContent, type SubtitleCue } from '@/lib/draft/draft';
import type { Size } from '@/lib/export/crop';
import type { TakeKind } from '@/lib/requirements/requirements';
import { ASPECT_RATIOS, RATIOS, type Ratio } from '@/shared/ratio';

export type FillMode = 'fill' | 'fit';
export type TrimRange = Pick<DraftContent, 'trimInMs' | 'trimOutMs'>;

/** `fill` keeps a crop that already fills the frame, so it does not discard manual keyframes. */
export function applyFraming(content: DraftContent, ratio: Ratio, framing: FillMode): DraftContent {
  const crop = content.crop[ratio];
  if ((crop.mode === 'fit') === (framing === 'fit')) return content;
  return { ...content, crop: { ...content.crop, [ratio]: { ...crop, mode: framing === 'fit' ? 'fit' : 'track' } } };
}

/**
 * Shows the whole of an upright take where a crop would cut the subject: a scene in 16:9, which keeps a third of its
 * height, and a slate, which often shows the whole body, in every wider ratio. A manual crop stays.
 */
export function applyUprightFraming(
  content: DraftContent,
  { width, height, kind }: Size & { kind: TakeKind },
): DraftContent {
  if (width >= height) return content;
  const ratios: Ratio[] = kind === 'slate' ? RATIOS.filter((ratio) => ASPECT_RATIOS[ratio] > width / height) : ['16:9'];
  return ratios
    .filter((ratio) => content.crop[ratio].mode === 'track')
    .reduce((result, ratio) => applyFraming(result, ratio, 'fit'), content);
}

/** Copies the keyframes of `tracked` to each crop of `content` that still waits for them. */
export function applyTracking(content: DraftContent, tracked: DraftContent): DraftContent {
  const crop = { ...content.crop };
  for (const ratio of RATIOS) {
    const isWaiting = crop[ratio].mode === 'track' && crop[ratio].keyframes.length === 0;
    const { mode, keyframes } = tracked.crop[ratio];
    if (isWaiting && mode === 'track') crop[ratio] = { ...crop[ratio], keyframes };
  }
  return { ...content, crop };
}

/** Replaces the track of `lang` with `cues`, and shows it. */
export function applySubtitleTrack(content: DraftContent, lang: string, cues: SubtitleCue[]): DraftContent {
  const subtitles = [...content.subtitles.filter((cue) => cue.lang !== lang), ...cues];
  return { ...content, subtitles, captionStyle: { ...content.captionStyle, lang } };
}

/** Returns the cues of the drafts in the time of the video that joins them, cut to each trim. */
export function listJoinedCues(contents: readonly DraftContent[]): SubtitleCue[] {
  let clipStartMs = 0;
  return contents.flatMap((content) => {
    const offsetMs = clipStartMs - content.trimInMs;
    clipStartMs += getTrimmedDurationMs(content);
    return getActiveCues(content)
      .map((cue) => ({
        ...cue,
        startMs: Math.max(cue.startMs, content.trimInMs) + offsetMs,
        endMs: Math.min(cue.endMs, content.trimOutMs) + offsetMs,
      }))
      .filter((cue) => cue.endMs > cue.startMs && cue.text.trim() !== '')
      .sort((first, second) => first.startMs - second.startMs);
  });
}
