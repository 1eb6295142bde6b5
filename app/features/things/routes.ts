export type ThingsRoutes = {
  Home: undefined;
  ThingDetail: { thingId: string };
  PhotoViewer: { thingId: string; attachmentId: string };
};
