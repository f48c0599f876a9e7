import { getDeadlineInstant } from '@/lib/requirements/deadline';
import type { Deadline } from '@/lib/requirements/requirements';

import type { ProjectStep } from './next-step';
import type { ProjectStatus } from './status';

export interface ProjectSummary {
  id: string;
  title: string;
  role: string;
  status: ProjectStatus;
  deadline: Deadline | null;
  sharedAt: Date | null;
  thumbnailPath: string | null;
  nextStep: ProjectStep;
}

/** `all` leaves out archived projects, unless the user searches. */
export type ProjectFilter = ProjectStatus | 'all';

const normalizeForSearch = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();

export const isOpenProject = ({ status }: ProjectSummary) => status === 'draft' || status === 'ready';

/** Returns the time of the project's deadline if it is still to be met, and null otherwise. */
function getUpcomingDeadlineMs(project: ProjectSummary, now: Date): number | null {
  if (!project.deadline || !isOpenProject(project)) return null;
  const instant = getDeadlineInstant(project.deadline);
  return instant >= now ? instant.getTime() : null;
}

function filterProjects(projects: ProjectSummary[], filter: ProjectFilter, searchText: string): ProjectSummary[] {
  const query = normalizeForSearch(searchText);
  const matchesFilter = ({ status }: ProjectSummary) =>
    filter === 'all' ? query !== '' || status !== 'archived' : status === filter;
  const matchesQuery = ({ title, role }: ProjectSummary) =>
    query === '' || normalizeForSearch(`${title} ${role}`).includes(query);
  return projects.filter((project) => matchesFilter(project) && matchesQuery(project));
}

interface ListOptions {
  filter: ProjectFilter;
  searchText: string;
  now: Date;
}

/**
 * Puts upcoming deadlines first, the nearest on top, and keeps the order of the rest.
 * The nearest is featured except during a search, and the unfiltered list does not repeat it.
 */
export function arrangeProjects(projects: ProjectSummary[], { filter, searchText, now }: ListOptions) {
  const entries = projects.map((project) => ({ project, deadlineMs: getUpcomingDeadlineMs(project, now) }));
  entries.sort((first, second) => (first.deadlineMs ?? Number.MAX_VALUE) - (second.deadlineMs ?? Number.MAX_VALUE));
  const [nearest] = entries;
  const featuredProject = nearest?.deadlineMs && searchText.trim() === '' ? nearest.project : null;
  const listedProjects = filterProjects(
    entries.map(({ project }) => project),
    filter,
    searchText,
  ).filter((project) => filter !== 'all' || project !== featuredProject);
  return { featuredProject, listedProjects };
}
