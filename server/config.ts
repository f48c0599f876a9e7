import { createPublicKey } from 'node:crypto';
import path from 'node:path';

import { z } from 'zod';

const publicKeySchema = z.string().transform((pem, context) => {
  try {
    const key = createPublicKey(pem.replaceAll('\\n', '\n'));
    if (key.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
  } catch {
    // Reported below, without the value.
  }
  context.addIssue('Expected a P-256 public key in PEM format');
  return z.NEVER;
});

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string(),
  MEDIA_DIRECTORY: z.string().transform((directory) => path.resolve(directory)),
  PUBLIC_BASE_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  SIGNING_SECRET: z.string().min(32),
  BILLING_PUBLIC_KEY: publicKeySchema.optional(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export type Config = z.output<typeof configSchema>;
export type Environment = Record<string, string | undefined>;

/** Validates `environment`, in which an empty variable counts as unset. The error names every invalid variable. */
export function parseConfig(environment: Environment): Config {
  const result = configSchema.safeParse(Object.fromEntries(Object.entries(environment).filter(([, value]) => value)));
  if (!result.success) throw new Error(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
