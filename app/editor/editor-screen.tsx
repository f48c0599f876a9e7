import { useState } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { EmptyState, Header, Screen } from '@/components/ui';
import { findDraft } from '@/db/drafts';
import { useI18n } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';

import { CorruptDraftView } from './corrupt-draft-view';
import { EditorView } from './editor-view';

/** Reads the draft once: from then on the editor's session holds it, and a query would parse it after every write. */
export function EditorScreen({ route, navigation }: ScreenProps<'Editor'>) {
  const { draftId, tool = 'trim' } = route.params;
  const { t } = useI18n();
  const { database } = useServices();
  const readDraft = () => findDraft(database, draftId);
  const [draft, setDraft] = useState(readDraft);

  if (!draft) {
    return (
      <Screen isAlwaysDark header={<Header title={t('editor.title')} />}>
        <EmptyState
          illustration="film-outline"
          title={t('common.error.title')}
          message={t('editor.missing')}
          action={{ label: t('common.action.close'), onPress: navigation.goBack }}
        />
      </Screen>
    );
  }
  if (!draft.content) return <CorruptDraftView draft={draft} onRepaired={() => setDraft(readDraft())} />;
  return <EditorView draftId={draftId} take={draft.take} initialContent={draft.content} initialTool={tool} />;
}
