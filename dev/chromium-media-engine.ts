import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import type { Browser, Page } from '@playwright/test';

import { bundleEnginePage } from '@/media-engine/bundle';
import type { FileStore } from '@/services/core/file-store';
import type { OpenEnginePage } from '@/services/media/engine-connection';
import { createMediaEngine } from '@/services/media/media-engine';

import { portableBase64 } from './portable-base64';

/**
 * Relays messages between Node and the engine, whose own page may not use the network. Each direction keeps its order.
 * HTTP costs less than the DevTools protocol, and a Blob body keeps the data out of Playwright's events.
 */
const RELAY_PAGE_HTML = `<!doctype html><body><script type="module">
  let posting = Promise.resolve();
  window.postToNode = (text) => {
    posting = posting.then(() => fetch('messages', { method: 'POST', body: new Blob([text]) }));
  };
  const { body } = await fetch('messages');
  document.body.append(Object.assign(document.createElement('iframe'), { src: 'engine' }));
  let partialLine = '';
  for await (const text of body.pipeThrough(new TextDecoderStream())) {
    const lines = text.split('\\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop();
    for (const data of lines) frames[0].dispatchEvent(new MessageEvent('message', { data }));
  }
</script>`;

const WEB_VIEW_SCRIPT = 'window.ReactNativeWebView = { postMessage: (text) => parent.postToNode(text) }';

interface ChromiumEngineOptions {
  /** Called for each new page before the engine loads in it. */
  preparePage?(page: Page): Promise<unknown>;
}

/** Serves the engine and its messages on a loopback port, under a random path that only the page is given. */
function createRelayServer(engineHtml: string, onMessage: (text: string) => void) {
  const basePath = `/${randomUUID()}/`;
  const htmlByPath = new Map([
    [basePath, RELAY_PAGE_HTML],
    [`${basePath}engine`, engineHtml],
  ]);
  let messageStream: ServerResponse | undefined;
  const server = createServer((request, response) => {
    if (request.url !== `${basePath}messages`) {
      const html = htmlByPath.get(request.url ?? '');
      response.writeHead(html ? 200 : 404, { 'Content-Type': 'text/html' }).end(html);
    } else if (request.method === 'POST') {
      buffer(request).then(
        (body) => {
          response.writeHead(204).end();
          onMessage(body.toString());
        },
        () => response.destroy(),
      );
    } else {
      messageStream = response.writeHead(200, {
        'Content-Type': 'application/octet-stream',
        'Cache-Control': 'no-store',
      });
      messageStream.flushHeaders();
    }
  });
  const listening = once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    getUrl: () => listening.then(() => `http://127.0.0.1:${(server.address() as AddressInfo).port}${basePath}`),
    // A message is JSON, which holds no line break.
    postMessage: (text: string) => void messageStream?.write(`${text}\n`),
    close: () => server.close().closeAllConnections(),
  };
}

/** Returns the app's media engine with a page of `browser` in place of the phone's WebView. */
export function createChromiumMediaEngine(
  browser: Browser,
  files: FileStore,
  { preparePage }: ChromiumEngineOptions = {},
) {
  const engineHtml = bundleEnginePage();

  const openPage: OpenEnginePage = ({ onMessage, onTerminated }) => {
    const server = createRelayServer(engineHtml, onMessage);
    const pagePromise = browser.newPage();

    async function loadEngine(): Promise<void> {
      const page = await pagePromise;
      page.on('crash', onTerminated).on('close', onTerminated);
      await page.addInitScript(WEB_VIEW_SCRIPT);
      await preparePage?.(page);
      await page.goto(await server.getUrl(), { waitUntil: 'commit' });
    }

    loadEngine().catch(onTerminated);
    return {
      postMessage: server.postMessage,
      close() {
        server.close();
        // Closing fails only if the page or the browser is already gone.
        pagePromise.then((page) => page.close()).catch(() => {});
      },
    };
  };

  return createMediaEngine({ files, openPage, base64: portableBase64 });
}
