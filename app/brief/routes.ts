import type { BriefSource, ImportedBrief } from '@/lib/recognition/types';

export type BriefRoutes = {
  /** Without `projectId`, confirming the brief creates a project. `sources` come from another app. */
  BriefImport: { projectId?: string; sources?: BriefSource[] };
  BriefReview: { projectId?: string; brief: ImportedBrief };
  BriefText: { projectId: string };
};
