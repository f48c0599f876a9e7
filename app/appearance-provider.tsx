import { useLocales } from 'expo-localization';
import { useEffect, useMemo, type ReactNode } from 'react';
import { useColorScheme, View } from 'react-native';

import { ThemeScope } from '@/components/ui';
import { createI18n, I18nContext } from '@/hooks/use-i18n';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { getLanguageCode, matchLanguage } from '@/locales/languages';

function useDeviceI18n() {
  const deviceLocales = useLocales();
  const chosenLanguage = useSettings((settings) => settings.language);
  const language = chosenLanguage ?? matchLanguage(deviceLocales.map(({ languageTag }) => languageTag));
  const { languageTag, regionCode } = deviceLocales[0];
  // After a change of language, month names follow it while the device's region still decides their order.
  const usesDeviceLocale = !chosenLanguage || getLanguageCode(chosenLanguage) === getLanguageCode(languageTag);
  const locale = usesDeviceLocale ? languageTag : [getLanguageCode(language), regionCode].filter(Boolean).join('-');
  return useMemo(() => createI18n(language, locale), [language, locale]);
}

/** Applies the theme and the language from the settings, or else from the device. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const { system } = useServices();
  const i18n = useDeviceI18n();
  const theme = useSettings((settings) => settings.theme);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  useEffect(() => system.setTheme(theme), [system, theme]);
  return (
    <I18nContext value={i18n}>
      <ThemeScope colorScheme={theme === 'system' ? systemColorScheme : theme} className="flex-1">
        <View className="flex-1 bg-background" style={{ direction: i18n.direction }}>
          {children}
        </View>
      </ThemeScope>
    </I18nContext>
  );
}
