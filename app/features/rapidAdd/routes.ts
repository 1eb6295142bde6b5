export type RapidAddRoutes = {
  RapidAdd: { parentId: string | null };
  AddFromList: { parentId: string | null };
};
