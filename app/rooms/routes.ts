export type RoomsRoutes = {
  AddToRoom: { exportIds: string[] };
};
