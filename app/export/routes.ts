export type ExportSheetName = 'cover' | 'fit' | 'name' | 'framing' | 'trim' | 'subtitles';

export type ExportRoutes = {
  /** `fitTo: 'room'` preselects a room's size limit. `sheet` opens at once, for the required file `requiredFileId`. */
  Export: {
    projectId: string;
    draftId?: string;
    fitTo?: 'room';
    sheet?: ExportSheetName | 'file';
    requiredFileId?: string | null;
  };
  /** Without `exportIds`, it checks the newest videos of each required file. */
  RequirementCheck: { projectId: string; exportIds?: string[] };
};
