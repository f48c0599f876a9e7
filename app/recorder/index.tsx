export const recorderScreens = <></>;
export function RecordingRecovery() {
  return null;
}
