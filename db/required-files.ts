import { eq, max } from 'drizzle-orm';

import type { Database } from './database';
import { requiredFileClips, requiredFiles, type RequiredFile } from './schema';

export type RequiredFileInput = Pick<RequiredFile, 'kind' | 'label'>;

/** Returns the required files of one project, or of every project, in order. An empty list means one scene. */
export function listRequiredFiles(database: Database, projectId?: string): RequiredFile[] {
  return database
    .select()
    .from(requiredFiles)
    .where(projectId === undefined ? undefined : eq(requiredFiles.projectId, projectId))
    .orderBy(requiredFiles.order)
    .all();
}

export function appendRequiredFile(database: Database, projectId: string, file: RequiredFileInput): RequiredFile {
  const query = database.select({ order: max(requiredFiles.order) }).from(requiredFiles);
  const order = (query.where(eq(requiredFiles.projectId, projectId)).get()?.order ?? -1) + 1;
  const values = { projectId, order, kind: file.kind, label: file.label };
  return database.insert(requiredFiles).values(values).returning().get();
}

/** Returns `requiredFileId`. For null, the default scene, it returns the ID of that scene's row, inserting it if needed. */
export function getOrCreateRequiredFileId(
  database: Database,
  projectId: string,
  requiredFileId: string | null,
): string {
  return (
    requiredFileId ??
    listRequiredFiles(database, projectId)[0]?.id ??
    appendRequiredFile(database, projectId, { kind: 'scene', label: '' }).id
  );
}

export function updateRequiredFile(
  database: Database,
  requiredFileId: string,
  changes: Partial<Pick<RequiredFile, 'label' | 'order' | 'customName'>>,
): void {
  database.update(requiredFiles).set(changes).where(eq(requiredFiles.id, requiredFileId)).run();
}

export function deleteRequiredFile(database: Database, requiredFileId: string): void {
  database.delete(requiredFiles).where(eq(requiredFiles.id, requiredFileId)).run();
}

/** Replaces the project's required files. The nth file of a kind keeps its row, and so its clips and exports. */
export function setRequiredFiles(database: Database, projectId: string, files: RequiredFileInput[]): void {
  database.transaction((transaction) => {
    let unmatchedRows = listRequiredFiles(transaction, projectId);
    for (const [order, { kind, label }] of files.entries()) {
      const row = unmatchedRows.find((candidate) => candidate.kind === kind);
      unmatchedRows = unmatchedRows.filter((candidate) => candidate !== row);
      if (row) updateRequiredFile(transaction, row.id, { order, label });
      else transaction.insert(requiredFiles).values({ projectId, order, kind, label }).run();
    }
    for (const row of unmatchedRows) deleteRequiredFile(transaction, row.id);
  });
}

/** Returns the clips that the user chose for the project's required files, in playing order. */
export function listRequiredFileClips(database: Database, projectId: string) {
  return database
    .select({ requiredFileId: requiredFileClips.requiredFileId, draftId: requiredFileClips.draftId })
    .from(requiredFileClips)
    .innerJoin(requiredFiles, eq(requiredFiles.id, requiredFileClips.requiredFileId))
    .where(eq(requiredFiles.projectId, projectId))
    .orderBy(requiredFileClips.order)
    .all();
}

export function setRequiredFileClips(database: Database, requiredFileId: string, draftIds: string[]): void {
  database.transaction((transaction) => {
    transaction.delete(requiredFileClips).where(eq(requiredFileClips.requiredFileId, requiredFileId)).run();
    for (const [order, draftId] of draftIds.entries()) {
      transaction.insert(requiredFileClips).values({ requiredFileId, order, draftId }).run();
    }
  });
}
