import dayjs from 'dayjs';

import { selectRecords } from '@data/database/selectRecords';
import { type Attachment, getStoredNames } from '@data/records/attachment';
import { DEPENDENT_COLLECTIONS } from '@data/records/collections';
import { LIMITS } from '@data/records/limits';
import { stageThingPurges } from '@data/things/deletedThings';

import type { Inventory } from './Inventory';

/** An account's records follow the server: another device may restore them. */
function purgeExpiredGuestRecords(inventory: Inventory): Promise<void> {
  const { database } = inventory;
  return inventory.runTransaction(async transaction => {
    if (inventory.metadata.ownerId !== null) {
      return;
    }
    const clause = 'WHERE deletedAt IS NOT NULL AND deletedAt < ?';
    const cutoff = [
      dayjs(transaction.now)
        .subtract(LIMITS.retentionDays, 'day')
        .toISOString(),
    ];
    for (const collection of DEPENDENT_COLLECTIONS) {
      const records = await selectRecords(database, collection, clause, cutoff);
      records.forEach(record => transaction.purgeRecord(collection, record));
    }
    const things = await selectRecords(database, 'things', clause, cutoff);
    await stageThingPurges(database, transaction, things);
  });
}

/** Removes the files that neither an attachment nor an autosave refers to. */
async function removeUnreferencedFiles({
  database,
  files,
  metadata,
}: Inventory): Promise<void> {
  const names = await files.listNames();
  const attachments = await database.query<Pick<Attachment, 'id' | 'type'>>(
    'SELECT id, type FROM attachments WHERE deletedAt IS NULL',
  );
  const drafts = metadata.autosaves.flatMap(autosave => autosave.attachments);
  const referencedNames = new Set(
    [...attachments, ...drafts].flatMap(getStoredNames),
  );
  await Promise.all(
    names
      .filter(name => !referencedNames.has(name))
      .map(name => files.removeFile(name)),
  );
}

/** Call once at launch, before an editor can import a file. */
export async function cleanUpInventory(inventory: Inventory): Promise<void> {
  await removeUnreferencedFiles(inventory);
  await inventory.files.clearTemporaryFiles();
  await purgeExpiredGuestRecords(inventory);
}
