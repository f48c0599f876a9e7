import { getOrCreateDraftId } from '@/db/drafts';
import { insertExport } from '@/db/exports';
import { findProject } from '@/db/projects';
import type { Take } from '@/db/schema';
import { getProjectPath } from '@/lib/project/paths';
import type { CoreServices } from '@/services/core/types';
import { findNearestRatio } from '@/shared/ratio';
import { SECOND_MS } from '@/shared/units';

/** Stores a copy of `take` as an export. Each sample clip already has an export's format. */
export async function insertSampleExport({ database, files }: CoreServices, take: Take): Promise<void> {
  const { projectId, sizeBytes, width, height } = take;
  const path = getProjectPath(projectId, 'exports', `${take.id}.mp4`);
  const thumbnailPath = getProjectPath(projectId, 'exports', `${take.id}.jpg`);
  await files.importFile(files.getUri(take.filePath), path);
  if (take.thumbnailPath) await files.importFile(files.getUri(take.thumbnailPath), thumbnailPath);
  const role = findProject(database, projectId)?.role;
  insertExport(database, {
    projectId,
    draftId: getOrCreateDraftId(database, take),
    ratio: findNearestRatio(take),
    fileName: role ? `Ana_Reyes_${role}.mp4` : 'Ana_Reyes.mp4',
    path,
    thumbnailPath,
    sizeBytes,
    durationMs: take.durationSec * SECOND_MS,
    width,
    height,
  });
}
