import pino, { type Logger } from 'pino';

import type { Config } from './config';

/** Serialises only the root cause, and few of its fields: Drizzle's wrapper and pg's `detail` quote query values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  if (error.cause) return serializeError(error.cause);
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(config: Config): Logger {
  // The default destination buffers, and its flush at exit retries forever once the reader of stdout has gone.
  const destination = pino.destination({ sync: true });
  return pino({ level: config.LOG_LEVEL, serializers: { error: serializeError } }, destination);
}
