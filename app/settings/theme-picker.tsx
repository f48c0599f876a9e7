import { View } from 'react-native';

import { mergeClassNames, Text, Touchable } from '@/components/ui';
import { COLORS, type ColorScheme } from '@/constants/design-tokens';
import { useI18n } from '@/hooks/use-i18n';
import { THEME_PREFERENCES, updateSettings, useSettings } from '@/hooks/use-settings';

const PREVIEW_SCHEMES = { system: ['light', 'dark'], light: ['light'], dark: ['dark'] } as const;

/** A miniature screen: a title, a card and the primary button. */
function ScreenPreview({ colorScheme }: { colorScheme: ColorScheme }) {
  const colors = COLORS[colorScheme];
  return (
    <View className="flex-1 gap-1.5 p-2" style={{ backgroundColor: colors.background }}>
      <View className="h-1.5 w-1/2 rounded-full" style={{ backgroundColor: colors.text }} />
      <View className="flex-1 rounded" style={{ backgroundColor: colors.border }} />
      <View className="h-2.5 rounded" style={{ backgroundColor: colors.primary }} />
    </View>
  );
}

export function ThemePicker() {
  const { t } = useI18n();
  const chosenTheme = useSettings((settings) => settings.theme);
  return (
    <View role="radiogroup" aria-label={t('settings.theme.title')} className="flex-row gap-1.5 p-2.5">
      {THEME_PREFERENCES.map((theme) => {
        const isSelected = theme === chosenTheme;
        const label = t(`settings.theme.${theme}`);
        return (
          <Touchable
            key={theme}
            role="radio"
            aria-checked={isSelected}
            label={label}
            className="shrink grow basis-auto items-center gap-1"
            onPress={() => updateSettings({ theme })}
          >
            <View
              className={mergeClassNames(
                'w-20 rounded-card border-2 p-0.5',
                isSelected ? 'border-accent' : 'border-transparent',
              )}
            >
              <View className="h-[72px] flex-row overflow-hidden rounded-xl border border-border">
                {PREVIEW_SCHEMES[theme].map((colorScheme) => (
                  <ScreenPreview key={colorScheme} colorScheme={colorScheme} />
                ))}
              </View>
            </View>
            <Text
              variant="secondary"
              weight={isSelected ? 'bold' : 'medium'}
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.5}
              className="max-w-full text-center"
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
