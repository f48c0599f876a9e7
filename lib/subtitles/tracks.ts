import { getActiveCues, type DraftContent, type SubtitleCue } from '@/lib/draft/draft';
import { applySubtitleTrack } from '@/lib/export-job/draft-edits';

import type { TimeRange } from './cue-edits';

const sortByStart = (cues: SubtitleCue[]) => cues.sort((first, second) => first.startMs - second.startMs);

/** Returns the language of the track that is shown, or `defaultLang` if the draft has none yet. */
export const getTrackLanguage = ({ captionStyle, subtitles }: DraftContent, defaultLang: string) =>
  captionStyle.lang ?? subtitles[0]?.lang ?? defaultLang;

export const listTrackLanguages = (subtitles: readonly SubtitleCue[]) =>
  [...new Set(subtitles.map((cue) => cue.lang))].sort();

export const listTrackCues = (subtitles: readonly SubtitleCue[], lang: string) =>
  sortByStart(subtitles.filter((cue) => cue.lang === lang));

/** Declares that the shown track is in `lang`. If the draft has a track in `lang` already, shows that one instead. */
export function changeTrackLanguage(content: DraftContent, lang: string): DraftContent {
  const hasTrack = content.subtitles.some((cue) => cue.lang === lang);
  const relabelledCues = new Set(hasTrack ? [] : getActiveCues(content));
  const subtitles = content.subtitles.map((cue) => (relabelledCues.has(cue) ? { ...cue, lang } : cue));
  return { ...content, subtitles, captionStyle: { ...content.captionStyle, lang } };
}

/** Removes the track of `lang` and shows another one, if there is one. */
export function deleteTrack(content: DraftContent, lang: string): DraftContent {
  const { subtitles } = applySubtitleTrack(content, lang, []);
  return { ...content, subtitles, captionStyle: { ...content.captionStyle, lang: subtitles[0]?.lang ?? lang } };
}

export interface CuesAtTime {
  /** The indices of the cues on screen, in order. */
  indices: number[];
  /** The range around the time in which `indices` stays the same. */
  stableRange: TimeRange;
}

export function findCuesAt(cues: readonly SubtitleCue[], atMs: number): CuesAtTime {
  const indices: number[] = [];
  const stableRange = { startMs: -Infinity, endMs: Infinity };
  for (const [index, { startMs, endMs }] of cues.entries()) {
    const nextChangeMs = startMs > atMs ? startMs : endMs;
    if (nextChangeMs > atMs) stableRange.endMs = Math.min(stableRange.endMs, nextChangeMs);
    if (startMs > atMs) break;
    stableRange.startMs = Math.max(stableRange.startMs, endMs <= atMs ? endMs : startMs);
    if (endMs > atMs) indices.push(index);
  }
  return { indices, stableRange };
}
