export type RoomsRoutes = {
  /** Asks for a room, then opens ChooseVideos with `exportIds` selected. */
  AddToRoom: { exportIds: string[] };
  NewRoom: { exportIds?: string[] } | undefined;
  Room: { roomId: string };
  ChooseVideos: { roomId: string; exportIds?: string[] };
  Storage: undefined;
  /** `videoId` selects the video in the player. */
  NotesInbox: { videoId?: string } | undefined;
};
