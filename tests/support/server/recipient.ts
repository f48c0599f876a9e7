import { SEED_PIN } from '@/dev/server/seed';

import { createAddressHeader } from './client';

/** Returns a recipient of the room at `link`, with an address and a cookie of its own. */
export function createRecipient(link: string) {
  const headers: Record<string, string> = createAddressHeader();

  async function request(path: string, init: RequestInit & { headers?: Record<string, string> }) {
    const response = await fetch(link + path, {
      ...init,
      redirect: 'manual',
      headers: { ...headers, ...init.headers },
    });
    const [cookie] = response.headers.get('Set-Cookie')?.split(';') ?? [];
    if (cookie) headers.Cookie = cookie;
    const bytes = Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, bytes, getText: () => bytes.toString() };
  }

  return {
    headers,
    get: (path = '', extraHeaders: Record<string, string> = {}) => request(path, { headers: extraHeaders }),
    post: (path: string, body: object) =>
      request(path, { method: 'POST', headers: { 'Content-Type': 'application/json' }, body: JSON.stringify(body) }),
    enterPin: (pin = SEED_PIN) => request('', { method: 'POST', body: new URLSearchParams({ pin }) }),
  };
}

export async function enterRoom(link: string) {
  const recipient = createRecipient(link);
  const { status } = await recipient.enterPin();
  if (status !== 303) throw new Error(`Entering the PIN returned status ${status}`);
  return recipient;
}
