import { migrateDatabase } from '@/db/migrate';
import { listReferencedPaths } from '@/db/referenced-paths';
import { PROJECTS_DIRECTORY, TEMPORARY_DIRECTORY } from '@/lib/project/paths';
import type { CoreServices } from '@/services/core/types';

type Storage = Pick<CoreServices, 'database' | 'files'>;

async function removeUnreferencedFiles({ database, files }: Storage): Promise<void> {
  await files.remove(TEMPORARY_DIRECTORY);
  const referencedPaths = listReferencedPaths(database);
  for (const { path } of await files.list(PROJECTS_DIRECTORY)) {
    if (!referencedPaths.has(path)) await files.remove(path);
  }
}

/** Migrates the database, then removes the files that an interrupted write left. It runs before any screen writes. */
export async function prepareStorage(storage: Storage): Promise<void> {
  await migrateDatabase(storage.database);
  // A file that cannot be removed must not keep the user from their projects.
  await removeUnreferencedFiles(storage).catch(console.warn);
}
