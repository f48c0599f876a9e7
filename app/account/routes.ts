export type AccountRoutes = {
  /** Closes itself once the user is signed in. */
  SignIn: { isNewAccount?: boolean } | undefined;
  Account: undefined;
  Subscription: undefined;
};
