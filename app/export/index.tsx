export const exportScreens = <></>;
export function ProjectExportsTab(_: { projectId: string }) {
  return null;
}
export function AllExportsTab() {
  return null;
}
