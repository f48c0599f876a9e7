import { DEFAULT_REQUIRED_FILE } from '@/lib/check/submissions';
import { listMissingTakeKinds } from '@/lib/project/missing-takes';
import type { TakeKind } from '@/lib/requirements/requirements';

import type { Database } from './database';
import { listRequiredFiles } from './required-files';
import { listChecklistItems } from './requirements';
import { listTakes } from './takes';

/** A ticked slate item needs no take, since the user may have slated within the scene. */
export function getMissingTakeKinds(database: Database, projectId: string): TakeKind[] {
  const requiredFiles = listRequiredFiles(database, projectId);
  return listMissingTakeKinds({
    requiredFiles: requiredFiles.length > 0 ? requiredFiles : [DEFAULT_REQUIRED_FILE],
    needsSlate: listChecklistItems(database, projectId).some((item) => item.topic === 'slate' && !item.done),
    takes: listTakes(database, projectId),
  });
}
