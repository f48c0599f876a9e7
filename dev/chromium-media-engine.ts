import type { Browser, CDPSession, Page } from '@playwright/test';

import { ENGINE_PAGE_URL } from '@/lib/media/protocol';
import { bundleEnginePage } from '@/media-engine/bundle';
import type { FileStore } from '@/services/core/file-store';
import type { OpenEnginePage } from '@/services/media/engine-connection';
import { createMediaEngine } from '@/services/media/media-engine';

import { portableBase64 } from './portable-base64';

const BINDING_NAME = 'postEngineMessage';

interface ChromiumEngineOptions {
  /** Called for each new page before the engine loads in it. */
  preparePage?(page: Page): Promise<unknown>;
}

/** Returns the app's media engine with a page of `browser` in place of the phone's WebView. */
export function createChromiumMediaEngine(
  browser: Browser,
  files: FileStore,
  { preparePage }: ChromiumEngineOptions = {},
) {
  const html = bundleEnginePage();

  // Messages travel as in react-native-webview: a string binding one way, and an evaluated script the other.
  const openPage: OpenEnginePage = ({ onMessage, onTerminated }) => {
    const pagePromise = browser.newPage();
    let session: CDPSession | undefined;

    async function loadEngine(): Promise<void> {
      const page = await pagePromise;
      page.on('crash', onTerminated).on('close', onTerminated);
      await page.route('**', (route) => route.fulfill({ contentType: 'text/html', body: html }));
      await page.addInitScript(`window.ReactNativeWebView = { postMessage: (text) => ${BINDING_NAME}(text) }`);
      await preparePage?.(page);
      session = await page.context().newCDPSession(page);
      session.on('Runtime.bindingCalled', ({ payload }) => onMessage(payload));
      await session.send('Runtime.enable');
      await session.send('Runtime.addBinding', { name: BINDING_NAME });
      await page.goto(ENGINE_PAGE_URL);
    }

    loadEngine().catch(onTerminated);
    return {
      postMessage(text) {
        const expression = `window.dispatchEvent(new MessageEvent('message', ${JSON.stringify({ data: text })}))`;
        session?.send('Runtime.evaluate', { expression }).catch(onTerminated);
      },
      // Closing fails only if the page or the browser is already gone.
      close: () => void pagePromise.then((page) => page.close()).catch(() => {}),
    };
  };

  return createMediaEngine({ files, openPage, base64: portableBase64 });
}
