import { Asset } from 'expo-asset';

import type { OpenEnginePage } from '@/services/media/engine-connection';
import enginePage from '@/services/media/generated/engine-page.html';

const WEB_VIEW_SCRIPT =
  "<script>ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') }</script>";

async function readEnginePage(): Promise<string> {
  const response = await fetch(Asset.fromModule(enginePage).uri);
  return (await response.text()).replace('<body>', `<body>${WEB_VIEW_SCRIPT}`);
}

/** Runs the engine in a hidden iframe, which stands in for the phone's WebView. */
export const openIframePage: OpenEnginePage = ({ onMessage, onTerminated }) => {
  const iframe = Object.assign(document.createElement('iframe'), { hidden: true, title: 'Media engine' });
  const receiveMessage = ({ source, data }: MessageEvent<string>) => source === iframe.contentWindow && onMessage(data);
  window.addEventListener('message', receiveMessage);
  let isClosed = false;
  readEnginePage().then((html) => {
    if (!isClosed) document.body.append(Object.assign(iframe, { srcdoc: html }));
  }, onTerminated);
  return {
    postMessage: (text) => iframe.contentWindow?.postMessage(text, '*'),
    close() {
      isClosed = true;
      window.removeEventListener('message', receiveMessage);
      iframe.remove();
    },
  };
};
