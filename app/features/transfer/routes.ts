export type TransferRoutes = {
  Export: undefined;
  RestoreBackup: undefined;
  ImportCsv: undefined;
};
