export type SettingsRoutes = {
  Settings: undefined;
  DefaultView: undefined;
  CurrencyPicker: { currency: string };
  RecentlyDeleted: undefined;
  About: undefined;
  Licenses: undefined;
  License: { packageName: string };
};

export type SettingsResults = {
  CurrencyPicker: string;
};
