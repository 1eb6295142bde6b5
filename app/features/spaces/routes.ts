export type SpacesRoutes = {
  Spaces: undefined;
  UnplacedThings: undefined;
};
