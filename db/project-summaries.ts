import { and, desc, eq, exists, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { getNextStep } from '@/lib/project/next-step';
import type { ProjectSummary } from '@/lib/project/project-list';
import { getProjectStatus } from '@/lib/project/status';

import type { Database } from './database';
import { listReadyProjectIds } from './project-readiness';
import { exportedFiles, projects, requirements, scriptLines, takes } from './schema';

function selectProjects(database: Database) {
  const hasRow = (projectIdColumn: SQLiteColumn, condition?: SQL) => {
    const rows = database.select({ projectId: projectIdColumn }).from(projectIdColumn.table);
    return exists(rows.where(and(eq(projectIdColumn, projects.id), condition))).mapWith(Boolean);
  };
  const bestThumbnail = database
    .select({ path: takes.thumbnailPath })
    .from(takes)
    .where(eq(takes.projectId, projects.id))
    .orderBy(desc(takes.preferred), desc(takes.createdAt))
    .limit(1);
  return database
    .select({
      project: projects,
      deadline: requirements.deadline,
      thumbnailPath: sql<string | null>`${bestThumbnail}`,
      hasRequirements: isNotNull(requirements.projectId).mapWith(Boolean),
      hasScript: hasRow(scriptLines.projectId),
      hasRehearsed: hasRow(scriptLines.projectId, isNotNull(scriptLines.spokenDurationMs)),
      hasTake: hasRow(takes.projectId),
      hasExport: hasRow(exportedFiles.projectId),
    })
    .from(projects)
    .leftJoin(requirements, eq(requirements.projectId, projects.id));
}

/** Returns every project, the most recently changed first, with a fixed number of queries. */
export function listProjectSummaries(database: Database, now: Date): ProjectSummary[] {
  const readyProjectIds = listReadyProjectIds(database, now);
  const rows = selectProjects(database).orderBy(desc(projects.updatedAt)).all();
  return rows.map(({ project, deadline, thumbnailPath, ...progress }) => ({
    ...project,
    deadline,
    thumbnailPath,
    status: getProjectStatus({ ...project, isReady: readyProjectIds.has(project.id) }),
    nextStep: getNextStep(progress),
  }));
}

export function getProjectNextStep(database: Database, projectId: string) {
  const progress = selectProjects(database).where(eq(projects.id, projectId)).get();
  return progress ? getNextStep(progress) : null;
}
