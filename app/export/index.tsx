import { Stack } from '@/app/navigation/stack';

import { RequirementCheckScreen } from './check/requirement-check-screen';
import { ExportScreen } from './export-screen';

export { deleteExports } from './delete-exports';
export { AllExportsTab, ProjectExportsTab } from './history/export-tabs';

export const exportScreens = (
  <>
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="RequirementCheck" component={RequirementCheckScreen} />
  </>
);
