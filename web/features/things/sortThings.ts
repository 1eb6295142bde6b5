import memoize from 'lodash/memoize';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';

import type { Catalog } from '@data/catalog/Catalog';
import type { ThingSummary } from '@data/catalog/ThingSummary';

import type { ListParams, SortColumn } from './listParams';

type GetSortKey = (thing: ThingSummary) => string | number | null;

/** Ranks each parent by its path, so that paths are compared once for each parent. */
function createPathRanker(catalog: Catalog, locale: string): GetSortKey {
  const { compare } = new Intl.Collator(locale, { numeric: true });
  const formatPath = memoize((id: string | null) => catalog.formatPath(id));
  const parentIds = [
    ...new Set(catalog.getAllThings('name').map(thing => thing.parentId)),
  ]
    .filter(id => formatPath(id) !== '')
    .sort((a, b) => compare(formatPath(a), formatPath(b)));
  const rankById = new Map(parentIds.map((id, rank) => [id, rank]));
  return thing => rankById.get(thing.parentId) ?? null;
}

/** Things without a value in the column come last in either order, and ties are in name order. */
export function sortThings(
  catalog: Catalog,
  column: SortColumn,
  order: ListParams['order'],
  locale: string,
): readonly ThingSummary[] {
  if (column === 'name' || column === 'updated' || column === 'created') {
    const catalogOrder = column === 'name' ? 'ascending' : 'descending';
    const things = catalog.getAllThings(column);
    return order === catalogOrder ? things : things.toReversed();
  }
  const getKey: GetSortKey =
    column === 'path'
      ? createPathRanker(catalog, locale)
      : {
          quantity: (thing: ThingSummary) => thing.quantity,
          value: ({ value }: ThingSummary) =>
            value === null ? null : Number(value),
          nextDue: (thing: ThingSummary) => thing.nextDue,
        }[column];
  const [blankThings, things] = partition(
    catalog.getAllThings('name'),
    thing => getKey(thing) === null,
  );
  return [
    ...orderBy(things, getKey, order === 'ascending' ? 'asc' : 'desc'),
    ...blankThings,
  ];
}
