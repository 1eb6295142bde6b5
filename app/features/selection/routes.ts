export type SelectionRoutes = {
  MoveThings: { thingIds: string[] };
};
