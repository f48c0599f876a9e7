import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import type { ReportReason } from '@/server/reports/report-form';

import { createdAtColumn, idColumn } from './columns';
import { userIdColumn } from './users';

export type ReportTargetType = 'room' | 'profile';

export const reports = pgTable(
  'reports',
  {
    id: idColumn(),
    targetType: text().$type<ReportTargetType>().notNull(),
    targetId: uuid().notNull(),
    /** The account that owns the target. */
    ownerId: userIdColumn(),
    /** An opaque value that tells the reporters of one target apart. */
    reporterKey: text().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    details: text().notNull().default(''),
    state: text().$type<'open' | 'closed'>().notNull().default('open'),
    createdAt: createdAtColumn(),
  },
  (table) => [
    uniqueIndex('reports_open_reporter_index')
      .on(table.targetType, table.targetId, table.reporterKey)
      .where(sql`${table.state} = 'open'`),
    // Lets the Review Queue group the open reports without reading the table.
    index('reports_open_target_index')
      .on(table.targetType, table.targetId, table.createdAt)
      .where(sql`${table.state} = 'open'`),
    index('reports_owner_id_index').on(table.ownerId),
  ],
);
