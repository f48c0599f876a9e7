import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 20_000;

/** Polls `getValue` and returns its first truthy result. */
export async function waitUntil<Value>(getValue: () => Value | Promise<Value>): Promise<NonNullable<Value>> {
  const deadlineMs = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const value = await getValue();
    if (value) return value;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`No truthy value within ${TIMEOUT_MS} ms from ${getValue}`);
}
