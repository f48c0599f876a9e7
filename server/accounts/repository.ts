import { and, eq, isNull, lt, or } from 'drizzle-orm';

import { getOnlyRow, type Database } from '@/server/db/database';
import { users, type UserRow } from '@/server/db/schema';

export async function findUserByEmail(database: Database, email: string): Promise<UserRow | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

/** Reads the user and locks its row until `transaction` ends. */
export async function lockUser(transaction: Database, userId: string): Promise<UserRow | undefined> {
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
  return user;
}

/** Creates an unverified user, or replaces only the pending password of the user that has `email`. */
export async function upsertPendingUser(database: Database, email: string, pendingPasswordHash: string) {
  const rows = await database
    .insert(users)
    .values({ email, pendingPasswordHash })
    .onConflictDoUpdate({ target: users.email, set: { pendingPasswordHash } })
    .returning();
  return getOnlyRow(rows);
}

export async function updateUser(database: Database, userId: string, changes: Partial<UserRow>) {
  return getOnlyRow(await database.update(users).set(changes).where(eq(users.id, userId)).returning());
}

/** Every table that holds an account's data cascades from this row. */
export async function deleteUser(database: Database, userId: string) {
  await database.delete(users).where(eq(users.id, userId));
}

type Purchase = Pick<UserRow, 'subscriptionPlan' | 'subscriptionState' | 'subscriptionExpiresAt'> & {
  purchaseIssuedAt: Date;
};

/** Stores `purchase` and returns the user, unless the stored purchase is at least as recent. */
export async function updatePurchaseIfNewer(database: Database, userId: string, purchase: Purchase) {
  const isNewer = or(isNull(users.purchaseIssuedAt), lt(users.purchaseIssuedAt, purchase.purchaseIssuedAt));
  const [user] = await database
    .update(users)
    .set(purchase)
    .where(and(eq(users.id, userId), isNewer))
    .returning();
  return user;
}
