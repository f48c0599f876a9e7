import { useEffect, useState } from 'react';

import { useRootNavigation } from '@/app/navigation/stack';
import { confirmBrief } from '@/db/briefs';
import { listScriptLines } from '@/db/script-lines';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';
import type { ImportedBrief } from '@/lib/recognition/types';

import type { Review } from './use-review';

/** Saves the review and opens its project. Until then, leaving the screen asks first. */
export function useConfirmReview(review: Review, sourceType: ImportedBrief['sourceType'], projectId?: string) {
  const navigation = useRootNavigation();
  const [replacesScript, setReplacesScript] = useState(false);
  const hasSavedScript = useLocalQuery(
    ['hasScript', projectId],
    (database) => projectId !== undefined && listScriptLines(database, projectId).length > 0,
  );
  const { text, values, scriptLines } = review;
  const savesScript = scriptLines.length > 0 && (replacesScript || !hasSavedScript);
  const mutation = useLocalMutation(({ database }) =>
    confirmBrief(database, { projectId, sourceType, text, values, scriptLines: savesScript ? scriptLines : null }),
  );
  const savedProjectId = mutation.data;

  useDiscardGuard(savedProjectId === undefined);
  // Navigating from the mutation's callback would still meet the guard of the previous render.
  useEffect(() => {
    if (savedProjectId === undefined) return;
    if (projectId) navigation.popTo('Project', { projectId, screen: 'Brief' });
    else navigation.replace('Project', { projectId: savedProjectId });
  }, [navigation, projectId, savedProjectId]);

  return {
    confirm: () => mutation.mutate(),
    isSaving: mutation.isPending || mutation.isSuccess,
    scriptChoice: { hasSavedScript, replacesScript, onReplacesScriptChange: setReplacesScript },
  };
}
