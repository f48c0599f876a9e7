import { useState } from 'react';

import { useFrameDuration, useTrimPlayer } from '@/components/trim-timeline';
import type { Take } from '@/db/schema';
import { useRequirements } from '@/hooks/use-project';
import { useServices } from '@/hooks/use-services';
import type { DraftContent } from '@/lib/draft/draft';
import type { TrimRange } from '@/lib/export-job/draft-edits';
import { toVideoSource } from '@/lib/export/plan-source';
import { findNearestRatio } from '@/shared/ratio';

import { useDraftSession } from './use-draft-session';

export interface EditorInput {
  draftId: string;
  take: Take;
  initialContent: DraftContent;
}

/** Returns what every tool works on: the draft, the player and the ratio that is previewed. */
export function useEditor({ draftId, take, initialContent }: EditorInput) {
  const source = toVideoSource(take, useServices().files.getUri(take.filePath));
  const draft = useDraftSession(draftId, initialContent);
  const playback = useTrimPlayer(source.uri, draft.content);
  const briefRatios = useRequirements(take.projectId).ratios;
  const takeRatio = findNearestRatio(take);
  // The editor opens on a version that will be sent.
  const [ratio, setRatio] = useState(briefRatios.includes(takeRatio) ? takeRatio : (briefRatios[0] ?? takeRatio));
  const { applyEdit } = draft.session;
  const trimProps = {
    range: draft.content,
    durationMs: source.durationMs,
    frameDurationMs: useFrameDuration(source.uri),
    onSeek: playback.seekTo,
    onRangeChange: (range: TrimRange) => applyEdit((content) => ({ ...content, ...range })),
  };
  return { ...draft, ...playback, draftId, take, source, ratio, setRatio, applyEdit, trimProps };
}

export type Editor = ReturnType<typeof useEditor>;
