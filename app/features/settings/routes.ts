export type SettingsRoutes = {
  Settings: undefined;
  DefaultView: undefined;
  CurrencyPicker: { currency: string };
  RecentlyDeleted: undefined;
  About: undefined;
};

export type SettingsResults = {
  CurrencyPicker: string;
};
