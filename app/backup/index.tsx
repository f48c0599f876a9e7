import { Stack } from '@/app/navigation/stack';

import { BackupExportScreen } from './backup-export-screen';
import { BackupImportScreen } from './backup-import-screen';

export const backupScreens = (
  <>
    <Stack.Screen name="BackupExport" component={BackupExportScreen} />
    <Stack.Screen name="BackupImport" component={BackupImportScreen} />
  </>
);
