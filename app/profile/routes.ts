export type ProfileRoutes = {
  HostedProfile: undefined;
  DeleteAccount: undefined;
  AccountDeleted: undefined;
};
