import sortBy from 'lodash/sortBy';

import type { Catalog } from '@data/catalog/Catalog';
import { selectRecordsIn } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import { getChangedFields } from '@data/records/changedFields';
import type { Thing } from '@data/records/thing';
import { listAncestors } from '@data/things/tree';
import type { ProgressListener } from '@data/values/forEachInBatches';

import { buildDrafts } from './buildDrafts';
import { quoteCell } from './cellText';
import type { Column } from './columns';
import type { Draft } from './DraftTree';
import type { RowMessage } from './ImportRow';
import { type CsvTable, listColumnValues } from './parseTable';
import { readRows } from './readRows';

/** What an import would write. Planning writes nothing. */
export interface ImportPlan {
  /** The Things to create or update: new locations, then the rows in file order. */
  drafts: Draft[];
  unchangedCount: number;
  /** Each of these keeps its row out of the import. */
  problems: RowMessage[];
  problemRowCount: number;
  /** These rows are imported, but not exactly as written. */
  notices: RowMessage[];
}

/** Whether the draft adds to the Thing count: it is new, or returns from deletion. */
export function isAddition({ stored }: Draft): boolean {
  return stored === undefined || stored.deletedAt !== null;
}

function isChanged(draft: Draft): boolean {
  return (
    isAddition(draft) ||
    Object.keys(getChangedFields('things', draft.stored as Thing, draft))
      .length > 0
  );
}

async function selectStoredThings(
  { database }: Inventory,
  table: CsvTable,
  columns: Column[],
): Promise<Map<string, Thing>> {
  const idColumn = columns.find(column => column.field === 'id');
  const ids =
    idColumn && table.format.name === 'Holdall'
      ? listColumnValues(table, idColumn.index)
      : [];
  const things = await selectRecordsIn(database, 'things', 'id', ids);
  return new Map(things.map(thing => [thing.id, thing]));
}

/** `columns` must have no open decision. `currency` is for amounts that name none. */
export async function planImport(
  inventory: Inventory,
  {
    table,
    columns,
    currency,
  }: { table: CsvTable; columns: Column[]; currency: string },
  onProgress?: ProgressListener,
): Promise<ImportPlan> {
  const storedById = await selectStoredThings(inventory, table, columns);
  const { rows, problems, notices } = await readRows({
    table,
    columns,
    defaultCurrency: currency,
    storedById,
    onProgress,
  });
  const built = buildDrafts({
    catalog: inventory.catalog,
    format: table.format,
    currency,
    rows,
  });
  const drafts = built.drafts.filter(isChanged);
  const titleNotices = table.titleRows.map(({ rowNumber, cells }) => ({
    row: rowNumber,
    column: null,
    message: `${quoteCell(cells.filter(Boolean).join(' '))} is above the column names and is skipped.`,
  }));
  return {
    drafts,
    unchangedCount:
      rows.length - drafts.filter(draft => draft.rowNumber !== null).length,
    problems,
    problemRowCount: new Set(problems.map(problem => problem.row)).size,
    notices: sortBy([...titleNotices, ...notices, ...built.notices], 'row'),
  };
}

/** Returns a function that lists a draft's ancestors' names, outermost first. */
export function createAncestorLookup(
  catalog: Catalog,
  drafts: Draft[],
): (draft: Draft) => string[] {
  const draftsById = new Map(drafts.map(draft => [draft.id, draft]));
  const tree = {
    getThing: (id: string) => draftsById.get(id) ?? catalog.getThing(id),
    getChildren: () => [],
  };
  return draft => listAncestors(tree, draft.id).map(ancestor => ancestor.name);
}

/**
 * Returns the first rows whose additions, with their new locations, fit in
 * `availableCount`, and every update that needs no further addition.
 */
export function selectFittingDrafts(
  drafts: Draft[],
  availableCount: number,
): Draft[] {
  const unselected = new Map(drafts.map(draft => [draft.id, draft]));
  let remainingCount = availableCount;
  for (const draft of drafts.filter(({ rowNumber }) => rowNumber !== null)) {
    const chain: Draft[] = [];
    for (
      let link = unselected.get(draft.id);
      link;
      link = unselected.get(link.parentId ?? '')
    ) {
      chain.push(link);
    }
    const additionCount = chain.filter(isAddition).length;
    if (additionCount <= remainingCount) {
      chain.forEach(({ id }) => unselected.delete(id));
    }
    remainingCount = Math.max(remainingCount - additionCount, 0);
  }
  return drafts.filter(({ id }) => !unselected.has(id));
}
