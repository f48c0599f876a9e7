export const PROJECT_STATUSES = ['draft', 'ready', 'shared', 'archived'] as const;
export type ProjectStatus = (typeof PROJECT_STATUSES)[number];

interface StatusInput {
  archivedAt: Date | null;
  sharedAt: Date | null;
  /** The project has an export and no requirement check fails. */
  isReady: boolean;
}

/** The status is derived and not stored, because a passing deadline changes it without any write. */
export function getProjectStatus({ archivedAt, sharedAt, isReady }: StatusInput): ProjectStatus {
  if (archivedAt) return 'archived';
  if (sharedAt) return 'shared';
  return isReady ? 'ready' : 'draft';
}
