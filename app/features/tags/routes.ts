export type TagsRoutes = {
  Scan: undefined;
  LinkTag: { thingId: string };
  ThingPicker: undefined;
  InvalidLink: undefined;
};

export type TagsResults = {
  ThingPicker: string;
};
