import '@expo/metro-runtime';

import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import type { RootRoutes } from '@/app/navigation/routes';
import { createQueryClient } from '@/app/query-client';

import { createPreviewControls } from './preview-controls';
import { createBrowserServices } from './stand-ins';

/** A browser scrolls clipped containers to a field that is focused or typed in, which displaces a sheet that is sliding in. */
function keepSheetsInPosition(): void {
  function resetScroll({ target }: Event) {
    if (!(target instanceof HTMLElement) || !target.querySelector('[role=dialog]')) return;
    if (getComputedStyle(target).overflowY === 'hidden') target.scrollTop = 0;
  }
  document.addEventListener('scroll', resetScroll, { capture: true });
}

const PHONE_BEHAVIOR_CSS = `
  /* A phone keeps a covered screen laid out. Under display: none, FlashList measures rows as empty and mounts them all. */
  [aria-hidden="true"][style*="display: none"] { display: flex !important; visibility: hidden; content-visibility: hidden; }
  /* A browser takes an empty field for left-to-right, whatever the language of its placeholder. */
  :placeholder-shown { direction: inherit; }
`;

async function startPreview(): Promise<void> {
  const props = {
    services: await createBrowserServices(),
    queryClient: createQueryClient(),
    navigationRef: createNavigationContainerRef<RootRoutes>(),
  };
  window.sidelight = createPreviewControls(props);
  registerRootComponent(() => createElement(App, props));
}

keepSheetsInPosition();
document.head.append(Object.assign(document.createElement('style'), { textContent: PHONE_BEHAVIOR_CSS }));
void startPreview();
