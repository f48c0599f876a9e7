import type { z } from 'zod';

import type { Refusal } from '@/shared/api/refusals';

/** An expected failure, which the error handler sends to the client. */
export class RefusalError extends Error {
  constructor(readonly refusal: Refusal) {
    super(`Request refused with code ${refusal.code}`);
  }
}

/** Returns `value`, or throws `not_found`. Another account's record is reported as missing too. */
export function requireFound<Value>(value: Value | null | undefined): Value {
  if (value === undefined || value === null) throw new RefusalError({ code: 'not_found' });
  return value;
}

/** Returns `input` as parsed by `schema`, or throws `invalid_request` with the paths of the invalid fields. */
export function parseInput<Schema extends z.ZodType>(schema: Schema, input: unknown): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = new Set(result.error.issues.map((issue) => issue.path.join('.')).filter(Boolean));
  throw new RefusalError({ code: 'invalid_request', fields: [...fields] });
}
