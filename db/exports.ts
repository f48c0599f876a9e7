import { desc, eq, inArray, sql } from 'drizzle-orm';

import type { Database } from './database';
import { exportedFiles, type ExportedFile } from './schema';

export const NEWEST_EXPORT_FIRST = [desc(exportedFiles.createdAt), desc(sql`${exportedFiles}.rowid`)];

/** Returns the condition for the exports of `projectId`, or none when it is undefined. */
export const matchProject = (projectId: string | undefined) =>
  projectId === undefined ? undefined : eq(exportedFiles.projectId, projectId);

/** Returns the exports of one project, or of every project, newest first. A cover has the ratio `cover`. */
export function listExports(database: Database, projectId?: string): ExportedFile[] {
  return database
    .select()
    .from(exportedFiles)
    .where(matchProject(projectId))
    .orderBy(...NEWEST_EXPORT_FIRST)
    .all();
}

/** Returns the exports with `exportIds` that still exist, in that order. */
export function listExportsByIds(database: Database, exportIds: string[]): ExportedFile[] {
  const rows = database.select().from(exportedFiles).where(inArray(exportedFiles.id, exportIds)).all();
  return exportIds.flatMap((exportId) => rows.find((row) => row.id === exportId) ?? []);
}

export function insertExport(database: Database, values: typeof exportedFiles.$inferInsert): ExportedFile {
  return database.insert(exportedFiles).values(values).returning().get();
}

export function renameExport(database: Database, exportId: string, fileName: string): void {
  database.update(exportedFiles).set({ fileName }).where(eq(exportedFiles.id, exportId)).run();
}

export function deleteExportRows(database: Database, exportIds: string[]): void {
  database.delete(exportedFiles).where(inArray(exportedFiles.id, exportIds)).run();
}
