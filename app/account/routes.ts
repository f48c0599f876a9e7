export type AccountRoutes = {
  Account: undefined;
  Subscription: undefined;
};
