import capitalize from 'lodash/capitalize';

import type { Inventory } from '@data/inventory/Inventory';
import { getChangedFields } from '@data/records/changedFields';
import type { FieldsByCollection } from '@data/records/collections';
import type { RecordStamps } from '@data/records/RecordStamps';
import { KIND_LABELS } from '@data/records/thing';
import { formatDate } from '@data/values/calendarDate';
import { formatCount } from '@data/values/formatCount';
import { formatMoney } from '@data/values/formatMoney';

export type EditedCollection = 'things' | 'entries';

export type Version<Name extends EditedCollection> = FieldsByCollection[Name] &
  Pick<RecordStamps, 'id' | 'deletedAt'>;

export interface Difference {
  label: string;
  /** The fields that restoring this difference writes. */
  fieldNames: string[];
  currentText: string;
  losingText: string;
}

interface FieldDisplay<Name extends EditedCollection> {
  label: string;
  fieldNames: (keyof Version<Name> & string)[];
  /** Defaults to the value of the first field. */
  formatValue?(record: Version<Name>, inventory: Inventory): string | null;
}

function formatOptionalDate(
  date: string | null,
  locale: string,
): string | null {
  return date && formatDate(date, locale);
}

function formatAmount(
  amount: string | null,
  currency: string,
  locale: string,
): string {
  return amount === null
    ? `None (${currency})`
    : formatMoney({ amount, currency }, locale);
}

function formatCover(
  { id, coverPhotoId }: Version<'things'>,
  { catalog }: Inventory,
): string {
  if (coverPhotoId === null) {
    return 'The first photo';
  }
  const isShown = catalog.getThing(id)?.cover?.id === coverPhotoId;
  return isShown ? 'The photo shown' : 'Another photo';
}

const DISPLAYS: { [Name in EditedCollection]: FieldDisplay<Name>[] } = {
  things: [
    { label: 'Name', fieldNames: ['name'] },
    {
      label: 'Kind',
      fieldNames: ['kind'],
      formatValue: ({ kind }) => KIND_LABELS[kind],
    },
    {
      label: 'Inside',
      fieldNames: ['parentId'],
      formatValue: ({ parentId }, { catalog }) =>
        parentId === null
          ? 'Top level'
          : catalog.formatPath(parentId) || 'A deleted Thing',
    },
    { label: 'Description', fieldNames: ['description'] },
    { label: 'Notes', fieldNames: ['notes'] },
    {
      label: 'Details',
      fieldNames: ['details'],
      formatValue: ({ details }) =>
        details.map(({ label, value }) => `${label}: ${value}`).join('\n'),
    },
    { label: 'Quantity', fieldNames: ['quantity'] },
    {
      label: 'Value',
      fieldNames: ['value', 'currency'],
      formatValue: ({ value, currency }, { locale }) =>
        formatAmount(value, currency, locale),
    },
    {
      label: 'Purchase date',
      fieldNames: ['purchaseDate'],
      formatValue: ({ purchaseDate }, { locale }) =>
        formatOptionalDate(purchaseDate, locale),
    },
    {
      label: 'Warranty ends',
      fieldNames: ['warrantyEndDate'],
      formatValue: ({ warrantyEndDate }, { locale }) =>
        formatOptionalDate(warrantyEndDate, locale),
    },
    { label: 'Serial', fieldNames: ['serial'] },
    { label: 'Place', fieldNames: ['placeName'] },
    {
      label: 'Position',
      fieldNames: ['geoPoint'],
      formatValue: ({ geoPoint }) =>
        geoPoint && `${geoPoint.lat.toFixed(5)}, ${geoPoint.lng.toFixed(5)}`,
    },
    {
      label: 'Icon',
      fieldNames: ['icon'],
      formatValue: ({ icon }) =>
        capitalize(icon?.replace(/-/g, ' ') ?? 'default'),
    },
    {
      label: 'Color',
      fieldNames: ['color'],
      formatValue: ({ color }) => capitalize(color ?? 'default'),
    },
    {
      label: 'Cover photo',
      fieldNames: ['coverPhotoId'],
      formatValue: formatCover,
    },
  ],
  entries: [
    { label: 'Title', fieldNames: ['title'] },
    {
      label: 'Date',
      fieldNames: ['date', 'nextDue'],
      formatValue: ({ date, nextDue }, { locale }) =>
        formatDate(date, locale) +
        (nextDue ? `, next due ${formatDate(nextDue, locale)}` : ''),
    },
    { label: 'Notes', fieldNames: ['notes'] },
    {
      label: 'Cost',
      fieldNames: ['cost', 'currency'],
      formatValue: ({ cost, currency }, { locale }) =>
        formatAmount(cost, currency, locale),
    },
    {
      label: 'Repeat',
      fieldNames: ['repeatInterval'],
      formatValue: ({ repeatInterval }) =>
        repeatInterval &&
        `Every ${formatCount(repeatInterval.count, repeatInterval.unit)}`,
    },
  ],
};

/** Lists the fields in which two versions of a record differ, as text for the user. */
export function describeDifferences<Name extends EditedCollection>(
  inventory: Inventory,
  collection: Name,
  current: Version<Name>,
  losing: Version<Name>,
): Difference[] {
  const changedFields = getChangedFields<Name>(collection, current, losing);
  const differences = DISPLAYS[collection]
    .filter(({ fieldNames }) => fieldNames.some(name => name in changedFields))
    .map(({ label, fieldNames, formatValue }) => {
      const describeVersion = (record: Version<Name>): string => {
        const value = formatValue
          ? formatValue(record, inventory)
          : record[fieldNames[0] as keyof Version<Name>];
        return String(value || 'None');
      };
      return {
        label,
        fieldNames,
        currentText: describeVersion(current),
        losingText: describeVersion(losing),
      };
    });
  if ((current.deletedAt === null) === (losing.deletedAt === null)) {
    return differences;
  }
  const describeState = ({ deletedAt }: Version<Name>): string =>
    deletedAt === null ? 'Kept' : 'Deleted';
  return [
    {
      label: 'Status',
      fieldNames: ['deletedAt'],
      currentText: describeState(current),
      losingText: describeState(losing),
    },
    ...differences,
  ];
}
