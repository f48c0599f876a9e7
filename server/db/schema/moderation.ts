import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { createdAtColumn, idColumn, timestampColumn } from './columns';
import type { ReportTargetType } from './reports';
import { userIdColumn } from './users';

export const moderators = pgTable('moderators', {
  id: idColumn(),
  email: text().notNull().unique(),
  /** Null once the moderator is disabled. */
  passwordHash: text(),
  createdAt: createdAtColumn(),
});
export type ModeratorRow = typeof moderators.$inferSelect;

const moderatorIdColumn = () =>
  uuid()
    .notNull()
    .references(() => moderators.id);

export const moderatorSessions = pgTable('moderator_sessions', {
  tokenHash: text().primaryKey(),
  moderatorId: moderatorIdColumn(),
  expiresAt: timestampColumn().notNull(),
});

export type DecisionAction = 'approve' | 'reject' | 'dismiss' | 'takeDown';

export const decisions = pgTable(
  'decisions',
  {
    id: idColumn(),
    moderatorId: moderatorIdColumn(),
    /** The account that owns the target. */
    ownerId: userIdColumn(),
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    /** The profile's name or the room's title at the time. */
    targetName: text().notNull(),
    action: text().$type<DecisionAction>().notNull(),
    reason: text(),
    createdAt: createdAtColumn(),
  },
  (table) => [
    index('decisions_owner_id_index').on(table.ownerId),
    index('decisions_created_at_id_index').on(table.createdAt, table.id),
  ],
);
