import { and, count, desc, eq, getTableColumns, min, sql } from 'drizzle-orm';

import { getOnlyRow, type Database } from '@/server/db/database';
import { decisions, moderators, profiles, reports, rooms, users } from '@/server/db/schema';
import { REPORT_LIMITS } from '@/shared/cloud-limits';

import type { Target } from './paths';

export const PAGE_SIZE = 25;

// Literals, so that the planner can always match the partial indexes.
const IS_PENDING = sql`${profiles.review} = 'pending'`;
const IS_OPEN = sql`${reports.state} = 'open'`;

const getOffset = (pageNumber: number) => (pageNumber - 1) * PAGE_SIZE;
const isOpenReportOf = ({ targetType, targetId }: Target) =>
  and(IS_OPEN, eq(reports.targetType, targetType), eq(reports.targetId, targetId));

export const countPendingProfiles = (database: Database) => database.$count(profiles, IS_PENDING);
export const countDecisions = (database: Database) => database.$count(decisions);

/** The ordering makes PostgreSQL count along the index, where it would otherwise hash every report and spill to disk. */
export async function countReportedTargets(database: Database): Promise<number> {
  const targets = database
    .selectDistinct({ targetType: reports.targetType, targetId: reports.targetId })
    .from(reports)
    .where(IS_OPEN)
    .orderBy(reports.targetType, reports.targetId)
    .as('targets');
  return getOnlyRow(await database.select({ count: count() }).from(targets)).count;
}

/** Oldest first. The page is chosen from the index alone, so the skipped rows are never read. */
export function findPendingProfiles(database: Database, pageNumber: number) {
  const page = database
    .select({ id: profiles.id })
    .from(profiles)
    .where(IS_PENDING)
    .orderBy(profiles.submittedAt, profiles.id)
    .limit(PAGE_SIZE)
    .offset(getOffset(pageNumber))
    .as('page');
  return database
    .select({ ...getTableColumns(profiles), ownerEmail: users.email })
    .from(page)
    .innerJoin(profiles, eq(profiles.id, page.id))
    .innerJoin(users, eq(users.id, profiles.userId))
    .orderBy(profiles.submittedAt, profiles.id);
}
export type PendingProfile = Awaited<ReturnType<typeof findPendingProfiles>>[number];

/** Targets that their reports have hidden come first, then the oldest. */
export function findReportedTargets(database: Database, pageNumber: number) {
  const isHidden = sql<boolean>`count(*) >= ${REPORT_LIMITS.hidingReportCount}`;
  const page = database
    .select({
      targetType: reports.targetType,
      targetId: reports.targetId,
      reportCount: count().as('report_count'),
      isHidden: isHidden.as('is_hidden'),
      firstReportedAt: min(reports.createdAt).mapWith(reports.createdAt).as('first_reported_at'),
    })
    .from(reports)
    .where(IS_OPEN)
    .groupBy(reports.targetType, reports.targetId)
    .orderBy(desc(isHidden), min(reports.createdAt), reports.targetId)
    .limit(PAGE_SIZE)
    .offset(getOffset(pageNumber))
    .as('page');
  const { targetType, targetId, reportCount, firstReportedAt } = page;
  const name = sql<string>`coalesce(${rooms.title}, ${profiles.approvedContent} ->> 'name', ${profiles.submittedContent} ->> 'name', '')`;
  return database
    .select({ targetType, targetId, reportCount, firstReportedAt, isHidden: page.isHidden, name })
    .from(page)
    .leftJoin(rooms, eq(rooms.id, targetId))
    .leftJoin(profiles, eq(profiles.id, targetId))
    .orderBy(desc(page.isHidden), sql`${firstReportedAt}`, targetId);
}
export type ReportedTarget = Awaited<ReturnType<typeof findReportedTargets>>[number];

export type ReportRow = typeof reports.$inferSelect;

export function findOpenReports(database: Database, target: Target): Promise<ReportRow[]> {
  return database.select().from(reports).where(isOpenReportOf(target)).orderBy(reports.createdAt);
}

export async function closeReports(database: Database, target: Target) {
  await database.update(reports).set({ state: 'closed' }).where(isOpenReportOf(target));
}

/** Newest first. The page is chosen from the index alone. */
export function findDecisions(database: Database, pageNumber: number) {
  const order = [desc(decisions.createdAt), desc(decisions.id)];
  const page = database
    .select({ id: decisions.id })
    .from(decisions)
    .orderBy(...order)
    .limit(PAGE_SIZE)
    .offset(getOffset(pageNumber))
    .as('page');
  return database
    .select({ ...getTableColumns(decisions), moderatorEmail: moderators.email })
    .from(page)
    .innerJoin(decisions, eq(decisions.id, page.id))
    .innerJoin(moderators, eq(moderators.id, decisions.moderatorId))
    .orderBy(...order);
}
export type DecisionRecord = Awaited<ReturnType<typeof findDecisions>>[number];

export async function insertDecision(database: Database, decision: typeof decisions.$inferInsert) {
  await database.insert(decisions).values(decision);
}
