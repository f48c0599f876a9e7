export const roomsScreens = <></>;
export function ShareTab() {
  return null;
}
