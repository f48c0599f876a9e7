export type PresentationRoutes = {
  PerformerDetails: undefined;
};
