/** Returns a random UUID. On the phone, services/polyfills.ts installs the `crypto` global. */
export const createId = (): string => crypto.randomUUID();
