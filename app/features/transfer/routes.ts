export type TransferRoutes = {
  Export: undefined;
  RestoreBackup: undefined;
  ImportCsv: undefined;
  /** Exports all Things unless `thingIds` is given. */
  ExportCsv: { thingIds: string[] } | undefined;
};
