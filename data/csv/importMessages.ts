export const IMPORT_MESSAGES = {
  introduction:
    'You check the columns and see a preview before anything is added.',
  nameMissing: 'Choose the column that holds the names.',
  locations:
    'Locations become spaces and containers. Those you already have are reused.',
  currency: 'For amounts that don’t name a currency.',
  problems:
    'These rows are skipped. Fix them in the file, or import the column as a custom detail.',
  undone: 'Your Things are as they were.',
} as const;
