import dayjs from 'dayjs';
import groupBy from 'lodash/groupBy';

import type { Catalog } from '@data/catalog/Catalog';
import type { Database } from '@data/database/Database';
import {
  selectRecord,
  selectRecords,
  selectRecordsIn,
} from '@data/database/selectRecords';
import { UserError } from '@data/errors';
import type { Inventory } from '@data/inventory/Inventory';
import type { Write } from '@data/inventory/priorWrites';
import type { Transaction } from '@data/inventory/Transaction';
import { DEPENDENT_COLLECTIONS } from '@data/records/collections';
import { LIMITS } from '@data/records/limits';
import type { Thing } from '@data/records/thing';

import { findParentProblem } from './hierarchy';

export type ThingLookup =
  | { status: 'found'; thing: Thing }
  | { status: 'deleted'; thing: Thing }
  | { status: 'purged' }
  | { status: 'unknown' };

export async function lookUpThing(
  database: Database,
  id: string,
): Promise<ThingLookup> {
  const thing = await selectRecord(database, 'things', id);
  if (thing) {
    return { status: thing.deletedAt === null ? 'found' : 'deleted', thing };
  }
  const tombstone = await selectRecord(database, 'tombstones', id);
  return { status: tombstone ? 'purged' : 'unknown' };
}

/** Guards a write to a Thing that another device may have deleted meanwhile. */
export function checkThingIsLive(catalog: Catalog, id: string): void {
  if (!catalog.getThing(id)) {
    throw new UserError('This Thing was deleted');
  }
}

/** Returns the Things in Recently deleted, the latest deletion first. */
export function listDeletedThings(database: Database): Promise<Thing[]> {
  return selectRecords(
    database,
    'things',
    'WHERE deletedAt IS NOT NULL ORDER BY deletedAt DESC',
  );
}

export function countDaysUntilPurge(deletedAt: string): number {
  return Math.max(LIMITS.retentionDays - dayjs().diff(deletedAt, 'day'), 0);
}

/** Restores to the top level when the former parent is gone or cannot hold it. */
export function restoreThing(inventory: Inventory, id: string): Promise<Thing> {
  return inventory.runTransaction(async transaction => {
    const thing = await selectRecord(inventory.database, 'things', id);
    if (!thing) {
      throw new UserError('This Thing was deleted permanently.');
    }
    return transaction.updateRecord('things', thing, {
      deletedAt: null,
      parentId: findParentProblem(inventory.catalog, thing)
        ? null
        : thing.parentId,
    });
  });
}

/** Purges Things together with their entries, attachments, tag links and conflicts. */
export async function stageThingPurges(
  database: Database,
  transaction: Transaction,
  things: Thing[],
): Promise<void> {
  const ids = things.map(thing => thing.id);
  const dependents: (Write & { thingId: string })[] = [];
  for (const collection of DEPENDENT_COLLECTIONS) {
    const records = await selectRecordsIn(database, collection, 'thingId', ids);
    for (const record of records) {
      transaction.purgeRecord(collection, record);
      dependents.push(record);
    }
  }
  const conflicts = await selectRecordsIn(
    database,
    'conflicts',
    'thingId',
    ids,
  );
  for (const conflict of conflicts) {
    transaction.removeRecord('conflicts', conflict);
    dependents.push({ ...conflict.record, thingId: conflict.thingId });
  }
  const dependentsByThingId = groupBy(dependents, 'thingId');
  things.forEach(thing =>
    transaction.purgeRecord('things', thing, dependentsByThingId[thing.id]),
  );
}

/** Deletes permanently. A Thing that is not in Recently deleted is left alone. */
export function purgeThings(
  inventory: Inventory,
  ids: string[],
): Promise<void> {
  const { database } = inventory;
  return inventory.runTransaction(async transaction => {
    const things = await selectRecordsIn(database, 'things', 'id', ids);
    await stageThingPurges(
      database,
      transaction,
      things.filter(thing => thing.deletedAt !== null),
    );
  });
}
