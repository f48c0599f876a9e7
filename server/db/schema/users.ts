import { boolean, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import type { AgeSignal, SubscriptionPlan, SubscriptionState } from '@/shared/hosting';

import { createdAtColumn, idColumn, timestampColumn } from './columns';

export const users = pgTable('users', {
  id: idColumn(),
  email: text().notNull().unique(),
  emailVerified: boolean().notNull().default(false),
  /** Null until the email is verified. */
  passwordHash: text(),
  /** The password of the latest sign-up. It grants nothing without the verification code. */
  pendingPasswordHash: text(),
  declared18: boolean().notNull().default(false),
  ageSignal: text().$type<AgeSignal>().notNull().default('none'),
  subscriptionPlan: text().$type<SubscriptionPlan>(),
  subscriptionState: text().$type<SubscriptionState>().notNull().default('none'),
  subscriptionExpiresAt: timestampColumn(),
  /** The issue time of the last accepted purchase token. */
  purchaseIssuedAt: timestampColumn(),
  /** An operator's grant. It is separate from the store's state, so that a sync cannot overwrite it. */
  vipGrantedUntil: timestampColumn(),
  createdAt: createdAtColumn(),
});
export type UserRow = typeof users.$inferSelect;

/** A reference to the owning account. The row is deleted with the account. */
export const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  { tokenHash: text().primaryKey(), userId: userIdColumn(), expiresAt: timestampColumn().notNull() },
  (table) => [index('sessions_user_id_index').on(table.userId)],
);

export type CodePurpose = 'verification' | 'recovery';

export const emailCodes = pgTable(
  'email_codes',
  {
    userId: userIdColumn(),
    purpose: text().$type<CodePurpose>().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull().default(0),
    expiresAt: timestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.purpose] })],
);
