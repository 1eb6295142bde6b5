/** What a column can be imported as, in the order of the mapping menu. */
export const FIELD_LABELS = {
  name: 'Name',
  location: 'Location',
  container: 'Container',
  quantity: 'Quantity',
  value: 'Value',
  currency: 'Currency',
  purchaseDate: 'Purchase date',
  warrantyEndDate: 'Warranty ends',
  serial: 'Serial',
  description: 'Description',
  notes: 'Notes',
  placeName: 'Place name',
  kind: 'Kind',
  icon: 'Icon',
  color: 'Icon color',
  id: 'ID',
  parent: 'Parent ID',
  moreDetails: 'More details',
  detail: 'Custom detail',
  ignore: 'Don’t import',
} as const;

export type ImportField = keyof typeof FIELD_LABELS;

const REPEATABLE_FIELDS: ImportField[] = [
  'location',
  'container',
  'detail',
  'ignore',
];

/** Whether several columns can have this field. */
export function isRepeatable(field: ImportField): boolean {
  return REPEATABLE_FIELDS.includes(field);
}

/** Only Holdall's own export has columns with these fields' syntax. */
const INTERNAL_FIELDS: ImportField[] = ['icon', 'color', 'moreDetails'];

/** Returns the menu's choices for a column whose suggested field is `suggested`. */
export function listFieldOptions(
  suggested: ImportField,
): { value: ImportField; label: string }[] {
  return (Object.keys(FIELD_LABELS) as ImportField[])
    .filter(field => field === suggested || !INTERNAL_FIELDS.includes(field))
    .map(field => ({ value: field, label: FIELD_LABELS[field] }));
}
