import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';

import type { Catalog } from '@data/catalog/Catalog';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { selectRecords, selectRecordsIn } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import type { Thing } from '@data/records/thing';
import { listSpacePaths } from '@data/things/spaceTree';
import { formatCount } from '@data/values/formatCount';
import { type Money, sumValues } from '@data/values/money';

import { type DocumentScope, listScopeThings } from '../scope';

export interface ReportItem
  extends ThingSummary, Pick<Thing, 'description' | 'purchaseDate' | 'serial'> {
  /** The nearest space at or above the Thing. */
  spaceId: string | null;
  /** The containers between that space and the Thing: "Shelf › Toolbox". */
  containerPath: string;
  /** The names of the Thing's own PDFs. Those of its entries are service invoices. */
  receiptNames: string[];
}

export interface ReportSection {
  title: string;
  items: ReportItem[];
  totals: Money[];
}

export interface Report {
  scopeTitle: string;
  items: ReportItem[];
  sections: ReportSection[];
  totals: Money[];
}

function describeScope(
  catalog: Catalog,
  { spaceId, thingIds }: DocumentScope,
): string {
  if (thingIds) {
    const [firstId = ''] = thingIds;
    return (
      (thingIds.length === 1 && catalog.getThing(firstId)?.name) ||
      formatCount(thingIds.length, 'selected Thing')
    );
  }
  return spaceId ? catalog.formatPath(spaceId) : 'All belongings';
}

function locateThing(
  catalog: Catalog,
  thing: ThingSummary,
): Pick<ReportItem, 'spaceId' | 'containerPath'> {
  const ancestors = catalog.getAncestors(thing.id);
  const spaces = [...ancestors, thing].filter(({ kind }) => kind === 'space');
  return {
    spaceId: spaces.at(-1)?.id ?? null,
    containerPath: ancestors
      .filter(({ kind }) => kind === 'container')
      .map(({ name }) => name)
      .join(' › '),
  };
}

function groupBySpace(catalog: Catalog, items: ReportItem[]): ReportSection[] {
  const itemsBySpaceId = groupBy(items, item => item.spaceId ?? '');
  return [
    ...listSpacePaths(catalog),
    { id: '', path: 'Not in a space' },
  ].flatMap(({ id, path }) => {
    const spaceItems = itemsBySpaceId[id];
    return spaceItems
      ? { title: path, items: spaceItems, totals: sumValues(spaceItems) }
      : [];
  });
}

/** Reads the Things of `scope`. A space is a heading, and also an item when it has a value. */
export async function readReport(
  { catalog, database }: Inventory,
  scope: DocumentScope,
): Promise<Report> {
  const summaries = listScopeThings(catalog, scope).filter(
    ({ kind, value }) => kind !== 'space' || value !== null,
  );
  const [things, receipts] = await Promise.all([
    selectRecordsIn(
      database,
      'things',
      'id',
      summaries.map(({ id }) => id),
    ),
    selectRecords(
      database,
      'attachments',
      `WHERE type = 'file' AND maintenanceId IS NULL AND deletedAt IS NULL
       ORDER BY sortIndex, createdAt, id`,
    ),
  ]);
  const thingsById = keyBy(things, 'id');
  const receiptsByThingId = groupBy(receipts, 'thingId');

  const items = summaries.map(summary => ({
    ...summary,
    ...locateThing(catalog, summary),
    description: thingsById[summary.id]?.description ?? null,
    purchaseDate: thingsById[summary.id]?.purchaseDate ?? null,
    serial: thingsById[summary.id]?.serial ?? null,
    receiptNames: (receiptsByThingId[summary.id] ?? []).map(
      ({ fileName }) => fileName,
    ),
  }));
  return {
    scopeTitle: describeScope(catalog, scope),
    items,
    sections: groupBySpace(catalog, items),
    totals: sumValues(items),
  };
}
