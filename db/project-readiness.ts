import { checkProject, getWorstStatus } from '@/lib/check/project-check';
import { selectSubmissions } from '@/lib/check/submissions';
import { groupBy } from '@/lib/collections';
import { EMPTY_REQUIREMENTS } from '@/lib/requirements/requirements';

import type { Database } from './database';
import { listExports } from './exports';
import { listRequiredFiles } from './required-files';
import { requirements } from './schema';

/** Returns each project that has an export, the most recently exported first, with three queries. */
export function listExportsByProject(database: Database, projectId?: string) {
  const requirementRows = database.select().from(requirements).all();
  const requirementsByProject = new Map(requirementRows.map((row) => [row.projectId, row]));
  const requiredFilesByProject = groupBy(listRequiredFiles(database, projectId), (file) => file.projectId);
  return [...groupBy(listExports(database, projectId), (row) => row.projectId)].map(([id, exports]) => ({
    projectId: id,
    exports,
    requirements: requirementsByProject.get(id) ?? EMPTY_REQUIREMENTS,
    requiredFiles: requiredFilesByProject.get(id) ?? [],
  }));
}

/** Returns the IDs of the projects that have an export and no failing check at `now`. A checklist item only warns. */
export function listReadyProjectIds(database: Database, now: Date): Set<string> {
  const readyProjects = listExportsByProject(database).filter((project) => {
    const submissions = selectSubmissions(project.requiredFiles, project.exports, project.requirements.ratios);
    return getWorstStatus(checkProject({ requirements: project.requirements, submissions, now })) !== 'fail';
  });
  return new Set(readyProjects.map((project) => project.projectId));
}
