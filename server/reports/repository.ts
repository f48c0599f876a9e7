import { and, eq, sql, type Column } from 'drizzle-orm';

import type { Database } from '@/server/db/database';
import { reports, type ReportTargetType } from '@/server/db/schema';
import { REPORT_LIMITS } from '@/shared/cloud-limits';

export type NewReport = typeof reports.$inferInsert;

/** Does nothing if the reporter already has an open report on the target. */
export async function insertReport(database: Database, report: NewReport) {
  await database.insert(reports).values(report).onConflictDoNothing();
}

/**
 * Returns a select expression for whether open reports hide the target whose ID is in `idColumn`. Being derived, it
 * needs no lock, and closing the reports restores the target.
 */
export function selectIsHiddenByReports(database: Database, targetType: ReportTargetType, idColumn: Column) {
  const isOpenReport = and(
    eq(reports.targetType, targetType),
    eq(reports.targetId, idColumn),
    eq(reports.state, 'open'),
  );
  return sql<boolean>`${database.$count(reports, isOpenReport)} >= ${REPORT_LIMITS.hidingReportCount}`;
}

export async function deleteReports(database: Database, ownerId: string, targetId: string) {
  await database.delete(reports).where(and(eq(reports.ownerId, ownerId), eq(reports.targetId, targetId)));
}
