import '@expo/metro-runtime';

import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import type { RootRoutes } from '@/app/navigation/routes';
import { createQueryClient } from '@/app/query-client';

import { createPreviewControls } from './preview-controls';
import { createBrowserServices } from './stand-ins';

/** A browser scrolls clipped containers to a field that gets focus, which would displace a sheet that is sliding in. */
function disableScrollOnFocus(): void {
  const { focus } = HTMLElement.prototype;
  HTMLElement.prototype.focus = function (options) {
    focus.call(this, { ...options, preventScroll: true });
  };
}

/** A phone keeps a covered screen laid out. Under `display: none`, FlashList measures rows as empty and mounts them all. */
function keepCoveredScreensLaidOut(): void {
  const textContent =
    '[aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; content-visibility: hidden; }';
  document.head.append(Object.assign(document.createElement('style'), { textContent }));
}

async function startPreview(): Promise<void> {
  const props = {
    services: await createBrowserServices(),
    queryClient: createQueryClient(),
    navigationRef: createNavigationContainerRef<RootRoutes>(),
  };
  window.sidelight = createPreviewControls(props);
  registerRootComponent(() => createElement(App, props));
}

disableScrollOnFocus();
keepCoveredScreensLaidOut();
void startPreview();
