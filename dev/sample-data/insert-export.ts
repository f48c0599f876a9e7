import { getOrCreateDraftId } from '@/db/drafts';
import { exportedFiles, type Take } from '@/db/schema';
import { getProjectPath } from '@/lib/project/paths';
import type { CoreServices } from '@/services/core/types';
import { findNearestRatio } from '@/shared/ratio';

/** Stores a copy of `take` as an export. Each sample clip already has an export's format. */
export async function insertSampleExport({ database, files }: CoreServices, take: Take): Promise<void> {
  const { projectId, sizeBytes, thumbnailPath } = take;
  const path = getProjectPath(projectId, 'exports', take.id, 'Ana_Reyes.mp4');
  await files.importFile(files.getUri(take.filePath), path);
  const draftId = getOrCreateDraftId(database, take);
  database
    .insert(exportedFiles)
    .values({ projectId, draftId, ratio: findNearestRatio(take), path, thumbnailPath, sizeBytes })
    .run();
}
