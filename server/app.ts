import compression from 'compression';
import cookieParser from 'cookie-parser';
import { sql } from 'drizzle-orm';
import express, { type Express } from 'express';

import { MAX_JSON_BYTES } from '@/shared/cloud-limits';

import { createAccountRouter } from './accounts/routes';
import { createAuthRouter } from './auth/routes';
import type { ServerContext } from './context';
import { createDnaRouter } from './dna/routes';
import { createErrorHandler } from './http/error-handler';
import { createRequestLogger, setSecurityHeaders } from './http/middleware';
import { RefusalError } from './http/refusal-error';
import { createSignedMediaRouter } from './media/signed-urls';
import { createModerationRouter } from './moderation/routes';
import { createNoteRouter } from './notes/routes';
import { createPublicProfileRouter } from './profiles/public-routes';
import { createProfileRouter } from './profiles/routes';
import { createRecipientRouter } from './recipients/routes';
import { createRoomRouter } from './rooms/routes';
import { createVideoRouter } from './videos/routes';

const ROUTER_FACTORIES = [
  createAuthRouter,
  createAccountRouter,
  createRoomRouter,
  createVideoRouter,
  createNoteRouter,
  createProfileRouter,
  createDnaRouter,
  createSignedMediaRouter,
  createRecipientRouter,
  createPublicProfileRouter,
  createModerationRouter,
];

/** Returns the Express application. `assetDirectory` holds the output of `buildPageAssets`. */
export function createApp(context: ServerContext, assetDirectory: string): Express {
  const app = express();
  app.set('trust proxy', context.config.TRUSTED_PROXY_COUNT);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger), setSecurityHeaders, compression());
  app.use(
    '/assets',
    express.static(assetDirectory, {
      index: false,
      setHeaders: (response) => response.set('Cache-Control', 'no-cache'),
    }),
  );
  app.use(express.json({ limit: MAX_JSON_BYTES }), express.urlencoded({ limit: MAX_JSON_BYTES }), cookieParser());

  app.get('/health', async (_request, response) => {
    await context.database.execute(sql`SELECT 1`);
    response.json({ status: 'ok' });
  });
  for (const createRouter of ROUTER_FACTORIES) app.use(createRouter(context));

  app.use(() => {
    throw new RefusalError({ code: 'not_found' });
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
