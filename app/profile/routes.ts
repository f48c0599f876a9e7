export type ProfileRoutes = {
  HostedProfile: undefined;
  DeleteAccount: undefined;
};
