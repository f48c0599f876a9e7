import { checkProject, getWorstStatus } from '@/lib/check/project-check';
import { selectSubmissions } from '@/lib/check/submissions';
import { groupBy } from '@/lib/collections';
import { EMPTY_REQUIREMENTS } from '@/lib/requirements/requirements';

import type { Database } from './database';
import { listExports } from './exports';
import { listRequiredFiles } from './required-files';
import { requirements } from './schema';

/**
 * Returns the IDs of the projects that have an export and no failing check at `now`, with three queries.
 * A checklist item only warns.
 */
export function listReadyProjectIds(database: Database, now: Date): Set<string> {
  const requirementRows = database.select().from(requirements).all();
  const requirementsByProject = new Map(requirementRows.map((row) => [row.projectId, row]));
  const requiredFilesByProject = groupBy(listRequiredFiles(database), (file) => file.projectId);
  const readyProjectIds = new Set<string>();
  for (const [projectId, exports] of groupBy(listExports(database), (row) => row.projectId)) {
    const brief = requirementsByProject.get(projectId) ?? EMPTY_REQUIREMENTS;
    const submissions = selectSubmissions(requiredFilesByProject.get(projectId) ?? [], exports, brief.ratios);
    const lines = checkProject({ requirements: brief, submissions, now });
    if (getWorstStatus(lines) !== 'fail') readyProjectIds.add(projectId);
  }
  return readyProjectIds;
}
