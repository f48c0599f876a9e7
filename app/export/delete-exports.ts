import { deleteExportRows } from '@/db/exports';
import type { ExportedFile } from '@/db/schema';
import type { CoreServices } from '@/services/core/types';

/** Deletes the rows, then the files, so that an interruption leaves no row without its file. */
export async function deleteExports(
  { database, files }: Pick<CoreServices, 'database' | 'files'>,
  exportedFiles: readonly ExportedFile[],
): Promise<void> {
  const exportIds = exportedFiles.map((file) => file.id);
  deleteExportRows(database, exportIds);
  for (const path of exportedFiles.flatMap((file) => [file.path, file.thumbnailPath, file.subtitlePath])) {
    if (path) await files.remove(path);
  }
}
