export type MaintenanceRoutes = {
  Maintenance: undefined;
  EntryEditor: { thingId: string; entryId?: string; repeatOfEntryId?: string };
};
