import { useState } from 'react';

import { ListRow, TextInputSheet } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { updateSettings, useSettings } from '@/hooks/use-settings';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';

export function NameRow() {
  const { t } = useI18n();
  const performerName = useSettings((settings) => settings.performerName);
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  const save = useLocalMutation((_, name: string) => updateSettings({ performerName: name }), {
    onSuccess: closeSheet,
  });
  const title = t('settings.name.title');
  return (
    <>
      <ListRow
        icon="person-outline"
        title={title}
        subtitle={performerName || t('settings.name.unset')}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextInputSheet
          allowsEmpty
          isLabelHidden
          title={title}
          label={title}
          hint={t('settings.name.hint')}
          autoCapitalize="words"
          autoComplete="name"
          maxLength={MAX_TITLE_LENGTH}
          initialValue={performerName}
          onSubmit={save.mutate}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
