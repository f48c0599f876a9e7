import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DarkTheme, DefaultTheme, NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { useMemo, type Ref } from 'react';

import { AccountBackgroundTasks } from '@/app/account';
import { BriefBackgroundTasks } from '@/app/brief';
import { RecordingRecovery } from '@/app/recorder';
import { SheetUnderlay } from '@/components/ui';
import { useI18n } from '@/hooks/use-i18n';
import { useTheme } from '@/hooks/use-theme';

import { RootNavigator } from './root-navigator';
import type { RootRoutes } from './routes';

export type NavigationRef = Ref<NavigationContainerRef<RootRoutes>>;

export function NavigationRoot({ navigationRef }: { navigationRef?: NavigationRef }) {
  const { direction } = useI18n();
  const { colors, colorScheme } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = colorScheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, colorScheme]);
  return (
    <NavigationContainer ref={navigationRef} theme={theme} direction={direction}>
      <BottomSheetModalProvider>
        <SheetUnderlay>
          <RootNavigator />
        </SheetUnderlay>
        <BriefBackgroundTasks />
        <RecordingRecovery />
        <AccountBackgroundTasks />
      </BottomSheetModalProvider>
    </NavigationContainer>
  );
}
