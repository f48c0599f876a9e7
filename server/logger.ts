import pino, { type Logger } from 'pino';

import type { Config } from './config';

/** Serialises only the root cause, and few of its fields: Drizzle's wrapper and pg's `detail` quote query values. */
function serializeError(error: unknown): object {
  if (!(error instanceof Error)) return { message: String(error) };
  if (error.cause) return serializeError(error.cause);
  return { type: error.name, code: 'code' in error ? error.code : undefined, stack: error.stack };
}

export function createLogger(config: Config): Logger {
  return pino({ level: config.LOG_LEVEL, serializers: { error: serializeError } });
}
