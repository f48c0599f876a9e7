export type TakesRoutes = {
  TakesCompare: { projectId: string };
};
