import type { ThingColor } from '@data/records/thing';

/** The kinds of file that the first step lists. */
export const IMPORT_SOURCES = [
  {
    title: 'Any spreadsheet',
    hint: 'Save it as CSV UTF-8, with column names in the first row',
    icon: 'table-large',
    color: 'green',
  },
  {
    title: 'Another app',
    hint: 'A CSV export from Homebox, Sortly or Inventory',
    icon: 'swap-horizontal',
    color: 'blue',
  },
  {
    title: 'Holdall’s own CSV',
    hint: 'Edit an export and import it to update your Things',
    icon: 'pencil-outline',
    color: 'purple',
  },
] as const satisfies {
  title: string;
  hint: string;
  icon: string;
  color: ThingColor;
}[];
