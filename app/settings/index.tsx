export const settingsScreens = <></>;
export function SettingsTab() {
  return null;
}
