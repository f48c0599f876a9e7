import { View } from 'react-native';

import { Badge, Card, IconButton, mergeClassNames, Text, Touchable } from '@/components/ui';
import { useApiMutation } from '@/hooks/use-api';
import { requestConfirmation } from '@/hooks/use-confirmation';
import { useI18n } from '@/hooks/use-i18n';
import type { Note } from '@/shared/api/notes';
import { formatTimecode } from '@/shared/format';

interface NoteRowProps {
  note: Note;
  isSelected: boolean;
  onPress(): void;
}

export function NoteRow({ note, isSelected, onPress }: NoteRowProps) {
  const { t, formatDateTime } = useI18n();
  const time = formatTimecode(note.atMs);
  const name = note.name ?? t('rooms.notes.anonymous');
  const deleteLabel = t('rooms.notes.delete', { time });
  const deletion = useApiMutation((callApi, noteId: string) => callApi('deleteNote', { params: { noteId } }));

  async function confirmDeletion() {
    const confirmation = { title: deleteLabel, message: note.text, confirmLabel: t('common.action.delete') };
    if (await requestConfirmation({ ...confirmation, isDestructive: true })) deletion.mutate(note.id);
  }

  return (
    <Card
      className={mergeClassNames('flex-row gap-0 overflow-hidden p-0', isSelected ? 'border-accent' : 'border-border')}
    >
      <Touchable
        label={`${time}, ${name}, ${note.text}`}
        feedback="highlight"
        className="flex-1 items-start gap-1.5 py-3 ps-3.5"
        onPress={onPress}
      >
        <View className="max-w-full flex-row items-center gap-2">
          <Badge label={time} icon="play" tone="accent" />
          <Text weight="semibold" numberOfLines={1} className="shrink">
            {name}
          </Text>
        </View>
        <Text className="max-w-full">{note.text}</Text>
        <Text variant="secondary" color="textMuted">
          {formatDateTime(new Date(note.createdAt))}
        </Text>
      </Touchable>
      <IconButton
        icon="trash-outline"
        color="textMuted"
        label={deleteLabel}
        className="m-1"
        onPress={confirmDeletion}
      />
    </Card>
  );
}
