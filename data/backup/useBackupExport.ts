import { useState } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';

import type { Archiver } from '@data/files/Archiver';
import { useInventory } from '@data/hooks/useInventory';
import { useInventoryQuery } from '@data/hooks/useInventoryQuery';
import { type Task, useTask } from '@data/hooks/useTask';
import { useSyncClient } from '@data/sync/useSync';

import type { BackupContents } from './describeBackup';
import { type BackupExport, exportBackup } from './exportBackup';

const CONTENTS_SQL = `SELECT
  (SELECT COUNT(*) FROM things) AS thingCount,
  (SELECT COUNT(*) FROM entries WHERE deletedAt IS NULL) AS entryCount,
  TOTAL(type = 'photo') AS photoCount, TOTAL(type = 'file') AS pdfCount, TOTAL(bytes) AS fileBytes
  FROM attachments WHERE deletedAt IS NULL`;

/** Counts what a backup would hold. */
export function useBackupContents(): UseQueryResult<BackupContents> {
  return useInventoryQuery({
    key: ['backupContents'],
    tableNames: ['things', 'entries', 'attachments'],
    readData: async database =>
      (await database.query<BackupContents>(CONTENTS_SQL))[0] as BackupContents,
  });
}

interface BackupExportFlow extends Omit<Task, 'runTask'> {
  result: BackupExport | null;
  /** Calls `onComplete` unless files are missing: the user sees those first. */
  startExport(onComplete: (result: BackupExport) => void): Promise<void>;
}

export function useBackupExport(archiver: Archiver): BackupExportFlow {
  const inventory = useInventory();
  const syncClient = useSyncClient();
  const { runTask, ...task } = useTask();
  const [result, setResult] = useState<BackupExport | null>(null);

  function startExport(
    onComplete: (created: BackupExport) => void,
  ): Promise<void> {
    return runTask(
      'Preparing your backup',
      async ({ reportProgress, signal }) => {
        setResult(null);
        if (result) {
          await inventory.files.removeTemporaryFile(result.file.uri);
        }
        const created = await exportBackup(inventory, archiver, {
          syncClient,
          onProgress: reportProgress,
          signal,
        });
        setResult(created);
        if (created.missingFiles.length === 0 && !signal.aborted) {
          onComplete(created);
        }
      },
    );
  }

  return { ...task, result, startExport };
}
