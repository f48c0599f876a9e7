export type DnaRoutes = {
  CastingDna: { projectId: string };
};
