// The page's inline script. The engine is gzipped, because its WebAssembly would make the page 3 MB.
import { fromBase64 } from '@exodus/bytes/base64.js';

import type { HostMethods } from '@/lib/media/protocol';
import { createRpcEndpoint } from '@/lib/media/rpc';

import { postToHost } from './web-view';

/** Defined by bundle.ts. */
declare const COMPRESSED_ENGINE: string;

async function loadEngine(): Promise<void> {
  const stream = new Blob([fromBase64(COMPRESSED_ENGINE)]).stream().pipeThrough(new DecompressionStream('gzip'));
  const script = Object.assign(document.createElement('script'), { text: await new Response(stream).text() });
  document.body.append(script);
}

if ('VideoDecoder' in window && 'VideoEncoder' in window) void loadEngine();
else
  void createRpcEndpoint<Record<string, never>, HostMethods>(postToHost, {}).call('reportReady', {
    hasWebCodecs: false,
  });
