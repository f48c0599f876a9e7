export { useReader } from './use-reader';

export const rehearsalScreens = <></>;
export function RehearsalTab(_: { projectId: string }) {
  return null;
}
export function DefaultVoiceRow() {
  return null;
}
