import { getBriefVerdict, type BriefVerdict } from '@/lib/check/file-check';
import { DEFAULT_REQUIRED_FILE, isVideo } from '@/lib/check/submissions';

import type { Database } from './database';
import { listExportsByProject } from './project-readiness';
import { projects, type ExportedFile } from './schema';

export type HistoryEntry = ExportedFile & {
  projectTitle: string;
  /** Null for a cover, and where the brief requires nothing of a file. */
  verdict: BriefVerdict | null;
};

/** Returns the exports of one project or of all, grouped by project and newest first, with four queries. */
export function listExportHistory(database: Database, projectId?: string): HistoryEntry[] {
  const projectRows = database.select({ id: projects.id, title: projects.title }).from(projects).all();
  const titlesById = new Map(projectRows.map(({ id, title }) => [id, title]));
  return listExportsByProject(database, projectId).flatMap(({ exports, requirements, requiredFiles }) =>
    exports.map((entry) => {
      const file = requiredFiles.find(({ id }) => id === entry.requiredFileId) ?? DEFAULT_REQUIRED_FILE;
      const verdict = isVideo(entry) ? getBriefVerdict({ file, videos: [entry] }, requirements) : null;
      return { ...entry, projectTitle: titlesById.get(entry.projectId) ?? '', verdict };
    }),
  );
}
