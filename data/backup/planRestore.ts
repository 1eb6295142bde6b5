import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';

import { selectRecords, selectRecordsIn } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import { getChangedFields } from '@data/records/changedFields';
import type { RecordByCollection } from '@data/records/collections';
import type { Collection, Tombstone } from '@data/records/RecordStamps';
import { repairHierarchy } from '@data/things/repairHierarchy';

import { describeMissingFiles, type MissingFile } from './exportBackup';
import { type BackupRecord, toBackupRecord } from './manifest';
import type { Backup } from './openBackup';

/**
 * - `new`: not in the inventory.
 * - `updated`: the backup's copy is newer.
 * - `undeleted`: deleted here, but not in the backup.
 * - `newerHere`, `unchanged`: left as it is.
 */
export type RestoreOutcome =
  'new' | 'updated' | 'undeleted' | 'newerHere' | 'unchanged';

export interface RestoreStep<Name extends Collection = Collection> {
  collection: Name;
  outcome: RestoreOutcome;
  record: BackupRecord<Name>;
  stored: RecordByCollection[Name] | undefined;
  tombstone: Tombstone | undefined;
}

type RestoreSteps = { [Name in Collection]: RestoreStep<Name>[] };

export interface RestorePlan {
  steps: RestoreSteps;
  /** How many Things the restore adds to the plan's count. */
  additionCount: number;
  /** These attachments are left out, because the backup lacks their content. */
  missingFiles: MissingFile[];
}

export function isWrite({ outcome }: Pick<RestoreStep, 'outcome'>): boolean {
  return outcome !== 'newerHere' && outcome !== 'unchanged';
}

/** A restore never deletes, and never replaces a newer edit. */
function decideOutcome<Name extends Collection>({
  collection,
  record,
  stored,
  tombstone,
}: Omit<RestoreStep<Name>, 'outcome'>): RestoreOutcome {
  if (!stored && !tombstone) {
    return 'new';
  }
  if (record.deletedAt !== null) {
    return 'unchanged';
  }
  if (!stored || stored.deletedAt !== null) {
    return 'undeleted';
  }
  const changedFields = getChangedFields<Collection>(
    collection,
    stored,
    record,
  );
  if (Object.keys(changedFields).length === 0) {
    return 'unchanged';
  }
  return record.updatedAt > stored.updatedAt ? 'updated' : 'newerHere';
}

async function compareRecords<Name extends Collection>(
  { database }: Inventory,
  collection: Name,
  records: BackupRecord<Name>[],
): Promise<RestoreStep<Name>[]> {
  const ids = records.map(record => record.id);
  const storedById = keyBy(
    await selectRecordsIn<Collection>(database, collection, 'id', ids),
    'id',
  );
  const tombstonesById = keyBy(
    await selectRecordsIn(database, 'tombstones', 'id', ids),
    'id',
  );
  return records.map(record => {
    const stored = storedById[record.id] as
      RecordByCollection[Name] | undefined;
    const step = {
      collection,
      record: { ...record },
      stored,
      tombstone: tombstonesById[record.id],
    };
    const outcome = decideOutcome(step);
    // A copy in Recently deleted can hold edits made after the backup.
    if (
      outcome === 'undeleted' &&
      stored &&
      stored.updatedAt > record.updatedAt
    ) {
      step.record = { ...toBackupRecord(collection, stored), deletedAt: null };
    }
    return { ...step, outcome };
  });
}

/** A tag and a Thing each keep the link that they have here. */
async function keepCurrentTagLinks(
  { database }: Inventory,
  steps: RestoreStep<'tagLinks'>[],
): Promise<void> {
  const links = await selectRecords(
    database,
    'tagLinks',
    'WHERE deletedAt IS NULL',
  );
  const linkIdsByKey = new Map(
    links.flatMap(({ id, tagUid, thingId }) => [
      [tagUid, id],
      [thingId, id],
    ]),
  );
  for (const step of steps.filter(isWrite)) {
    const { id, tagUid, thingId } = step.record;
    if ([tagUid, thingId].some(key => (linkIdsByKey.get(key) ?? id) !== id)) {
      step.outcome = 'newerHere';
    } else {
      linkIdsByKey.set(tagUid, id).set(thingId, id);
    }
  }
}

/** Whether the step needs the attachment's content from the backup. */
export function needsContent(step: RestoreStep<'attachments'>): boolean {
  const { outcome, stored } = step;
  return (
    outcome === 'new' ||
    outcome === 'undeleted' ||
    (stored?.deletedAt === null && !stored.hasFile && stored.remoteKey === null)
  );
}

/** Compares a backup with the inventory by id. Planning writes nothing. */
export async function planRestore(
  inventory: Inventory,
  { manifest, entriesById }: Backup,
): Promise<RestorePlan> {
  const things = await compareRecords(inventory, 'things', manifest.things);
  const liveSteps = things.filter(
    step => isWrite(step) && step.record.deletedAt === null,
  );
  repairHierarchy(
    inventory.catalog,
    new Map(liveSteps.map(({ record }) => [record.id, record])),
  );

  const thingIds = new Set(
    things
      .filter(step => step.stored || isWrite(step))
      .map(step => step.record.id),
  );
  const hasThing = ({ thingId }: { thingId: string }): boolean =>
    thingIds.has(thingId);
  const entries = await compareRecords(
    inventory,
    'entries',
    manifest.entries.filter(hasThing),
  );
  const tagLinks = await compareRecords(
    inventory,
    'tagLinks',
    manifest.tagLinks.filter(hasThing),
  );
  await keepCurrentTagLinks(inventory, tagLinks);

  const [missing, attachments] = partition(
    await compareRecords(
      inventory,
      'attachments',
      manifest.attachments.filter(hasThing),
    ),
    step => needsContent(step) && !entriesById.has(step.record.id),
  );
  return {
    steps: { things, entries, attachments, tagLinks },
    additionCount: liveSteps.filter(step => step.outcome !== 'updated').length,
    missingFiles: describeMissingFiles(
      manifest,
      missing.map(step => step.record),
    ),
  };
}

export function hasChanges({ steps }: RestorePlan): boolean {
  return (
    Object.values(steps).some(list => list.some(isWrite)) ||
    steps.attachments.some(needsContent)
  );
}
