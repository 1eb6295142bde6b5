import type { EntryTarget } from '@data/maintenance/entryDraft';

export type MaintenanceRoutes = {
  Maintenance: undefined;
  EntryEditor: EntryTarget;
};
