import { Stack } from '@/app/navigation/stack';

import { LicensesScreen } from './licenses-screen';
import { PrivacyScreen } from './privacy-screen';
import { StorageScreen } from './storage-screen';

export { SettingsTab } from './settings-tab';

export const settingsScreens = (
  <>
    <Stack.Screen name="LocalStorage" component={StorageScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
  </>
);
