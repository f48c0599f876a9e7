export const PROJECT_STEPS = ['brief', 'rehearse', 'record', 'export', 'send'] as const;
export type ProjectStep = (typeof PROJECT_STEPS)[number];

export interface ProjectProgress {
  hasRequirements: boolean;
  hasScript: boolean;
  hasRehearsed: boolean;
  hasTake: boolean;
  hasExport: boolean;
}

/** Returns the step after the furthest one that the user has done, so a skipped step is not suggested again. */
export function getNextStep(progress: ProjectProgress): ProjectStep {
  if (progress.hasExport) return 'send';
  if (progress.hasTake) return 'export';
  if (progress.hasScript && !progress.hasRehearsed) return 'rehearse';
  return progress.hasRequirements || progress.hasScript ? 'record' : 'brief';
}
