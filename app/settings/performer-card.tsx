import { useState } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '@/app/navigation/stack';
import { Icon, ListRow, Text, TextInputSheet, ThemeScope, Touchable } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useLocalMutation } from '@/hooks/use-local-data';
import { updateSettings, useSettings } from '@/hooks/use-settings';
import { MAX_TITLE_LENGTH } from '@/shared/input-limits';

function Monogram({ name }: { name: string }) {
  const initial = name.match(/\p{L}\p{M}*/u)?.[0];
  return (
    <View className="h-14 w-14 items-center justify-center rounded-full bg-accent">
      {initial ? (
        <Text variant="title" color="onAccent" maxFontSizeMultiplier={1.2} className="uppercase">
          {initial}
        </Text>
      ) : (
        <Icon name="person" size={26} color="onAccent" />
      )}
    </View>
  );
}

/** The performer's name, which it edits, and the way to the other details. */
export function PerformerCard() {
  const { t } = useI18n();
  const { navigate } = useRootNavigation();
  const performerName = useSettings((settings) => settings.performerName);
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);
  const save = useLocalMutation((_, name: string) => updateSettings({ performerName: name }), {
    onSuccess: closeSheet,
  });
  const title = t('settings.name.title');
  const shownName = performerName || t('settings.name.unset');
  return (
    <>
      <ThemeScope colorScheme="dark" className="overflow-hidden rounded-sheet bg-featured">
        <Touchable
          label={`${title}, ${shownName}`}
          feedback="highlight"
          className="flex-row items-center gap-3.5 p-4"
          onPress={() => setIsEditing(true)}
        >
          <Monogram name={performerName} />
          <View className="flex-1 items-start">
            <Text variant="secondary" color="textMuted" className="max-w-full">
              {title}
            </Text>
            <Text variant="title" numberOfLines={2} maxFontSizeMultiplier={1.5} className="max-w-full">
              {shownName}
            </Text>
          </View>
          <Icon name="create-outline" color="textMuted" />
        </Touchable>
        <View className="border-t border-onScrim/10 px-0.5">
          <ListRow
            title={t('settings.details.title')}
            subtitle={t('settings.details.subtitle')}
            onPress={() => navigate('PerformerDetails')}
          />
        </View>
      </ThemeScope>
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
