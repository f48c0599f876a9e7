export const presentationScreens = <></>;
export function PresentationTab(_: { projectId: string }) {
  return null;
}
export function ChecklistAttachmentButton(_: { item: import('@/db/schema').ChecklistItem }) {
  return null;
}
export function ApplyPaletteButton(_: { projectId: string; palette: import('@/shared/palette').Palette }) {
  return null;
}
