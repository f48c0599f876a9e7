import { CancelledError } from '@/lib/user-error';

import { createApiClient, parseApiUrl } from './api-client';
import { OfflineError } from './api-errors';

const CALLER = { token: 'secret', language: 'de' };
const QUOTA = { limitBytes: 300, usedBytes: 290, remainingBytes: 10 };
const UPLOAD = {
  params: { roomId: 'room-1' },
  body: { label: 'Slate' },
  file: { uri: 'file:///a.mp4', mimeType: 'video/mp4' },
};

const waitForAbort = ({ signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject));

function createClient(send, baseUrl = 'https://api.test') {
  const transport = { sendJson: jest.fn(send), sendMultipart: jest.fn(send) };
  return { transport, client: createApiClient({ baseUrl, transport }) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the bearer token and the language', async () => {
  const { client, transport } = createClient(async () => ({ status: 200, body: JSON.stringify(QUOTA) }));

  await client.call('getQuota', {}, CALLER);

  expect(transport.sendJson.mock.calls[0][0]).toMatchObject({
    url: 'https://api.test/quota',
    headers: { Authorization: 'Bearer secret', 'Accept-Language': 'de' },
  });
});

test('rejects with the refusal and its message', async () => {
  const { client } = createClient(async () => ({
    status: 429,
    body: '{"error":{"code":"rate_limited","retryAfterSec":61}}',
  }));

  await expect(client.call('getQuota', {}, CALLER)).rejects.toMatchObject({
    messageKey: 'account.refusal.rate_limited',
    parameters: { count: 2 },
  });
});

test('treats a refusal code of a newer server as an internal error', async () => {
  const { client } = createClient(async () => ({ status: 403, body: '{"error":{"code":"future_code"}}' }));

  await expect(client.call('getQuota', {}, CALLER)).rejects.toMatchObject({ refusal: { code: 'internal_error' } });
});

test('treats a captive portal’s page as offline', async () => {
  const { client } = createClient(async () => ({ status: 200, body: '<html>Join the Wi-Fi</html>' }));

  await expect(client.call('getQuota', {}, CALLER)).rejects.toBeInstanceOf(OfflineError);
});

test('treats a request without a response for 15 s as offline', async () => {
  const { client } = createClient(waitForAbort);
  const result = client.call('getQuota', {}, CALLER).catch((error) => error);

  jest.advanceTimersByTime(15_000);

  expect(await result).toBeInstanceOf(OfflineError);
});

test('keeps a slow upload going while it makes progress', () => {
  const { client, transport } = createClient(waitForAbort);
  void client.call('uploadVideo', UPLOAD, CALLER);
  const [{ onProgress, signal }] = transport.sendMultipart.mock.calls[0];

  for (const fraction of [0.2, 0.4, 0.6]) {
    jest.advanceTimersByTime(40_000);
    onProgress(fraction);
  }

  expect(signal.aborted).toBe(false);
});

test('treats an upload without progress for 45 s as offline', async () => {
  const { client } = createClient(waitForAbort);
  const result = client.call('uploadVideo', UPLOAD, CALLER).catch((error) => error);

  jest.advanceTimersByTime(45_000);

  expect(await result).toBeInstanceOf(OfflineError);
});

test('cancelRequests cancels an upload in flight', async () => {
  const { client } = createClient(waitForAbort);
  const result = client.call('uploadVideo', UPLOAD, CALLER);

  client.cancelRequests();

  await expect(result).rejects.toBeInstanceOf(CancelledError);
});

test('says so when the build has no server', async () => {
  const { client } = createClient(waitForAbort, null);

  await expect(client.call('getQuota', {}, CALLER)).rejects.toMatchObject({ messageKey: 'account.error.noServer' });
});

test.each([
  ['https://api.test/', 'https://api.test'],
  ['http://api.test', null],
  [undefined, null],
])('parseApiUrl turns %s into %s', (url, expectedUrl) => {
  expect(parseApiUrl(url)).toBe(expectedUrl);
});
