export const briefScreens = <></>;
export function BriefTab(_: { projectId: string }) {
  return null;
}
export function BriefBackgroundTasks() {
  return null;
}
