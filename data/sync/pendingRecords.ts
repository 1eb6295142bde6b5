import sortBy from 'lodash/sortBy';

import type { Inventory } from '@data/inventory/Inventory';
import { isUnknownToPurge } from '@data/inventory/priorWrites';
import { COLLECTIONS } from '@data/records/collections';
import type { Collection, RecordStamps } from '@data/records/RecordStamps';

import { countRows } from './countRows';

export type RecordTable = Collection | 'tombstones';

/** In push order. */
export const RECORD_TABLES: RecordTable[] = [...COLLECTIONS, 'tombstones'];

export interface RecordKey {
  tableName: RecordTable;
  id: string;
}

/** False for an acknowledged record that is pending only because the server was restored. */
export function isUnsyncedEdit(record: RecordStamps): boolean {
  return record.isPending && record.writeId !== record.baseWriteId;
}

/** Whether a restored server forgot the acknowledged `record` before `deletion` purged it. */
export function isForgottenBeforePurge(
  record: RecordStamps,
  deletion: RecordStamps,
): boolean {
  return (
    record.isPending &&
    !isUnsyncedEdit(record) &&
    isUnknownToPurge(record, deletion)
  );
}

function buildIsAcknowledged(tableName: Collection, column: string): string {
  return `NOT EXISTS (SELECT 1 FROM ${tableName} AS parent
                      WHERE parent.id = pending.${column} AND parent.isPending = 1)`;
}

const HAS_ACKNOWLEDGED_PARENTS: Record<RecordTable, string> = {
  things: buildIsAcknowledged('things', 'parentId'),
  entries: buildIsAcknowledged('things', 'thingId'),
  attachments: `${buildIsAcknowledged('things', 'thingId')}
                AND ${buildIsAcknowledged('entries', 'maintenanceId')}`,
  tagLinks: buildIsAcknowledged('things', 'thingId'),
  tombstones: '1',
};

export function countBlockedThings({ database }: Inventory): Promise<number> {
  return countRows(
    database,
    ['things'],
    `syncProblem IN ('thingLimit', 'parentUnknown') AND deletedAt IS NULL`,
  );
}

async function isBelowThingLimit(inventory: Inventory): Promise<boolean> {
  const { catalog, database, metadata } = inventory;
  if (metadata.thingLimit === null) {
    return true;
  }
  const withheldCount = await countRows(
    database,
    ['things'],
    'syncProblem IS NOT NULL AND deletedAt IS NULL',
  );
  return catalog.thingCount - withheldCount < metadata.thingLimit;
}

/** Lists the pending records that the server may accept now, parents first. */
export async function listSendableRecords(
  inventory: Inventory,
): Promise<RecordKey[]> {
  const { catalog, database } = inventory;
  const isBelowLimit = await isBelowThingLimit(inventory);
  const selects = RECORD_TABLES.map(
    tableName => `
      SELECT '${tableName}' AS tableName, id,
        ${tableName === 'tombstones' ? 'collection' : `'${tableName}'`} AS collection
      FROM ${tableName} AS pending
      WHERE isPending = 1 AND (
        syncProblem IS NULL OR syncProblem = 'deleted'
        OR (syncProblem = 'thingLimit' AND ${Number(isBelowLimit)})
        OR (syncProblem = 'parentUnknown' AND ${HAS_ACKNOWLEDGED_PARENTS[tableName]}))`,
  );
  const rows = await database.query<RecordKey & { collection: Collection }>(
    selects.join(' UNION ALL '),
  );

  // A deleted Thing is not in the catalog. It follows the Things that may hold it.
  const getDepth = (id: string): number =>
    catalog.getThing(id) ? catalog.getAncestors(id).length : Infinity;
  return sortBy(rows, [
    row => RECORD_TABLES.indexOf(row.tableName),
    row =>
      row.tableName === 'things'
        ? getDepth(row.id)
        : COLLECTIONS.indexOf(row.collection),
  ]);
}
