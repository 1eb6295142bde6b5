import { v4 as createUuid } from 'uuid';

import type { Account } from '@data/api/types';
import { selectRecords } from '@data/database/selectRecords';
import { TABLES } from '@data/database/tables';
import type { Inventory } from '@data/inventory/Inventory';
import { DEFAULT_METADATA } from '@data/inventory/metadata';
import type { Transaction } from '@data/inventory/Transaction';
import { stageFullUpload } from '@data/sync/fullUpload';
import { RECORD_TABLES } from '@data/sync/pendingRecords';
import { removeRecord } from '@data/sync/storeRecords';

/** Turns one account's records into new records that no server has seen. */
async function stageDetachment(
  inventory: Inventory,
  transaction: Transaction,
): Promise<void> {
  stageFullUpload(inventory, transaction);
  for (const tableName of RECORD_TABLES) {
    transaction.queueStatements(tableName, [
      {
        sql: `UPDATE ${tableName}
              SET baseWriteId = NULL, baseUpdatedAt = NULL, syncProblem = NULL`,
      },
    ]);
  }
  // Only the former account has these files.
  const cloudOnlyAttachments = await selectRecords(
    inventory.database,
    'attachments',
    'WHERE hasFile = 0 AND deletedAt IS NULL',
  );
  cloudOnlyAttachments.forEach(attachment =>
    removeRecord(transaction, 'attachments', attachment),
  );
  // Autosaves belong to the device, not to the account.
  const { autosaves } = inventory.metadata;
  transaction.setMetadata({ ...DEFAULT_METADATA, autosaves });
}

/** Whether signing in to `account` would upload another account's records. */
export async function hasOtherOwner(
  { database, metadata }: Inventory,
  account: Account,
): Promise<boolean> {
  if (metadata.ownerId === null || metadata.ownerId === account.userId) {
    return false;
  }
  const rows = await database.query('SELECT 1 FROM things LIMIT 1');
  return rows.length > 0;
}

/** Gives the local records to `account`. */
export function claimInventory(
  inventory: Inventory,
  account: Account,
): Promise<void> {
  return inventory.runTransaction(async transaction => {
    const { ownerId } = inventory.metadata;
    if (ownerId !== null && ownerId !== account.userId) {
      await stageDetachment(inventory, transaction);
    }
    transaction.setMetadata({
      ownerId: account.userId,
      account,
      thingLimit: account.thingLimit,
      // A phone's backup copies the database, so a lasting id could name two devices.
      deviceId: createUuid(),
    });
  }, 'sync');
}

/** Keeps the records and their owner after a session, under a guest's Thing limit. */
export function retainInventory(inventory: Inventory): Promise<void> {
  const { thingLimit, deviceId } = DEFAULT_METADATA;
  return inventory.runTransaction(
    transaction => transaction.setMetadata({ thingLimit, deviceId }),
    'sync',
  );
}

/** Makes the records of a deleted account a guest's. */
export function releaseInventory(inventory: Inventory): Promise<void> {
  return inventory.runTransaction(
    transaction => stageDetachment(inventory, transaction),
    'sync',
  );
}

/** Deletes every record and file on the device. */
export async function wipeInventory(inventory: Inventory): Promise<void> {
  await inventory.runTransaction(async transaction => {
    const thingIds = inventory.catalog
      .getAllThings('created')
      .map(({ id }) => id);
    for (const tableName of Object.keys(TABLES)) {
      const statement = { sql: `DELETE FROM ${tableName}` };
      transaction.queueStatements(tableName, [statement], thingIds);
    }
    transaction.setMetadata(DEFAULT_METADATA);
    const fileNames = await inventory.files.listNames();
    fileNames.forEach(name => transaction.obsoleteFileNames.push(name));
  }, 'sync');
  await inventory.files.clearTemporaryFiles();
}
