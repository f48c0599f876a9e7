export const takesScreens = <></>;
export function TakesTab(_: { projectId: string }) {
  return null;
}
