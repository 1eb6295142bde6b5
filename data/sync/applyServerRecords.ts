import type { Database } from '@data/database/Database';
import { selectRecordsIn } from '@data/database/selectRecords';
import { createRevivalStamps } from '@data/inventory/stamps';
import type { Transaction } from '@data/inventory/Transaction';
import type { Attachment } from '@data/records/attachment';
import {
  type AnyRecord,
  DEPENDENT_COLLECTIONS,
  getThingId,
} from '@data/records/collections';
import type {
  Collection,
  RecordStamps,
  Tombstone,
} from '@data/records/RecordStamps';

import { isForgottenBeforePurge, isUnsyncedEdit } from './pendingRecords';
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

export type ServerRecords = Partial<Record<Collection, ServerRecord[]>>;

interface Replacement {
  local: AnyRecord | undefined;
  received: ServerRecord & RecordStamps;
}

function storeTombstone(
  transaction: Transaction,
  tombstone: Tombstone,
  local: AnyRecord | undefined,
): void {
  const { collection } = tombstone;
  if (
    local &&
    (isUnsyncedEdit(local) || isForgottenBeforePurge(local, tombstone)) &&
    isRestorable(local)
  ) {
    transaction.putRecord(collection, {
      ...local,
      ...createRevivalStamps(local, tombstone, transaction.now, null),
    });
    return;
  }
  if (local) {
    removeRecord(transaction, collection, local);
  }
  transaction.putRecord('tombstones', tombstone);
}

function storeRecord(
  transaction: Transaction,
  collection: Collection,
  { local, received }: Replacement,
): void {
  if ('purgedAt' in received) {
    storeTombstone(transaction, received, local);
  } else if ('mime' in received) {
    storeAttachment(transaction, received, local as Attachment | undefined);
  } else {
    transaction.putRecord(collection, received);
  }
}

/**
 * Replaces local records with the server's, except where `canReplace` is false.
 * Returns the ids of the purged Things that the device keeps.
 */
export async function applyServerRecords(
  database: Database,
  transaction: Transaction,
  serverRecords: ServerRecords,
  canReplace: (local: StoredRecord, received: ServerRecord) => boolean,
): Promise<Set<string>> {
  async function stageReplacements(
    collection: Collection,
  ): Promise<Replacement[]> {
    const records = serverRecords[collection] ?? [];
    const ids = records.map(record => record.id);
    const storedRecords = [
      ...(await selectRecordsIn(database, collection, 'id', ids)),
      ...(await selectRecordsIn(database, 'tombstones', 'id', ids)),
    ];
    const storedById = new Map(
      storedRecords.map(record => [record.id, record]),
    );

    const replacements: Replacement[] = [];
    for (const record of records) {
      const stored = storedById.get(record.id);
      if (stored && !canReplace(stored, record)) {
        continue;
      }
      const isTombstone = stored !== undefined && 'purgedAt' in stored;
      if (isTombstone) {
        transaction.removeRecord('tombstones', stored);
      }
      const local = isTombstone ? undefined : stored;
      replacements.push({ local, received: markAcknowledged(record) });
    }
    return replacements;
  }

  const deletions: ThingDeletion[] = [];
  for (const replacement of await stageReplacements('things')) {
    if (replacement.local && replacement.received.deletedAt !== null) {
      deletions.push(replacement as ThingDeletion);
    } else {
      storeRecord(transaction, 'things', replacement);
    }
  }
  const { keptIds, removedIds } = await applyThingDeletions(
    database,
    transaction,
    deletions,
  );

  // The purge of a Thing has already kept or removed its local records.
  for (const collection of DEPENDENT_COLLECTIONS) {
    for (const { local, received } of await stageReplacements(collection)) {
      if (local && removedIds.has(getThingId(local))) {
        storeRecord(transaction, collection, { local: undefined, received });
      } else if (!local || !keptIds.has(getThingId(local))) {
        storeRecord(transaction, collection, { local, received });
      }
    }
  }
  return keptIds;
}
