import { View } from 'react-native';

import { IconButton, ListRow, RowGroup, Section } from '@/components/ui';
import { deleteDraft, insertDraft, type Draft } from '@/db/drafts';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { getTrimmedDurationMs } from '@/lib/draft/draft';
import { formatTimecode } from '@/shared/format';

interface DraftRowProps {
  draft: Draft;
  name: string;
  canDelete: boolean;
  onOpen(): void;
}

function DraftRow({ draft: { id, take, content, lastSavedAt }, name, canDelete, onOpen }: DraftRowProps) {
  const { t, formatDateTime, formatFacts } = useI18n();
  const duplicate = useLocalMutation(({ database }) => content && insertDraft(database, take, content));
  const remove = useLocalMutation(({ database }) => deleteDraft(database, id));

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: t('takes.deleteTitle', { label: name }),
      message: t('takes.drafts.deleteMessage'),
      confirmLabel: t('common.action.delete'),
      isDestructive: true,
    });
    if (isConfirmed) remove.mutate();
  }

  return (
    <ListRow
      icon={content ? 'cut-outline' : 'warning-outline'}
      title={name}
      subtitle={
        content
          ? formatFacts([formatTimecode(getTrimmedDurationMs(content)), formatDateTime(lastSavedAt)])
          : t('takes.drafts.damaged')
      }
      onPress={onOpen}
      action={
        <View className="flex-row">
          <IconButton
            icon="copy-outline"
            color="textMuted"
            label={t('takes.drafts.duplicate', { name })}
            disabled={!content}
            onPress={() => duplicate.mutate()}
          />
          {canDelete && (
            <IconButton
              icon="trash-outline"
              color="textMuted"
              label={t('takes.drafts.delete', { name })}
              onPress={confirmDeletion}
            />
          )}
        </View>
      }
    />
  );
}

export function DraftRows({ drafts, onOpen }: { drafts: Draft[]; onOpen(draftId: string): void }) {
  const { t } = useI18n();
  const oldestFirst = [...drafts].sort((first, second) => first.createdAt.getTime() - second.createdAt.getTime());
  return (
    <Section title={t('takes.drafts.title')}>
      <RowGroup>
        {oldestFirst.map((draft, index) => (
          <DraftRow
            key={draft.id}
            draft={draft}
            name={t('takes.drafts.name', { number: index + 1 })}
            canDelete={drafts.length > 1}
            onOpen={() => onOpen(draft.id)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
