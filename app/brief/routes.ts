export type BriefRoutes = {
  /** Without `projectId`, confirming the brief creates a project. */
  BriefImport: { projectId?: string };
};
