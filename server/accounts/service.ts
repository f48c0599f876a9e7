import type { ServerContext } from '@/server/context';
import type { Database } from '@/server/db/database';
import type { UserRow } from '@/server/db/schema';
import { RefusalError } from '@/server/http/refusal-error';
import type { Account } from '@/shared/api/account';
import { getHostingBlockers } from '@/shared/hosting';

import { lockUser, updateUser } from './repository';
import { getSubscription } from './subscription';

export function toAccount(user: UserRow): Account {
  const { id, email, emailVerified, declared18, ageSignal } = user;
  return { userId: id, email, emailVerified, declared18, ageSignal, subscription: getSubscription(user) };
}

export const canHost = (user: UserRow) => getHostingBlockers(toAccount(user)).length === 0;

/** Throws the first hosting condition that `user` fails. */
export function assertCanHost(user: UserRow) {
  const [blocker] = getHostingBlockers(toAccount(user));
  if (blocker) throw new RefusalError({ code: blocker });
}

/**
 * Runs `operation` in a transaction that holds the account's row lock, with the user as it is now. Every write that
 * depends on an account-wide rule goes through here, so such writes are serial across processes.
 */
export function runWithAccountLock<Result>(
  { database }: ServerContext,
  userId: string,
  operation: (transaction: Database, user: UserRow) => Promise<Result>,
): Promise<Result> {
  return database.transaction(async (transaction) => {
    const user = await lockUser(transaction, userId);
    if (!user) throw new RefusalError({ code: 'unauthenticated' });
    return operation(transaction, user);
  });
}

export function updateAccount(
  context: ServerContext,
  userId: string,
  changes: Partial<Pick<Account, 'declared18' | 'ageSignal'>>,
): Promise<Account> {
  return runWithAccountLock(context, userId, async (transaction, user) => {
    const { declared18 = user.declared18, ageSignal: reportedSignal = user.ageSignal } = changes;
    // A phone without a store signal must not lift the restriction that another phone reported.
    const ageSignal = user.ageSignal === 'minor' && reportedSignal !== 'adult' ? 'minor' : reportedSignal;
    return toAccount(await updateUser(transaction, userId, { declared18, ageSignal }));
  });
}
