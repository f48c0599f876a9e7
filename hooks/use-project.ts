import { findProject } from '@/db/projects';
import { getRequirements } from '@/db/requirements';

import { useLocalQuery } from './use-local-data';

/** Returns null once the project has been deleted. */
export const useProject = (projectId: string) =>
  useLocalQuery(['project', projectId], (database) => findProject(database, projectId));

export const useRequirements = (projectId: string) =>
  useLocalQuery(['requirements', projectId], (database) => getRequirements(database, projectId));
