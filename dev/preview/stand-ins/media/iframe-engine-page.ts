import type { OpenEnginePage } from '@/services/media/engine-connection';
import { ENGINE_PAGE_HTML } from '@/services/media/generated/engine-page';

const WEB_VIEW_SCRIPT =
  "<script>ReactNativeWebView = { postMessage: (text) => parent.postMessage(text, '*') }</script>";

/** Runs the engine in a hidden iframe, which stands in for the phone's WebView. */
export const openIframePage: OpenEnginePage = ({ onMessage }) => {
  const srcdoc = ENGINE_PAGE_HTML.replace('<body>', `<body>${WEB_VIEW_SCRIPT}`);
  const iframe = Object.assign(document.createElement('iframe'), { srcdoc, hidden: true, title: 'Media engine' });
  const receiveMessage = ({ source, data }: MessageEvent<string>) => source === iframe.contentWindow && onMessage(data);
  window.addEventListener('message', receiveMessage);
  document.body.append(iframe);
  return {
    postMessage: (text) => iframe.contentWindow?.postMessage(text, '*'),
    close() {
      window.removeEventListener('message', receiveMessage);
      iframe.remove();
    },
  };
};
