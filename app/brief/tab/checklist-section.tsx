import { useState } from 'react';
import { View } from 'react-native';

import { ChecklistEditor } from '@/app/brief/fields/checklist-editor';
import { formatChecklistItem } from '@/app/brief/fields/field-format';
import { ChecklistAttachmentButton } from '@/app/presentation';
import { Button, CheckboxRow, ProgressBar, RowGroup, Section, Text } from '@/components/ui';
import { listChecklistItems, setChecklistItemDone } from '@/db/requirements';
import type { ChecklistItem } from '@/db/schema';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation, useLocalQuery } from '@/hooks/use-local-data';
import type { ChecklistEntry, ReviewValues } from '@/lib/review/review-values';

function TickableChecklist({ items, values }: { items: ChecklistItem[]; values: ReviewValues }) {
  const i18n = useI18n();
  const { t } = i18n;
  const toggle = useLocalMutation(({ database }, item: ChecklistItem) =>
    setChecklistItemDone(database, item.id, !item.done),
  );
  const doneCount = items.filter(({ done }) => done).length;
  const progressText = t('brief.checklist.progress', { done: doneCount, total: items.length });
  return (
    <RowGroup>
      <View className="flex-row items-center gap-3 px-3.5 py-3">
        <View className="flex-1">
          <ProgressBar label={progressText} fraction={doneCount / items.length} color="success" />
        </View>
        <Text aria-hidden variant="secondary" weight="semibold" color="textMuted" isTabular className="shrink">
          {progressText}
        </Text>
      </View>
      {items.map((item) => (
        <CheckboxRow
          key={item.id}
          title={formatChecklistItem(item, values, i18n)}
          value={item.done}
          action={item.kind === 'custom' ? <ChecklistAttachmentButton item={item} /> : undefined}
          onChange={() => toggle.mutate(item)}
        />
      ))}
    </RowGroup>
  );
}

interface ChecklistSectionProps {
  projectId: string;
  values: ReviewValues;
  onChange(entries: ChecklistEntry[]): void;
}

export function ChecklistSection({ projectId, values, onChange }: ChecklistSectionProps) {
  const entries = values.checklist;
  const { t } = useI18n();
  const items = useLocalQuery(['checklistItems', projectId], (database) => listChecklistItems(database, projectId));
  const [isEditing, setIsEditing] = useState(false);

  function saveEntry(entry: ChecklistEntry) {
    const isNew = !entries.some(({ id }) => id === entry.id);
    onChange(isNew ? [...entries, entry] : entries.map((other) => (other.id === entry.id ? entry : other)));
  }

  const editButton = (
    <Button
      label={t(isEditing ? 'common.action.done' : 'common.action.edit')}
      variant="plain"
      size="small"
      className="-my-3 -me-2 px-2"
      onPress={() => setIsEditing(!isEditing)}
    />
  );
  return (
    <Section title={t('brief.checklist.title')} trailing={items.length > 0 && editButton}>
      {isEditing || items.length === 0 ? (
        <ChecklistEditor
          entries={entries}
          onSave={saveEntry}
          onRemove={(entry) => onChange(entries.filter(({ id }) => id !== entry.id))}
        />
      ) : (
        <TickableChecklist items={items} values={values} />
      )}
    </Section>
  );
}
