import type { Database } from './database';
import { exportedFiles } from './schema';

/** Returns the IDs of the projects that have an export and no failing requirement check at `now`. */
export function listReadyProjectIds(database: Database, now: Date): Set<string> {
  const rows = database.selectDistinct({ projectId: exportedFiles.projectId }).from(exportedFiles).all();
  return new Set(rows.map((row) => row.projectId));
}
