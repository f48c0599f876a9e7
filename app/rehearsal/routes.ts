export type RehearsalRoutes = {
  ScriptEditor: { projectId: string };
};
