export type SpacesRoutes = {
  Spaces: undefined;
  UnassignedThings: undefined;
};
