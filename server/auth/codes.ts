import { randomInt } from 'node:crypto';

import type { Database } from '@/server/db/database';
import type { CodePurpose } from '@/server/db/schema';
import type { Signer } from '@/server/security/signer';
import { CODE_LENGTH, CODE_LIMITS } from '@/shared/cloud-limits';

import { consumeCodeAttempt, upsertCode } from './repository';

interface CodeOwner {
  userId: string;
  purpose: CodePurpose;
}

/** Replaces the owner's code and returns the new one. Its hash is keyed: six digits would not survive a plain hash. */
export async function issueCode(database: Database, signer: Signer, { userId, purpose }: CodeOwner): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const codeHash = signer.sign(['email-code', userId, purpose, code]);
  await upsertCode(database, { userId, purpose, codeHash, expiresAt: new Date(Date.now() + CODE_LIMITS.lifetimeMs) });
  return code;
}

/** Spends one attempt and returns whether `code` is the owner's current code. */
export async function checkCode(database: Database, signer: Signer, { userId, purpose }: CodeOwner, code: string) {
  const codeHash = await consumeCodeAttempt(database, userId, purpose);
  return codeHash !== undefined && signer.verify(['email-code', userId, purpose, code], codeHash);
}
