import express, { type RequestHandler } from 'express';

import { signPurchaseToken } from '@/dev/billing/sign-purchase-token';
import { createApp } from '@/server/app';
import { parseConfig, type Environment } from '@/server/config';
import { createContext, type ServerContext } from '@/server/context';
import { migrateDatabase } from '@/server/db/database';
import { buildPageAssets } from '@/server/pages/build-assets';
import { serve } from '@/server/serve';
import { purchaseClaimsSchema } from '@/shared/purchase-token';

/** The preview runs on another port of the same host. A phone needs no CORS, so production has none. */
const allowPreviewOrigin: RequestHandler = (request, response, next) => {
  const origin = URL.parse(request.get('Origin') ?? '');
  if (!origin || ![request.hostname, 'localhost', '127.0.0.1'].includes(origin.hostname)) return next();
  response.set({
    'Access-Control-Allow-Origin': origin.origin,
    'Access-Control-Allow-Headers': 'Authorization, Content-Type',
    'Access-Control-Allow-Methods': 'GET, POST, PUT, PATCH, DELETE',
  });
  if (request.method === 'OPTIONS') response.sendStatus(204);
  else next();
};

/** Starts the real server, with CORS for the preview and the fake store's signing route in front of it. */
export async function startDevServer(environment: Environment, assetDirectory: string): Promise<ServerContext> {
  const config = parseConfig(environment);
  await migrateDatabase(config.DATABASE_URL, 'server/drizzle');
  buildPageAssets(assetDirectory);
  const context = createContext(config);
  const app = express()
    .use(allowPreviewOrigin)
    .post('/dev/purchase-token', express.json(), async (request, response) => {
      response.json({ purchaseToken: await signPurchaseToken(purchaseClaimsSchema.parse(request.body)) });
    })
    .use(createApp(context, assetDirectory));
  await serve(context, app);
  return context;
}
