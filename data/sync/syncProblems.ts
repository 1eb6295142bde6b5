import type { Database } from '@data/database/Database';
import { selectRecords } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import type { Transaction } from '@data/inventory/Transaction';
import {
  type AnyRecord,
  COLLECTIONS,
  getThingId,
} from '@data/records/collections';
import type { Collection } from '@data/records/RecordStamps';

import { countRows } from './countRows';
import { countBlockedThings, RECORD_TABLES } from './pendingRecords';
import type { SyncCounts } from './syncSlice';
import { IS_NOT_UPLOADED } from './uploadQueue';

const IS_REFUSED = `isPending = 1 AND syncProblem = 'invalid'`;
const HAS_FAILED_UPLOAD = `${IS_NOT_UPLOADED} AND uploadState = 'failed'`;

export interface RefusedRecord {
  id: string;
  collection: Collection;
  thingId: string;
  /** The Thing's name, the entry's title or the file's name. */
  title: string;
}

function getTitle(record: AnyRecord): string {
  if ('name' in record) {
    return record.name;
  }
  if ('title' in record) {
    return record.title;
  }
  return 'fileName' in record ? record.fileName : 'Tag';
}

/** Returns the records and files that the server refused. They stay on the device. */
export async function listRefusedRecords(
  database: Database,
): Promise<RefusedRecord[]> {
  const sources: [Collection, string][] = [
    ...COLLECTIONS.map((name): [Collection, string] => [name, IS_REFUSED]),
    ['attachments', HAS_FAILED_UPLOAD],
  ];
  const lists = await Promise.all(
    sources.map(async ([collection, condition]) => {
      const clause = `WHERE ${condition}`;
      const records = await selectRecords(database, collection, clause);
      return records.map(record => ({
        id: record.id,
        collection,
        thingId: getThingId(record),
        title: getTitle(record),
      }));
    }),
  );
  return lists.flat();
}

/** Lets the next sync send the refused records and the failed and blocked files again. */
export function stageRetries(transaction: Transaction): void {
  for (const tableName of RECORD_TABLES) {
    transaction.queueStatements(tableName, [
      { sql: `UPDATE ${tableName} SET syncProblem = NULL WHERE ${IS_REFUSED}` },
    ]);
  }
  transaction.queueStatements('attachments', [
    {
      sql: `UPDATE attachments SET uploadState = 'local' WHERE ${IS_NOT_UPLOADED}`,
    },
  ]);
}

export async function selectSyncCounts(
  inventory: Inventory,
): Promise<SyncCounts> {
  const { database } = inventory;
  const countFiles = (condition: string): Promise<number> =>
    countRows(database, ['attachments'], condition);
  const [records, files, blockedThings, blockedFiles, refused, failed] =
    await Promise.all([
      countRows(database, RECORD_TABLES, 'isPending = 1'),
      countFiles(`${IS_NOT_UPLOADED} AND isPending = 0`),
      countBlockedThings(inventory),
      countFiles(`${IS_NOT_UPLOADED} AND uploadState = 'blockedQuota'`),
      countRows(database, RECORD_TABLES, IS_REFUSED),
      countFiles(HAS_FAILED_UPLOAD),
    ]);
  return {
    unsyncedCount: records + files,
    blockedThingCount: blockedThings,
    blockedFileCount: blockedFiles,
    refusedCount: refused + failed,
  };
}

/** Whether the server has a Thing's latest edit, and its entries, files and tag. */
export async function isThingSaved(
  database: Database,
  thingId: string,
): Promise<boolean> {
  const rows = await database.query(
    `SELECT 1 FROM things WHERE id = ? AND isPending = 1
     UNION ALL SELECT 1 FROM tombstones WHERE id = ? AND isPending = 1
     UNION ALL SELECT 1 FROM entries WHERE thingId = ? AND isPending = 1
     UNION ALL SELECT 1 FROM tagLinks WHERE thingId = ? AND isPending = 1
     UNION ALL SELECT 1 FROM attachments
       WHERE thingId = ? AND (isPending = 1 OR (${IS_NOT_UPLOADED}))`,
    RECORD_TABLES.map(() => thingId),
  );
  return rows.length === 0;
}
