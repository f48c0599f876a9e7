import '@/global.css';

import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialog, ErrorBoundary, ToastHost } from '@/components/ui';
import { ServicesContext } from '@/hooks/use-services';
import type { Services } from '@/services/services';

import { AppearanceProvider } from './appearance-provider';
import { NavigationRoot, type NavigationRef } from './navigation/navigation-root';
import { createQueryClient } from './query-client';
import { StartupGate } from './startup-gate';

interface AppProps {
  services: Services;
  /** For an entry point that changes data from outside the screens. */
  queryClient?: QueryClient;
  navigationRef?: NavigationRef;
}

export function App({ services, queryClient, navigationRef }: AppProps) {
  const [client] = useState(() => queryClient ?? createQueryClient());
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={client}>
        <GestureHandlerRootView style={{ flex: 1 }}>
          <SafeAreaProvider>
            <KeyboardProvider>
              <services.MediaEngineHost />
              <AppearanceProvider>
                <ErrorBoundary>
                  <StartupGate>
                    <NavigationRoot navigationRef={navigationRef} />
                  </StartupGate>
                </ErrorBoundary>
                <ToastHost />
                <ConfirmDialog />
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}
