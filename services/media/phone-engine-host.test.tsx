import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createWebViewHost } from './phone-engine-host';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const findWebViews = () => screen.UNSAFE_queryAllByType('WebView');

async function renderOpenPage(readHtml = async () => '<p>Engine</p>') {
  const { openPage, MediaEngineHost } = createWebViewHost(readHtml);
  const listener = { onMessage: jest.fn(), onTerminated: jest.fn() };
  render(<MediaEngineHost />);
  const page = await act(async () => openPage(listener));
  return { page, listener };
}

test('mounts no WebView before the first request', () => {
  const { MediaEngineHost } = createWebViewHost(async () => '<p>Engine</p>');

  render(<MediaEngineHost />);

  expect(findWebViews()).toEqual([]);
});

test('passes the messages of the page on', async () => {
  const { listener } = await renderOpenPage();

  fireEvent(findWebViews()[0], 'message', { nativeEvent: { data: '{}' } });

  expect(listener.onMessage).toHaveBeenCalledWith('{}');
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reports %s as the end of the page',
  async (eventName) => {
    const { listener } = await renderOpenPage();

    fireEvent(findWebViews()[0], eventName);

    expect(listener.onTerminated).toHaveBeenCalled();
  },
);

test('unmounts the WebView of a closed page', async () => {
  const { page } = await renderOpenPage();

  act(() => page.close());

  expect(findWebViews()).toEqual([]);
});

test('reports an unreadable asset as the end of the page', async () => {
  const { listener } = await renderOpenPage(() => Promise.reject(new Error('ENOENT')));

  expect(listener.onTerminated).toHaveBeenCalled();
});
