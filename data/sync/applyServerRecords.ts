import type { Database } from '@data/database/Database';
import { selectRecordsIn } from '@data/database/selectRecords';
import { createStamps } from '@data/inventory/stamps';
import type { Transaction } from '@data/inventory/Transaction';
import type { Attachment } from '@data/records/attachment';
import type { AnyRecord } from '@data/records/collections';
import type {
  Collection,
  RecordStamps,
  Tombstone,
} from '@data/records/RecordStamps';
import type { Thing } from '@data/records/thing';

import { isUnsyncedEdit } from './pendingRecords';
import {
  markAcknowledged,
  removeRecord,
  type ServerRecord,
  storeAttachment,
  type StoredRecord,
} from './storeRecords';
import {
  applyThingDeletions,
  isRestorable,
  type ThingDeletion,
} from './thingDeletions';

export type ServerRecords = Record<Collection, ServerRecord[]>;

/** Loads the local record or tombstone of each id. */
export async function loadLocalRecords(
  database: Database,
  collection: Collection,
  ids: string[],
): Promise<Map<string, StoredRecord>> {
  const records = [
    ...(await selectRecordsIn(database, collection, 'id', ids)),
    ...(await selectRecordsIn(database, 'tombstones', 'id', ids)),
  ];
  return new Map(records.map(record => [record.id, record]));
}

function storeTombstone(
  transaction: Transaction,
  tombstone: Tombstone,
  local: AnyRecord | undefined,
): void {
  const { collection } = tombstone;
  if (local && isUnsyncedEdit(local) && isRestorable(local)) {
    // An edit that is based on the tombstone replaces it on the server.
    transaction.put(collection, {
      ...local,
      ...createStamps(local.id, tombstone, transaction.now, null),
    });
    return;
  }
  if (local) {
    removeRecord(transaction, collection, local);
  }
  transaction.put('tombstones', tombstone);
}

function storeRecord(
  transaction: Transaction,
  collection: Collection,
  record: ServerRecord & RecordStamps,
  local: AnyRecord | undefined,
): void {
  if ('purgedAt' in record) {
    storeTombstone(transaction, record, local);
  } else if ('mime' in record) {
    storeAttachment(transaction, record, local as Attachment | undefined);
  } else {
    transaction.put(collection, record);
  }
}

/**
 * Replaces local records with the server's, except those for which `canReplace`
 * is false. Returns the ids of the purged Things that the device keeps.
 */
export async function applyServerRecords(
  database: Database,
  transaction: Transaction,
  serverRecords: Partial<ServerRecords>,
  canReplace: (local: StoredRecord) => boolean,
): Promise<Set<string>> {
  const deletions: ThingDeletion[] = [];
  const lists = Object.entries(serverRecords) as [Collection, ServerRecord[]][];
  for (const [collection, records] of lists) {
    const ids = records.map(record => record.id);
    const localRecords = await loadLocalRecords(database, collection, ids);
    for (const received of records) {
      const stored = localRecords.get(received.id);
      if (stored && !canReplace(stored)) {
        continue;
      }
      const isTombstone = stored !== undefined && 'purgedAt' in stored;
      if (isTombstone) {
        transaction.remove('tombstones', stored);
      }
      const local = isTombstone ? undefined : stored;
      const record = markAcknowledged(received);
      if (collection === 'things' && local && record.deletedAt !== null) {
        deletions.push({
          local: local as Thing,
          received: record as Thing | Tombstone,
        });
      } else {
        storeRecord(transaction, collection, record, local);
      }
    }
  }
  return applyThingDeletions(database, transaction, deletions);
}
