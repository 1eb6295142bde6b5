export type TagsRoutes = {
  Scan: undefined;
  LinkTag: { thingId: string };
  ThingPicker: undefined;
  UnresolvedLink: {
    reason: 'malformed' | 'unknown' | 'deleted';
    thingId?: string;
  };
};

export type TagsResults = {
  ThingPicker: string;
};
