import { useState, type ReactNode } from 'react';

import { Icon, IconButton, ListRow, RowGroup, TextInputSheet } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { createId } from '@/lib/id';
import type { ChecklistEntry } from '@/lib/review/review-values';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';

interface ChecklistEditorProps {
  entries: ChecklistEntry[];
  /** Returns the line of the brief that the entry came from. */
  getSourceLine?(entryId: string): string | undefined;
  onSelect?(entryId: string): void;
  /** Adds or renames `entry`. */
  onSave(entry: ChecklistEntry): void;
  onRemove(entry: ChecklistEntry): void;
  /** Rows above the entries. */
  children?: ReactNode;
}

export function ChecklistEditor({
  entries,
  getSourceLine,
  onSelect,
  onSave,
  onRemove,
  children,
}: ChecklistEditorProps) {
  const { t } = useI18n();
  const [editedEntry, setEditedEntry] = useState<ChecklistEntry | null>(null);
  return (
    <>
      <RowGroup>
        {children}
        {entries.map((entry) => (
          <ListRow
            key={entry.id}
            title={entry.label}
            leading={<Icon name="videocam-outline" color="textMuted" />}
            action={
              <IconButton
                icon="close-circle-outline"
                color="textMuted"
                label={t('brief.edit.remove', { name: entry.label })}
                onPress={() => onRemove(entry)}
              />
            }
            onPress={() => {
              onSelect?.(entry.id);
              setEditedEntry(entry);
            }}
          />
        ))}
        <ListRow
          title={t('brief.checklist.add')}
          leading={<Icon name="add" color="accentText" />}
          trailing={null}
          onPress={() => setEditedEntry({ id: createId(), label: '', topic: null })}
        />
      </RowGroup>
      {editedEntry && (
        <TextInputSheet
          title={t('brief.checklist.item')}
          label={t('brief.checklist.item')}
          isLabelHidden
          hint={getSourceLine?.(editedEntry.id)}
          initialValue={editedEntry.label}
          submitLabel={t('common.action.done')}
          maxLength={MAX_TITLE_LENGTH}
          onSubmit={(label) => {
            onSave({ ...editedEntry, label });
            setEditedEntry(null);
          }}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}
