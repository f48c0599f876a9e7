import { useEffect } from 'react';

import { EmptyState, Header, Screen } from '@/components/ui';
import { findLastGoodContent, markDraftCorrupt, saveDraft, type Draft } from '@/db/drafts';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';
import { createDraftContent, type DraftContent } from '@/lib/draft/draft';
import { SECOND_MS } from '@/shared/units';

/** Marks a draft that failed to load, and offers its last good autosave. */
export function CorruptDraftView({ draft: { id, take }, onRepaired }: { draft: Draft; onRepaired(): void }) {
  const { t } = useI18n();
  const autosave = useLocalQuery(['lastGoodContent', id], (database) => findLastGoodContent(database, id));
  const { mutate: markCorrupt } = useLocalMutation(({ database }) => markDraftCorrupt(database, id));
  const repair = useLocalMutation(({ database }, content: DraftContent) => saveDraft(database, id, content), {
    onSuccess: onRepaired,
  });
  useEffect(() => markCorrupt(), [markCorrupt]);

  const resetAction = {
    label: t('editor.corrupt.reset'),
    onPress: () => repair.mutate(createDraftContent(Math.round(take.durationSec * SECOND_MS))),
  };
  return (
    <Screen isAlwaysDark header={<Header title={take.label} />}>
      <EmptyState
        illustration="bandage-outline"
        title={t('editor.corrupt.title')}
        message={t(autosave ? 'editor.corrupt.withAutosave' : 'editor.corrupt.withoutAutosave')}
        action={autosave ? { label: t('editor.corrupt.restore'), onPress: () => repair.mutate(autosave) } : resetAction}
        secondaryAction={autosave ? resetAction : undefined}
      />
    </Screen>
  );
}
