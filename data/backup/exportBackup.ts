import partition from 'lodash/partition';

import { selectRecords } from '@data/database/selectRecords';
import type { Archiver } from '@data/files/Archiver';
import type { SourceFile } from '@data/files/FileStore';
import type { Inventory } from '@data/inventory/Inventory';
import { getStoredName } from '@data/records/attachment';
import type { RecordByCollection } from '@data/records/collections';
import type { Collection } from '@data/records/RecordStamps';
import type { SyncClient } from '@data/sync/SyncClient';
import { toCalendarDate } from '@data/values/calendarDate';

import {
  type BackupRecord,
  type Manifest,
  MANIFEST_NAME,
  serializeManifest,
  toBackupRecord,
} from './manifest';

/** An attachment whose content is not in the backup. */
export interface MissingFile {
  id: string;
  fileName: string;
  thingName: string;
}

export interface BackupExport {
  file: SourceFile;
  missingFiles: MissingFile[];
}

interface ExportOptions {
  /** Downloads the cloud-only files first. */
  syncClient?: Pick<SyncClient, 'downloadCloudOnlyFiles'>;
  onProgress?(label: string, fraction: number): void;
  signal?: AbortSignal;
}

/** Things in Recently deleted are included, with their entries and files. */
function selectManifest(inventory: Inventory): Promise<Manifest> {
  async function selectBackupRecords<Name extends Collection>(
    collection: Name,
  ): Promise<BackupRecord<Name>[]> {
    const condition = collection === 'things' ? '' : 'WHERE deletedAt IS NULL';
    const records = await selectRecords(
      inventory.database,
      collection,
      `${condition} ORDER BY createdAt, id`,
    );
    return records.map(record =>
      toBackupRecord(collection, record as RecordByCollection[Name]),
    );
  }

  // No write runs between the reads.
  return inventory.runTransaction(async transaction => ({
    exportedAt: transaction.now,
    things: await selectBackupRecords('things'),
    entries: await selectBackupRecords('entries'),
    attachments: await selectBackupRecords('attachments'),
    tagLinks: await selectBackupRecords('tagLinks'),
  }));
}

export function describeMissingFiles(
  manifest: Manifest,
  attachments: BackupRecord<'attachments'>[],
): MissingFile[] {
  const namesById = new Map(manifest.things.map(({ id, name }) => [id, name]));
  return attachments.map(({ id, fileName, thingId }) => ({
    id,
    fileName,
    thingName: namesById.get(thingId) ?? '',
  }));
}

/** Writes every record and file to a temporary ZIP. */
export async function exportBackup(
  inventory: Inventory,
  archiver: Archiver,
  { syncClient, onProgress, signal }: ExportOptions = {},
): Promise<BackupExport> {
  const { files } = inventory;
  await syncClient?.downloadCloudOnlyFiles({
    signal,
    onProgress: ({ completedCount, totalCount }) =>
      onProgress?.(
        'Downloading files from the cloud',
        completedCount / (totalCount || 1),
      ),
  });

  const reportPacking = (fraction: number): void =>
    onProgress?.('Packing your backup', fraction);
  reportPacking(0);
  const manifest = await selectManifest(inventory);
  const storedNames = new Set(await files.listNames());
  const [present, missing] = partition(manifest.attachments, attachment =>
    storedNames.has(getStoredName(attachment)),
  );

  const manifestUri = await files.writeTemporaryText(
    MANIFEST_NAME,
    serializeManifest(manifest),
  );
  try {
    const file = await archiver.createArchive(
      `Holdall backup ${toCalendarDate(inventory.getTime())}.zip`,
      [
        { name: MANIFEST_NAME, uri: manifestUri },
        ...present
          .map(getStoredName)
          .map(name => ({ name, uri: files.getUri(name) })),
      ],
      { onProgress: reportPacking, signal },
    );
    return { file, missingFiles: describeMissingFiles(manifest, missing) };
  } finally {
    await files.removeTemporaryFile(manifestUri);
  }
}
