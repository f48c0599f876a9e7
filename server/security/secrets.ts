import { createHash, randomBytes } from 'node:crypto';

import { argon2id, hash, verify } from 'argon2';
import pLimit from 'p-limit';

const ARGON2_OPTIONS = { type: argon2id, memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 } as const;

/** Hashing and file I/O share Node's pool of 4 threads. Unlimited, a burst of PINs would stall every video and upload. */
const limitConcurrency = pLimit(3);

/** Hashes a password or PIN. NFKC makes the same text from different keyboards compare equal. */
export function hashSecret(secret: string): Promise<string> {
  return limitConcurrency(() => hash(secret.normalize('NFKC'), ARGON2_OPTIONS));
}

/** Takes equally long without a `secretHash`, so that timing does not reveal whether an account exists. */
export async function verifySecret(secretHash: string | null | undefined, secret: string): Promise<boolean> {
  if (secretHash) return limitConcurrency(() => verify(secretHash, secret.normalize('NFKC')));
  await hashSecret(secret);
  return false;
}

export const generateToken = (byteCount: number) => randomBytes(byteCount).toString('base64url');

/** Hashes a random token, which has too much entropy to need a slow hash. */
export const hashToken = (token: string) => createHash('sha256').update(token).digest('base64url');
