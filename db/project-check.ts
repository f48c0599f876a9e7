import { checkProject } from '@/lib/check/project-check';
import { groupByRequiredFile, selectSubmissions } from '@/lib/check/submissions';
import { getClipsDurationMs } from '@/lib/export-job/clips';
import { listClips } from '@/lib/export-job/export-setup';
import { getProjectBaseName, isNamingIncomplete, type Naming } from '@/lib/file-name/export-names';
import { getRuleNeeds } from '@/lib/file-name/name-rule';

import type { Database } from './database';
import { getExportSetup } from './export-setup';
import { listExports, listExportsByIds } from './exports';
import { listChecklistItems } from './requirements';

export interface CheckRequest {
  projectId: string;
  /** The exports that the user chose to send. Without it, the newest videos of each required file are checked. */
  exportIds?: string[];
  performerName: string;
  now: Date;
}

function getExpectedBaseName(naming: Naming): string | null {
  const { fileNameRule } = naming;
  if (!fileNameRule || isNamingIncomplete(naming) || getRuleNeeds(fileNameRule).unknown) return null;
  return getProjectBaseName(naming);
}

/** Runs the requirement check, and returns its lines with the exports that it covers. */
export function getProjectCheck(database: Database, { projectId, exportIds, performerName, now }: CheckRequest) {
  const { requirements, files, drafts, title, role } = getExportSetup(database, projectId);
  const requiredFiles = files.map(({ id, kind, label }) => ({ id, kind, label }));
  const chosenExports = exportIds ? listExportsByIds(database, exportIds) : [];
  const submissions =
    chosenExports.length > 0
      ? groupByRequiredFile(requiredFiles, chosenExports).filter(({ videos }) => videos.length > 0)
      : selectSubmissions(requiredFiles, listExports(database, projectId), requirements.ratios);
  const filesWithClips = files.filter((file) => file.clips.length > 0);
  const lines = checkProject({
    requirements,
    submissions,
    now,
    checklist: listChecklistItems(database, projectId),
    plannedDurationsMs: new Map(filesWithClips.map((file) => [file.id, getClipsDurationMs(file.clips)])),
    expectedBaseName: getExpectedBaseName({ performerName, title, role, fileNameRule: requirements.fileNameRule }),
  });
  return {
    projectId,
    lines,
    requirements,
    exports: chosenExports.length > 0 ? chosenExports : submissions.flatMap(({ videos }) => videos),
    requiredFileCount: files.length,
    hasSlateClip: listClips(files).some(({ take }) => take.kind === 'slate'),
    hasSlateTake: drafts.some(({ take }) => take.kind === 'slate'),
  };
}

export type ProjectCheck = ReturnType<typeof getProjectCheck>;
