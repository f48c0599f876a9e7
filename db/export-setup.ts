import { DEFAULT_REQUIRED_FILE } from '@/lib/check/submissions';
import { assignClips, isUsableClip } from '@/lib/export-job/clips';
import type { ExportSetup } from '@/lib/export-job/export-setup';

import type { Database } from './database';
import { listDrafts } from './drafts';
import { findProject } from './projects';
import { listRequiredFileClips, listRequiredFiles } from './required-files';
import { getRequirements, listChecklistItems } from './requirements';

/** Returns the project's required files with their clips. `openedDraftId` replaces the take that would be used. */
export function getExportSetup(database: Database, projectId: string, openedDraftId?: string): ExportSetup {
  const project = findProject(database, projectId);
  const drafts = listDrafts(database, projectId);
  const rows = listRequiredFiles(database, projectId);
  const files = rows.length > 0 ? rows : [DEFAULT_REQUIRED_FILE];
  const chosenClips = listRequiredFileClips(database, projectId);
  const slateItem = listChecklistItems(database, projectId).find((item) => item.topic === 'slate');
  const clipsByFile = assignClips({
    files: files.map(({ id, kind }) => ({
      kind,
      chosenDraftIds: chosenClips.filter((clip) => clip.requiredFileId === id).map((clip) => clip.draftId),
    })),
    drafts,
    needsSlate: slateItem !== undefined,
    isSlateFirst: slateItem?.isFirst,
    openedDraftId,
  });
  return {
    projectId,
    title: project?.title ?? '',
    role: project?.role ?? '',
    requirements: getRequirements(database, projectId),
    files: files.map((file, index) => ({ ...file, clips: clipsByFile[index]?.filter(isUsableClip) ?? [] })),
    drafts: drafts.flatMap((draft) => (isUsableClip(draft) ? draft : [])),
    corruptDrafts: clipsByFile.flat().filter((clip) => !isUsableClip(clip)),
  };
}
