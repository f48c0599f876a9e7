export type ExportRoutes = {
  /** `fitTo: 'room'` preselects a room's size limit. */
  Export: { projectId: string; draftId?: string; fitTo?: 'room' };
  RequirementCheck: { projectId: string };
};
