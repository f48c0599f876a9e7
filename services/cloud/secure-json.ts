import type { ZodType } from 'zod';

import type { SecureStore } from './types';

/** Returns the value stored under `key`, or null when it is missing, unreadable or fails `schema`. */
export function readSecureJson<Value>(secureStore: SecureStore, key: string, schema: ZodType<Value>): Value | null {
  try {
    return schema.safeParse(JSON.parse(secureStore.getItem(key) ?? 'null')).data ?? null;
  } catch (error) {
    // Android cannot decrypt an item once its keystore key has been invalidated.
    console.warn(error);
    return null;
  }
}
