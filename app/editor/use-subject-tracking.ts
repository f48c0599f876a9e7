import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/hooks/use-services';
import { applyTracking } from '@/lib/export-job/draft-edits';
import { isIdentityCrop } from '@/lib/export/crop';
import { trackSubject } from '@/services/media/track-subject';
import { RATIOS } from '@/shared/ratio';

import type { Editor } from './use-editor';

/** Tracks the subject as soon as the previewed ratio needs it, so that the preview shows the export's crop. */
export function useSubjectTracking({ draftId, source, content, ratio, session }: Editor) {
  const { mediaEngine } = useServices();
  const [percent, setPercent] = useState(0);
  const crop = content.crop[ratio];
  const isUntracked = crop.mode === 'track' && crop.keyframes.length === 0 && !isIdentityCrop(crop, source, ratio);
  const isNeeded = useIsFocused() && isUntracked;

  async function runTracking({ signal }: { signal: AbortSignal }) {
    setPercent(0);
    const options = { signal, onProgress: (fraction: number) => setPercent(Math.floor(fraction * 100)) };
    const tracked = await trackSubject(mediaEngine, { source, draft: content }, RATIOS, options);
    session.amendHistory((entry) => applyTracking(entry, tracked));
    return true;
  }

  const { isFetching, error, refetch } = useQuery({
    // A change of key aborts the run.
    queryKey: ['editorTracking', draftId, isNeeded && ratio],
    queryFn: isNeeded ? runTracking : skipToken,
    gcTime: 0,
  });
  return { isRunning: isFetching, fraction: percent / 100, error, retry: () => void refetch() };
}
