export type SettingsRoutes = {
  Privacy: undefined;
  Licenses: undefined;
  LocalStorage: undefined;
};
