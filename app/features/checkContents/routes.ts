export type CheckContentsRoutes = {
  CheckContents: { thingId: string };
};
