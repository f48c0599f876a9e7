import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';

import type { TestAccount } from './client';

const BOUNDARY = 'test-boundary';

/** Starts a video upload of unstated length whose file the caller writes chunk by chunk. */
export function openUpload(url: string, account: TestAccount, roomId: string) {
  const request = createRequest(`${url}/rooms/${roomId}/videos`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.token}`, 'Content-Type': `multipart/form-data; boundary=${BOUNDARY}` },
  });
  // These tests break connections on purpose, and assert on `write` and `responseBody` instead.
  request.on('error', () => {});
  request.write(`--${BOUNDARY}\r\nContent-Disposition: form-data; name="file"; filename="upload.mp4"\r\n\r\n`);
  const closed = new Promise<false>((resolve) => request.once('close', () => resolve(false)));

  return {
    responseBody: new Promise((resolve) => request.once('response', (response) => resolve(json(response)))),
    /** Resolves with whether the connection took the chunk. */
    write: (chunk: Uint8Array) =>
      Promise.race([closed, new Promise<boolean>((resolve) => request.write(chunk, (error) => resolve(!error)))]),
    finish: () => request.end(`\r\n--${BOUNDARY}--\r\n`),
    abort: () => request.destroy(),
  };
}
