import { useEffect, useState } from 'react';

import type { Archiver } from '@data/files/Archiver';
import type { SourceFile } from '@data/files/FileStore';
import { useAvailableThingCount } from '@data/hooks/useAvailableThingCount';
import { useInventory } from '@data/hooks/useInventory';
import { type Task, useTask } from '@data/hooks/useTask';
import { formatCount } from '@data/values/formatCount';

import { type Backup, openBackup } from './openBackup';
import { planRestore, type RestorePlan } from './planRestore';
import { restoreBackup } from './restoreBackup';

interface RestorePreview {
  backup: Backup;
  plan: RestorePlan;
  isRestored: boolean;
}

interface RestoreFlow extends Pick<Task, 'progress' | 'errorMessage'> {
  /** Null until a backup is open. */
  preview: RestorePreview | null;
  /** Set when the plan has no room for the backup's Things. */
  limitMessage: string | null;
  /** Takes ownership of `source`, a temporary file. */
  openFile(source: SourceFile): Promise<void>;
  startRestore(): Promise<void>;
}

export function useRestore(archiver: Archiver): RestoreFlow {
  const inventory = useInventory();
  const availableCount = useAvailableThingCount();
  const { runTask, progress, errorMessage } = useTask();
  const [sourceUri, setSourceUri] = useState<string | null>(null);
  const [preview, setPreview] = useState<RestorePreview | null>(null);

  useEffect(
    () => () => {
      // The next launch deletes the file if this fails.
      if (sourceUri) {
        inventory.files.removeTemporaryFile(sourceUri).catch(() => {});
      }
    },
    [inventory, sourceUri],
  );

  function openFile(source: SourceFile): Promise<void> {
    return runTask('Checking your backup', async () => {
      setSourceUri(source.uri);
      setPreview(null);
      const backup = await openBackup(inventory.files, archiver, source);
      setPreview({
        backup,
        plan: await planRestore(inventory, backup),
        isRestored: false,
      });
    });
  }

  function startRestore(): Promise<void> {
    return runTask('Restoring your Things', async ({ reportProgress }) => {
      if (preview) {
        const plan = await restoreBackup(
          inventory,
          archiver,
          preview.backup,
          reportProgress,
        );
        setPreview({ ...preview, plan, isRestored: true });
      }
    });
  }

  const additionCount =
    preview && !preview.isRestored ? preview.plan.additionCount : 0;
  const capacity =
    availableCount === 0 ? 'is full' : `has room for ${availableCount} more`;
  const limitMessage =
    additionCount > availableCount
      ? `This backup adds ${formatCount(additionCount, 'Thing')}, and the Free plan ${capacity}.`
      : null;
  return {
    preview,
    limitMessage,
    progress,
    errorMessage,
    openFile,
    startRestore,
  };
}
