import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { QueryClient } from '@tanstack/react-query';

import type { RootRoutes } from '@/app/navigation/routes';
import * as schema from '@/db/schema';
import { loadSampleData } from '@/dev/sample-data';
import { updateSettings } from '@/hooks/use-settings';
import * as userErrors from '@/lib/user-error';

import { createFontScaleSetter } from './font-scale';
import type { createBrowserServices } from './stand-ins';

interface PreviewParts {
  services: Awaited<ReturnType<typeof createBrowserServices>>;
  queryClient: QueryClient;
  navigationRef: NavigationContainerRefWithCurrent<RootRoutes>;
}

/** Returns the object at `window.sidelight`, through which the browser's console and tests set the preview up. */
export function createPreviewControls({ services, queryClient, navigationRef }: PreviewParts) {
  const refreshQueries = () => queryClient.invalidateQueries();
  return {
    services,
    schema,
    userErrors,
    navigationRef,
    updateSettings,
    setFontScale: createFontScaleSetter(),
    refreshQueries,
    countLoadingVideoFrames: () => queryClient.isFetching({ queryKey: ['videoFrame'] }),
    async loadSampleData() {
      await loadSampleData(services);
      await refreshQueries();
    },
  };
}

declare global {
  interface Window {
    sidelight: ReturnType<typeof createPreviewControls>;
  }
}
