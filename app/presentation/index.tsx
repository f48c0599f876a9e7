export const presentationScreens = <></>;
export function PresentationTab(_: { projectId: string }) {
  return null;
}
