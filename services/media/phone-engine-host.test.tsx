import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createWebViewHost } from './phone-engine-host';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const findWebViews = () => screen.UNSAFE_queryAllByType('WebView');

function renderOpenPage() {
  const { openPage, MediaEngineHost } = createWebViewHost('<p>Engine</p>');
  const listener = { onMessage: jest.fn(), onTerminated: jest.fn() };
  const page = openPage(listener);
  render(<MediaEngineHost />);
  return { page, listener };
}

test('mounts no WebView before the first request', () => {
  const { MediaEngineHost } = createWebViewHost('<p>Engine</p>');

  render(<MediaEngineHost />);

  expect(findWebViews()).toEqual([]);
});

test('passes the messages of the page on', () => {
  const { listener } = renderOpenPage();

  fireEvent(findWebViews()[0], 'message', { nativeEvent: { data: '{}' } });

  expect(listener.onMessage).toHaveBeenCalledWith('{}');
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])('reports %s as the end of the page', (eventName) => {
  const { listener } = renderOpenPage();

  fireEvent(findWebViews()[0], eventName);

  expect(listener.onTerminated).toHaveBeenCalled();
});

test('unmounts the WebView of a closed page', () => {
  const { page } = renderOpenPage();

  act(() => page.close());

  expect(findWebViews()).toEqual([]);
});
