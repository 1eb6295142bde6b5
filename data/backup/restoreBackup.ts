import {
  discardDrafts,
  THUMBNAIL_OPTIONS,
} from '@data/attachments/importFiles';
import { StorageFullError } from '@data/errors';
import type { Archiver } from '@data/files/Archiver';
import type { Inventory } from '@data/inventory/Inventory';
import type { NewRecord, Transaction } from '@data/inventory/Transaction';
import {
  type AttachmentStorage,
  getStoredName,
  getThumbnailName,
} from '@data/records/attachment';
import type { AnyRecord } from '@data/records/collections';
import type { Collection } from '@data/records/RecordStamps';
import { forEachInBatches } from '@data/values/forEachInBatches';

import { type BackupRecord, createBackupError } from './manifest';
import { type Backup, extractBackup } from './openBackup';
import {
  isWrite,
  needsContent,
  planRestore,
  type RestorePlan,
  type RestoreStep,
} from './planRestore';

type ReportProgress = (label: string, fraction: number) => void;

/** Without a thumbnail, lists show the photo itself. */
async function storeThumbnail(
  { files, imageResizer }: Inventory,
  photo: BackupRecord<'attachments'>,
): Promise<boolean> {
  try {
    const uri = await imageResizer.resizeImage(
      files.getUri(getStoredName(photo)),
      THUMBNAIL_OPTIONS,
    );
    await files.importFile(uri, getThumbnailName(photo));
    return true;
  } catch (error) {
    if (error instanceof StorageFullError) {
      throw error;
    }
    return false;
  }
}

/** Moves the attachments' content into the file store and returns its state, by id. */
async function storeFiles(
  inventory: Inventory,
  archiver: Archiver,
  { source, entriesById }: Backup,
  attachments: BackupRecord<'attachments'>[],
  reportProgress: ReportProgress,
): Promise<Map<string, AttachmentStorage>> {
  const storageById = new Map<string, AttachmentStorage>();
  if (attachments.length === 0) {
    return storageById;
  }
  const extraction = await extractBackup(archiver, source, {
    onProgress: fraction => reportProgress('Unpacking your backup', fraction),
  });
  try {
    for (const [index, attachment] of attachments.entries()) {
      reportProgress('Restoring photos and files', index / attachments.length);
      const path = entriesById.get(attachment.id)?.path ?? '';
      const bytes = await inventory.files.importFile(
        extraction.getUri(path),
        getStoredName(attachment),
      );
      if (bytes !== attachment.bytes) {
        throw createBackupError(
          source.fileName,
          `is damaged: “${path}” doesn’t have its stated size.`,
        );
      }
      const hasThumbnail =
        attachment.type === 'photo' &&
        (await storeThumbnail(inventory, attachment));
      storageById.set(attachment.id, {
        hasFile: true,
        hasThumbnail,
        remoteKey: null,
        uploadState: 'local',
      });
    }
  } finally {
    await extraction.removeFiles();
  }
  return storageById;
}

function stageStep(
  transaction: Transaction,
  step: RestoreStep,
  storage: AttachmentStorage | undefined,
): void {
  const { collection, outcome, record, tombstone } = step;
  const stored = step.stored && ({ ...step.stored, ...storage } as AnyRecord);
  if (!isWrite(step)) {
    if (stored && storage) {
      transaction.putRecord<Collection>(collection, stored);
    }
    return;
  }
  const saved = stored
    ? transaction.updateRecord<Collection>(collection, stored, record)
    : transaction.createRecord<Collection>(
        collection,
        { ...record, ...storage } as NewRecord<Collection>,
        tombstone,
      );
  // An undeleted record keeps its new stamp, which must be later than the deletion's.
  const keepsBackupStamp =
    outcome !== 'undeleted' &&
    saved !== stored &&
    record.updatedAt < saved.updatedAt;
  transaction.putRecord<Collection>(collection, {
    ...saved,
    createdAt: record.createdAt,
    updatedAt: keepsBackupStamp ? record.updatedAt : saved.updatedAt,
  });
}

/** Merges `backup` into the inventory and returns what it did. A failure changes nothing. */
export async function restoreBackup(
  inventory: Inventory,
  archiver: Archiver,
  backup: Backup,
  reportProgress: ReportProgress = () => {},
): Promise<RestorePlan> {
  let attachments: BackupRecord<'attachments'>[] = [];
  try {
    return await inventory.runTransaction(async transaction => {
      const plan = await planRestore(inventory, backup);
      attachments = plan.steps.attachments
        .filter(needsContent)
        .map(step => step.record);
      const storageById = await storeFiles(
        inventory,
        archiver,
        backup,
        attachments,
        reportProgress,
      );
      await forEachInBatches<RestoreStep>(
        Object.values(plan.steps).flat(),
        step => stageStep(transaction, step, storageById.get(step.record.id)),
        fraction => reportProgress('Restoring your Things', fraction),
      );
      return plan;
    });
  } catch (error) {
    await discardDrafts(inventory, attachments);
    throw error;
  }
}
