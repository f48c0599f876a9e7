import type { ServerContext } from '@/server/context';
import { createApiRouter } from '@/server/http/api-router';
import { getLanguage } from '@/server/http/request';
import { dnaEndpoints } from '@/shared/api/dna';
import { MINUTE_MS } from '@/shared/units';

import { suggestIdeas } from './service';

const DNA_RATE_LIMIT = { name: 'dna', maxRequestCount: 30, windowMs: 10 * MINUTE_MS };

export function createDnaRouter(context: ServerContext) {
  return createApiRouter(context, dnaEndpoints, {
    suggestIdeas: {
      rateLimit: DNA_RATE_LIMIT,
      handle: ({ body, request }) => suggestIdeas(body, getLanguage(request)),
    },
  });
}
