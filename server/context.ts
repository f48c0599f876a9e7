import type { Logger } from 'pino';

import type { Config } from './config';
import { openDatabase, type PooledDatabase } from './db/database';
import { createLogger } from './logger';
import { createMailer, type Mailer } from './mail/mailer';
import { createMediaStore, type MediaStore } from './media/media-store';
import { createRateLimiter, type RateLimiter } from './security/rate-limiter';
import { createSigner, type Signer } from './security/signer';

/** The dependencies of every route and service. */
export interface ServerContext {
  config: Config;
  logger: Logger;
  database: PooledDatabase;
  mailer: Mailer;
  mediaStore: MediaStore;
  signer: Signer;
  rateLimiter: RateLimiter;
}

export function createContext(config: Config): ServerContext {
  const logger = createLogger(config);
  const database = openDatabase(config.DATABASE_URL, logger);
  const signer = createSigner(config.SIGNING_SECRET);
  return {
    config,
    logger,
    database,
    signer,
    mailer: createMailer(config, logger),
    mediaStore: createMediaStore(config.MEDIA_DIRECTORY, logger),
    rateLimiter: createRateLimiter(database.$client, signer),
  };
}

export async function closeContext({ mailer, database }: ServerContext) {
  await mailer.close();
  await database.$client.end();
}
