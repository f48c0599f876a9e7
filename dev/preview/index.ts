import '@expo/metro-runtime';

import { createNavigationContainerRef } from '@react-navigation/native';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '@/app/app';
import type { RootRoutes } from '@/app/navigation/routes';
import { createQueryClient } from '@/app/query-client';

import { createPreviewControls } from './preview-controls';
import { createBrowserServices } from './stand-ins';

/** A browser scrolls `overflow: hidden` to reveal a field or a button, which displaces a sheet that is sliding in. */
function keepSheetsInPosition(): void {
  function clipAncestors(element: Element) {
    for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
      if (getComputedStyle(ancestor).overflow === 'hidden') ancestor.style.overflow = 'clip';
    }
  }
  const observer = new MutationObserver(() => document.querySelectorAll('[role=dialog]').forEach(clipAncestors));
  observer.observe(document.body, { childList: true, subtree: true });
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
