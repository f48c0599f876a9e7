import { createRef, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { create } from 'zustand';

import { createId } from '@/lib/id';

import type { EnginePageListener, OpenEnginePage } from './engine-connection';

/** WebCodecs needs a secure context, so the engine's page gets this address. Nothing is requested from it. */
const ENGINE_PAGE_URL = 'https://localhost/';

interface PageState extends EnginePageListener {
  id: string;
  source: { html: string; baseUrl: string };
  webViewRef: RefObject<WebView | null>;
}

// The system suspends a WebView that is detached or has no size.
const styles = StyleSheet.create({
  hidden: { position: 'absolute', width: 1, height: 1, opacity: 0.01, overflow: 'hidden', pointerEvents: 'none' },
});

/** Returns a component that holds a WebView of the engine while a page is open, and the function that opens one. */
export function createWebViewHost(readHtml: () => Promise<string>) {
  const usePage = create<{ page: PageState | null }>(() => ({ page: null }));

  const openPage: OpenEnginePage = (listener) => {
    const webViewRef = createRef<WebView>();
    let isClosed = false;
    readHtml().then((html) => {
      const source = { html, baseUrl: ENGINE_PAGE_URL };
      if (!isClosed) usePage.setState({ page: { ...listener, id: createId(), source, webViewRef } });
    }, listener.onTerminated);
    return {
      postMessage: (text) => webViewRef.current?.postMessage(text),
      close() {
        isClosed = true;
        usePage.setState({ page: null });
      },
    };
  };

  function MediaEngineHost() {
    const { page } = usePage();
    if (!page) return null;
    const { id, source, webViewRef, onMessage, onTerminated } = page;
    return (
      <View style={styles.hidden} aria-hidden>
        <WebView
          // Android cannot reuse a WebView whose process has ended.
          key={id}
          ref={webViewRef}
          source={source}
          onMessage={({ nativeEvent }) => onMessage(nativeEvent.data)}
          onContentProcessDidTerminate={onTerminated}
          onRenderProcessGone={onTerminated}
          onError={onTerminated}
        />
      </View>
    );
  }

  return { openPage, MediaEngineHost };
}
