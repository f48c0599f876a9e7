import { insertExport } from '@/db/exports';
import { createId } from '@/lib/id';
import { getProjectPath } from '@/lib/project/paths';

export function insertTestExport(database, projectId, values = {}) {
  return insertExport(database, {
    projectId,
    ratio: '16:9',
    fileName: 'Ana_Reyes.mp4',
    path: getProjectPath(projectId, 'exports', `${createId()}.mp4`),
    sizeBytes: 10_000_000,
    durationMs: 60_000,
    width: 1920,
    height: 1080,
    ...values,
  });
}
