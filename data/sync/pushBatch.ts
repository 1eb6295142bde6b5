import groupBy from 'lodash/groupBy';

import type { ApiSchemas } from '@data/api/types';
import type { Database } from '@data/database/Database';
import { selectRecordsIn } from '@data/database/selectRecords';
import { FIELD_NAMES } from '@data/records/collections';

import {
  RECORD_TABLES,
  type RecordKey,
  type RecordTable,
} from './pendingRecords';
import type { StoredRecord } from './storeRecords';

export interface SentRecord {
  tableName: RecordTable;
  record: StoredRecord;
}

const STAMP_NAMES = [
  'id',
  'createdAt',
  'updatedAt',
  'deletedAt',
  'writeId',
  'baseWriteId',
];

const PUSHED_NAMES = Object.fromEntries(
  Object.entries({
    ...FIELD_NAMES,
    tombstones: ['collection', 'purgedAt'],
  }).map(([tableName, names]) => [tableName, [...STAMP_NAMES, ...names]]),
) as Record<RecordTable, string[]>;

/** Loads the records of `keys` that are still pending, in the order of `keys`. */
export async function loadBatch(
  database: Database,
  keys: RecordKey[],
): Promise<SentRecord[]> {
  const recordsById = new Map<string, SentRecord>();
  const keysByTable = groupBy(keys, 'tableName');
  for (const tableName of RECORD_TABLES) {
    const ids = (keysByTable[tableName] ?? []).map(key => key.id);
    const records = await selectRecordsIn(database, tableName, 'id', ids);
    records
      .filter(record => record.isPending)
      .forEach(record => recordsById.set(record.id, { tableName, record }));
  }
  return keys.flatMap(key => recordsById.get(key.id) ?? []);
}

/** Returns the record lists of a push request, without the local columns. */
export function encodeBatch(
  batch: SentRecord[],
): Pick<ApiSchemas['PushRequest'], RecordTable> {
  const lists: Record<string, object[]> = {};
  for (const { tableName, record } of batch) {
    const pushed: Record<string, unknown> = {};
    for (const name of PUSHED_NAMES[tableName]) {
      pushed[name] = record[name as keyof StoredRecord];
    }
    if (record.priorWrites !== null) {
      pushed.priorWrites = record.priorWrites;
    }
    (lists[tableName] ??= []).push(pushed);
  }
  return lists;
}
