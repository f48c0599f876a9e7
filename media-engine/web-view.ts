/** react-native-webview defines this global, and every other host of the page does the same. */
declare const ReactNativeWebView: { postMessage(text: string): void };

export const postToHost = (text: string) => ReactNativeWebView.postMessage(text);

export function listenToHost(onMessage: (text: string) => void): void {
  // Android dispatches the event on the document without bubbling, and iOS on the window. Capturing receives both.
  window.addEventListener('message', ({ data }) => onMessage(data), { capture: true });
}
