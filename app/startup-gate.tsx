import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery } from '@tanstack/react-query';
import { loadAsync } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui';
import { useServices } from '@/hooks/use-services';
import { useSettings } from '@/hooks/use-settings';
import { UserError } from '@/lib/user-error';

import { prepareStorage } from './prepare-storage';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...Ionicons.font,
};

void preventAutoHideAsync();

/** Keeps the splash screen up until the fonts, the settings and the database are ready. */
export function StartupGate({ children }: { children: ReactNode }) {
  const services = useServices();
  const { isPending, error, refetch } = useQuery({
    queryKey: ['startup'],
    queryFn: () => Promise.all([loadAsync(FONTS), useSettings.persist.rehydrate(), prepareStorage(services)]),
    // A static query never reruns once it has succeeded, not even when every query is invalidated.
    staleTime: 'static',
  });

  useEffect(() => {
    if (error) console.warn(error);
    if (!isPending) hide();
  }, [isPending, error]);

  if (isPending) return null;
  if (!error) return children;
  return (
    <View className="flex-1 px-4">
      <ErrorState error={new UserError('common.error.startup')} onRetry={refetch} />
    </View>
  );
}
