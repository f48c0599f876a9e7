import { useFocusEffect, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { findDraft, saveDraft } from '@/db/drafts';
import { useAppStateChange } from '@/hooks/use-app-state-change';
import { confirmDiscard } from '@/hooks/use-discard-guard';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalRefresh } from '@/hooks/use-local-data';
import { useServices } from '@/hooks/use-services';
import type { DraftContent } from '@/lib/draft/draft';
import { createDraftSession } from '@/lib/editor/draft-session';

const AUTOSAVE_INTERVAL_MS = 10_000;

/** Holds the draft's content and history. It saves every 10 s, on leaving and when the app leaves the foreground. */
export function useDraftSession(draftId: string, initialContent: DraftContent) {
  const { t } = useI18n();
  const { database } = useServices();
  const navigation = useNavigation();
  const refreshQueries = useLocalRefresh();
  const [session] = useState(() =>
    createDraftSession(initialContent, (content) => saveDraft(database, draftId, content)),
  );
  const { content, savedContent, undoStack, redoStack } = useStore(session.store);
  const [saveError, setSaveError] = useState<unknown>(null);
  const isSaved = content === savedContent;

  /** Returns whether the draft is saved. */
  const save = useCallback(() => {
    try {
      session.save();
      setSaveError(null);
      return true;
    } catch (error) {
      setSaveError(error);
      return false;
    }
  }, [session]);

  useEffect(() => {
    const timer = setInterval(save, AUTOSAVE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [save]);
  useAppStateChange((status) => status !== 'active' && save());
  usePreventRemove(!isSaved, async ({ data }) => {
    if (save() || (await confirmDiscard(t))) navigation.dispatch(data.action);
  });
  useFocusEffect(
    useCallback(
      () => () => {
        save();
        void refreshQueries();
      },
      [save, refreshQueries],
    ),
  );
  // The Export screen edits the same draft while it covers this one.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const storedContent = findDraft(database, draftId)?.content;
        if (storedContent) session.adoptStoredContent(storedContent);
      }),
    [navigation, database, draftId, session],
  );

  return { session, content, isSaved, save, saveError, canUndo: undoStack.length > 0, canRedo: redoStack.length > 0 };
}
