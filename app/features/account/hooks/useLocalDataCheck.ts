import { useEffect, useRef, useState } from 'react';

import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/useServices';
import { measureStoredData } from '@data/account/storedData';
import { useInventory } from '@data/hooks/useInventory';
import { useSession, useSyncClient } from '@data/sync/useSync';
import { formatBytes, formatCount } from '@data/values/formatCount';

export interface Download {
  completedCount: number;
  totalCount: number;
  cancelDownload(): void;
}

interface LocalDataCheck {
  /** Offers to download the cloud-only files. Resolves with whether to continue. */
  confirmKeep(): Promise<boolean>;
  /** Offers to sync or export what only this device has. Resolves with whether to continue. */
  confirmWipe(): Promise<boolean>;
  download: Download | null;
}

/** The questions that prevent a loss of data when the device leaves an account. */
export function useLocalDataCheck(): LocalDataCheck {
  const { dialogs } = useServices();
  const { database } = useInventory();
  const client = useSyncClient();
  const navigation = useAppNavigation();
  const isSignedIn = useSession().status === 'signedIn';
  const [download, setDownload] = useState<Download | null>(null);

  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Returns false when the user cancels or leaves the screen. */
  async function downloadFiles(): Promise<boolean> {
    const controller = new AbortController();
    controllerRef.current = controller;
    const cancelDownload = (): void => controller.abort();
    try {
      await client.downloadCloudOnlyFiles({
        signal: controller.signal,
        onProgress: progress => setDownload({ ...progress, cancelDownload }),
      });
    } finally {
      setDownload(null);
    }
    return !controller.signal.aborted;
  }

  async function confirmKeep(isRetry = false): Promise<boolean> {
    const { count, bytes } = (await measureStoredData(database)).cloudOnlyFiles;
    if (count === 0) {
      return true;
    }
    const files = formatCount(count, 'file');
    const choice = await dialogs.showAlert({
      title: isRetry
        ? `Couldn’t download ${files}`
        : `Download ${files} first?`,
      message: `${formatBytes(bytes)} of your photos and files are in the cloud and not on this device.`,
      actions: [
        { id: 'download', label: isRetry ? 'Try again' : 'Download' },
        { id: 'skip', label: 'Continue without them', isDestructive: true },
      ],
    });
    return choice === 'download'
      ? (await downloadFiles()) && confirmKeep(true)
      : choice === 'skip';
  }

  async function confirmWipe(canSync = isSignedIn): Promise<boolean> {
    const stored = await measureStoredData(database);
    if (stored.deviceOnlyRecordCount + stored.deviceOnlyFiles.count === 0) {
      return true;
    }
    const counts = {
      change: stored.deviceOnlyRecordCount,
      file: stored.deviceOnlyFiles.count,
    };
    const unsynced = Object.entries(counts)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun))
      .join(' and ');
    const choice = await dialogs.showAlert({
      title: 'Some data is only on this device',
      message: `You would lose ${unsynced} that didn’t sync. This can’t be undone.`,
      actions: [
        canSync
          ? { id: 'sync', label: 'Sync first' }
          : { id: 'export', label: 'Export first' },
        { id: 'wipe', label: 'Remove anyway', isDestructive: true },
      ],
    });
    if (choice === 'sync') {
      await client.syncNow();
      return confirmWipe(false);
    }
    if (choice === 'export') {
      navigation.navigate('Export');
    }
    return choice === 'wipe';
  }

  return { confirmKeep, confirmWipe, download };
}
