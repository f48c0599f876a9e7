import { useMemo, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Editor } from '@/app/editor/use-editor';
import { useI18n } from '@/hooks/use-i18n';
import type { SubtitleCue } from '@/lib/draft/draft';
import { applySubtitleTrack } from '@/lib/export-job/draft-edits';
import { findCuesAt, getTrackLanguage, listTrackCues } from '@/lib/subtitles/tracks';

/** Returns the track that is shown and its cues at the playhead. It renders again only when those change. */
export function useSubtitleTrack({ content, playheadMs, applyEdit, seekTo }: Editor) {
  const lang = getTrackLanguage(content, useI18n().language);
  const cues = useMemo(() => listTrackCues(content.subtitles, lang), [content.subtitles, lang]);
  const [atMs, setAtMs] = useState(content.trimInMs);
  const { indices, stableRange } = useMemo(() => findCuesAt(cues, atMs), [cues, atMs]);
  // The worklet captures two numbers, so the cues are never copied to the UI thread.
  const { startMs, endMs } = stableRange;
  useAnimatedReaction(
    () => playheadMs.get(),
    (currentMs) => {
      if (currentMs < startMs || currentMs >= endMs) scheduleOnRN(setAtMs, currentMs);
    },
  );
  const currentIndex = indices.at(-1) ?? -1;

  return {
    lang,
    cues,
    /** The cue at the playhead, which the edit buttons act on. */
    currentCue: cues[currentIndex],
    currentIndex,
    /** Overlapping cues share one caption, as they do in the export. */
    captionText: indices.map((index) => cues[index]?.text).join('\n'),
    nextCaptionText: cues.find((cue) => cue.startMs > atMs)?.text ?? '',
    setCues: (newCues: SubtitleCue[]) => applyEdit((current) => applySubtitleTrack(current, lang, newCues)),
    selectTime(selectedMs: number) {
      seekTo(selectedMs);
      setAtMs(selectedMs);
    },
  };
}

export type SubtitleTrack = ReturnType<typeof useSubtitleTrack>;

export interface TrackProps {
  editor: Editor;
  track: SubtitleTrack;
}
