import groupBy from 'lodash/groupBy';

import type { Database } from '@data/database/Database';
import { selectRecordsIn } from '@data/database/selectRecords';
import { isUnknownToPurge } from '@data/inventory/priorWrites';
import { createRevivalStamps, createStamps } from '@data/inventory/stamps';
import type { Transaction } from '@data/inventory/Transaction';
import {
  type AnyRecord,
  DEPENDENT_COLLECTIONS,
} from '@data/records/collections';
import type { ConflictRecord } from '@data/records/conflict';
import type { Collection, Tombstone } from '@data/records/RecordStamps';
import type { Thing } from '@data/records/thing';

import { isForgottenBeforePurge, isUnsyncedEdit } from './pendingRecords';
import { removeRecord } from './storeRecords';

export interface ThingDeletion {
  local: Thing;
  received: Thing | Tombstone;
}

interface Dependent {
  collection: (typeof DEPENDENT_COLLECTIONS)[number];
  thingId: string;
  record: AnyRecord;
}

/** Whether the device has all that it takes to bring the record back. */
export function isRestorable(record: AnyRecord): boolean {
  return record.deletedAt === null && (!('mime' in record) || record.hasFile);
}

async function loadDependents(
  database: Database,
  thingIds: string[],
): Promise<Record<string, Dependent[]>> {
  const lists = await Promise.all(
    DEPENDENT_COLLECTIONS.map(async collection => {
      const records = await selectRecordsIn(
        database,
        collection,
        'thingId',
        thingIds,
      );
      return records.map(record => ({
        collection,
        thingId: record.thingId,
        record,
      }));
    }),
  );
  return groupBy(lists.flat(), 'thingId');
}

/** Whether the device holds a change that the author of the deletion cannot have seen. */
function hasUnseenChange(
  { local, received }: ThingDeletion,
  dependents: Dependent[],
): boolean {
  if (local.deletedAt !== null) {
    return local.syncProblem === 'deleted' || local.syncProblem === 'purged';
  }
  const isChanged = (record: AnyRecord): boolean =>
    isUnsyncedEdit(record) ||
    // Pulls arrive in version order, so a later version is this device's own push.
    (record.version ?? 0) > (received.version ?? 0) ||
    ('mime' in record && record.hasFile && record.remoteKey === null);
  return (
    isUnsyncedEdit(local) ||
    dependents.some(({ record }) => isRestorable(record) && isChanged(record))
  );
}

/** Whether the device holds a save that a restored server forgot before the purge. */
function hasForgottenChange(
  { local, received }: ThingDeletion,
  dependents: Dependent[],
  conflicts: ConflictRecord[],
): boolean {
  const records = [local, ...dependents.map(({ record }) => record)];
  return (
    records.some(
      record =>
        isRestorable(record) && isForgottenBeforePurge(record, received),
    ) ||
    conflicts.some(
      ({ isPending, isDismissed, record }) =>
        isPending && !isDismissed && isUnknownToPurge(record, received),
    )
  );
}

/** Keeps a purged Thing as edits that wait until the user restores it. */
function keepPurgedThing(
  transaction: Transaction,
  { local, received }: ThingDeletion,
  dependents: Dependent[],
): void {
  const { now } = transaction;
  transaction.putRecord('things', {
    ...local,
    ...createRevivalStamps(local, received, now, now),
    syncProblem: 'purged',
  });
  for (const { collection, record } of dependents) {
    if (isRestorable(record)) {
      transaction.putRecord<Collection>(collection, {
        ...record,
        ...createStamps(record.id, record, now, null),
        ...('mime' in record && { remoteKey: null, uploadState: 'local' }),
        syncProblem: 'parentUnknown',
      });
    } else {
      removeRecord(transaction, collection, record);
    }
  }
}

/**
 * Applies other devices' deletions of Things. A Thing with an unseen change is
 * flagged for listDeletionOffers. Returns the ids of the purged Things.
 */
export async function applyThingDeletions(
  database: Database,
  transaction: Transaction,
  deletions: ThingDeletion[],
): Promise<{ keptIds: Set<string>; removedIds: Set<string> }> {
  const ids = deletions.map(({ local }) => local.id);
  const dependentsByThingId = await loadDependents(database, ids);
  const conflictsByThingId = groupBy(
    await selectRecordsIn(database, 'conflicts', 'thingId', ids),
    'thingId',
  );
  const keptIds = new Set<string>();
  const removedIds = new Set<string>();
  for (const deletion of deletions) {
    const { local, received } = deletion;
    const dependents = dependentsByThingId[local.id] ?? [];
    const conflicts = conflictsByThingId[local.id] ?? [];
    const isOffered =
      hasUnseenChange(deletion, dependents) ||
      hasForgottenChange(deletion, dependents, conflicts);
    if (!('purgedAt' in received)) {
      const syncProblem = isOffered ? 'deleted' : null;
      transaction.putRecord('things', { ...received, syncProblem });
    } else if (isOffered) {
      keepPurgedThing(transaction, deletion, dependents);
      keptIds.add(local.id);
    } else {
      removedIds.add(local.id);
      transaction.removeRecord('things', local);
      transaction.putRecord('tombstones', received);
      dependents.forEach(({ collection, record }) =>
        removeRecord(transaction, collection, record),
      );
      conflicts.forEach(conflict =>
        transaction.removeRecord('conflicts', conflict),
      );
    }
  }
  return { keptIds, removedIds };
}
