import { count, desc, eq, inArray, max, sql } from 'drizzle-orm';

import { getBriefVerdict, type BriefVerdict } from '@/lib/check/file-check';
import { DEFAULT_REQUIRED_FILE, isVideo } from '@/lib/check/submissions';
import { groupBy } from '@/lib/collections';
import { EMPTY_REQUIREMENTS } from '@/lib/requirements/requirements';

import type { Database } from './database';
import { matchProject, NEWEST_EXPORT_FIRST } from './exports';
import { exportedFiles, projects, requiredFiles, requirements, type ExportedFile } from './schema';

export type HistoryEntry = ExportedFile & {
  projectTitle: string;
  /** Null for a cover, and where the brief requires nothing of a file. */
  verdict: BriefVerdict | null;
};

/** Returns the number and the size of the exports of one project, or of every project. */
export function getExportTotals(database: Database, projectId?: string) {
  const totals = database
    .select({ fileCount: count(), sizeBytes: sql<number>`total(${exportedFiles.sizeBytes})` })
    .from(exportedFiles)
    .where(matchProject(projectId))
    .get();
  return totals ?? { fileCount: 0, sizeBytes: 0 };
}

interface HistoryRequest {
  /** Without it, the history has every project. */
  projectId?: string;
  maxProjectCount: number;
}

/** Returns the exports of the projects that were exported last, grouped by project and newest first, with one query. */
export function listExportHistory(database: Database, { projectId, maxProjectCount }: HistoryRequest): HistoryEntry[] {
  const latestProjectIds = database
    .select({ projectId: exportedFiles.projectId })
    .from(exportedFiles)
    .where(matchProject(projectId))
    .groupBy(exportedFiles.projectId)
    .orderBy(desc(max(exportedFiles.createdAt)), desc(max(sql`rowid`)))
    .limit(maxProjectCount);
  const entries = database
    .select({ entry: exportedFiles, projectTitle: projects.title, file: requiredFiles, brief: requirements })
    .from(exportedFiles)
    .innerJoin(projects, eq(projects.id, exportedFiles.projectId))
    .leftJoin(requiredFiles, eq(requiredFiles.id, exportedFiles.requiredFileId))
    .leftJoin(requirements, eq(requirements.projectId, exportedFiles.projectId))
    .where(inArray(exportedFiles.projectId, latestProjectIds))
    .orderBy(...NEWEST_EXPORT_FIRST)
    .all()
    .map(({ entry, projectTitle, file, brief }) => {
      const verdict = isVideo(entry)
        ? getBriefVerdict({ file: file ?? DEFAULT_REQUIRED_FILE, videos: [entry] }, brief ?? EMPTY_REQUIREMENTS)
        : null;
      return { ...entry, projectTitle, verdict };
    });
  return [...groupBy(entries, (entry) => entry.projectId).values()].flat();
}
