export type BackupRoutes = {
  BackupExport: { projectId: string };
  BackupImport: undefined;
};
