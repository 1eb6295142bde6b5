export type AutosaveRoutes = {
  RestoredEditor: { autosaveId: string };
};
