export type RehearsalRoutes = {
  ScriptEditor: { projectId: string };
  PasteSides: { projectId: string };
};
