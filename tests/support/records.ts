import { insertProject } from '@/db/projects';
import { requirements, takes } from '@/db/schema';
import { createId } from '@/lib/id';
import { getProjectPath } from '@/lib/project/paths';
import { EMPTY_REQUIREMENTS } from '@/lib/requirements/requirements';

export const insertTestProject = (database, values = {}) =>
  insertProject(database, { title: 'Night Ferry', ...values });

export function insertTestRequirements(database, projectId, values = {}) {
  database
    .insert(requirements)
    .values({ ...EMPTY_REQUIREMENTS, projectId, ...values })
    .run();
}

export function insertTestTake(database, projectId, values = {}) {
  const filePath = getProjectPath(projectId, 'takes', `${createId()}.mp4`);
  const defaults = { label: 'Take 1', filePath, sizeBytes: 1_000_000, durationSec: 10, width: 1920, height: 1080 };
  return database
    .insert(takes)
    .values({ projectId, ...defaults, ...values })
    .returning()
    .get();
}
