import { Router } from 'express';

import type { ServerContext } from '@/server/context';
import { RefusalError } from '@/server/http/refusal-error';
import { HOUR_MS } from '@/shared/units';

/**
 * Returns a URL at which the owner of the file `key` can read it without a bearer token, which a media element cannot
 * send. The URL is constant within an hour, so that a refetched list does not restart a player.
 */
export function createSignedMediaUrl({ config, signer }: ServerContext, key: string): string {
  const expiresAtMs = (Math.floor(Date.now() / HOUR_MS) + 2) * HOUR_MS;
  return `${config.PUBLIC_BASE_URL}/media/${expiresAtMs}/${signer.sign(['media', key, expiresAtMs])}/${key}`;
}

export function createSignedMediaRouter({ signer, mediaStore }: ServerContext) {
  return Router().get('/media/:expiresAtMs/:signature/:key', (request, response) => {
    const { key, signature } = request.params;
    const expiresAtMs = Number(request.params.expiresAtMs);
    const isValid = expiresAtMs > Date.now() && signer.verify(['media', key, expiresAtMs], signature);
    if (!isValid) throw new RefusalError({ code: 'not_found' });
    response.set('Cross-Origin-Resource-Policy', 'cross-origin');
    mediaStore.send(response, key);
  });
}
