import { ActivityIndicator, View } from 'react-native';

import { Icon, ListRow, Text } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';
import type { ModelState } from '@/lib/language/models';
import { LANGUAGE_NAMES, type Language } from '@/locales/languages';

function StateIcon({ state }: { state: ModelState }) {
  const { colors } = useTheme();
  if (state === 'downloading') return <ActivityIndicator aria-hidden color={colors.accentText} />;
  if (state === 'ready') return <Icon name="checkmark-circle" size={22} color="success" />;
  if (state === 'failed') return <Icon name="alert-circle" size={22} color="danger" />;
  if (state === 'absent') return <Icon name="arrow-down-circle-outline" size={22} color="accentText" />;
  return <Icon name="remove-circle-outline" size={22} color="textMuted" />;
}

function LanguageTile({ lang }: { lang: Language }) {
  return (
    <View aria-hidden className="h-9 w-9 items-center justify-center rounded-[10px] bg-surfaceMuted">
      <Text variant="secondary" weight="bold" maxFontSizeMultiplier={1.2}>
        {lang.replace(/-.*/, '').toUpperCase()}
      </Text>
    </View>
  );
}

export function ModelRow({ lang, state, onPress }: { lang: Language; state: ModelState; onPress?(): void }) {
  const { t } = useI18n();
  // The download arrow reads as a button, so only a row that can be pressed shows it.
  const showsIcon = state !== 'absent' || onPress !== undefined;
  return (
    <ListRow
      title={LANGUAGE_NAMES[lang]}
      subtitle={t(`editor.models.state.${state}`)}
      leading={<LanguageTile lang={lang} />}
      trailing={showsIcon && <StateIcon state={state} />}
      onPress={onPress}
    />
  );
}
