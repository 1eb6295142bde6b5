import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { Hero } from '@app/components/Hero';
import { ListGroup } from '@app/components/list/ListGroup';
import { useAction } from '@app/hooks/useAction';
import { useUpdatePreferences } from '@app/redux/hooks';
import { useServices } from '@app/services/useServices';
import { BACKUP_MESSAGES } from '@data/backup/backupMessages';
import { listContentRows } from '@data/backup/describeBackup';
import type { BackupExport } from '@data/backup/exportBackup';
import {
  useBackupContents,
  useBackupExport,
} from '@data/backup/useBackupExport';
import { useMetadata } from '@data/hooks/useInventory';
import { useIsFirstSyncRunning, useSyncState } from '@data/sync/useSync';
import { formatBytes } from '@data/values/formatCount';

import { FileCard } from '../components/FileCard';
import { MissingFilesGroup } from '../components/MissingFilesGroup';
import { TransferScreen } from '../components/TransferScreen';
import { useLastExportLabel } from '../hooks/useLastExportLabel';
import { useSaveOrShare } from '../hooks/useSaveOrShare';

function ExportOverview(): ReactElement {
  const isGuest = useMetadata('ownerId') === null;
  const isIncomplete = useSyncState(
    ({ status, lastSyncAt }) => status !== 'localOnly' && lastSyncAt === null,
  );
  const { data: contents, isError, refetch } = useBackupContents();
  const lastExportLabel = useLastExportLabel();
  return (
    <>
      <Hero
        icon="tray-arrow-up"
        color="purple"
        title="Keep a backup"
        message={BACKUP_MESSAGES.exportIntroduction}
      />
      {isGuest && contents?.thingCount !== 0 && (
        <Banner
          tone="warning"
          icon="cellphone"
          title="This device holds the only copy"
          message="Save the backup somewhere else, such as a computer or a cloud drive."
        />
      )}
      {isIncomplete && (
        <Banner
          tone="warning"
          icon="cloud-sync-outline"
          title="Your Things are still arriving"
          message="Export once they have synced. Without a connection, a backup holds only what this device has."
        />
      )}
      <ListGroup header="In the backup" footer={BACKUP_MESSAGES.contents}>
        {contents &&
          listContentRows(contents).map(row => (
            <ListGroup.Row key={row.title} {...row} />
          ))}
        {isError && (
          <ListGroup.RetryRow subject="the summary" onRetry={refetch} />
        )}
      </ListGroup>
      <ListGroup>
        <ListGroup.Row title="Last export" value={lastExportLabel} />
      </ListGroup>
    </>
  );
}

function ExportResult({ file, missingFiles }: BackupExport): ReactElement {
  return (
    <>
      {missingFiles.length === 0 ? (
        <Hero
          isAlert
          icon="check"
          color="accent"
          title="Your backup is ready"
          message="Keep it somewhere other than this device."
        />
      ) : (
        <Hero
          isAlert
          icon="cloud-alert-outline"
          color="yellow"
          title="Some files are missing"
          message="They aren’t on this device and couldn’t be downloaded. Everything else is in the backup."
        />
      )}
      <FileCard
        icon="folder-zip-outline"
        color="purple"
        fileName={file.fileName}
        description={formatBytes(file.bytes)}
      />
      <MissingFilesGroup files={missingFiles} />
    </>
  );
}

export function ExportScreen(): ReactElement {
  const { archiver } = useServices();
  const saveOrShareFile = useSaveOrShare();
  const updatePreferences = useUpdatePreferences();
  const flow = useBackupExport(archiver);
  const shareBackup = useAction(async ({ file }: BackupExport) => {
    if (await saveOrShareFile({ ...file, mime: 'application/zip' })) {
      updatePreferences({ lastExportAt: new Date().toISOString() });
    }
  }, 'Couldn’t save the backup');
  const isReceiving = useIsFirstSyncRunning();
  const { result } = flow;
  const exportAndShare = (): Promise<void> =>
    flow.startExport(shareBackup.runAction);

  return (
    <TransferScreen
      title="Export"
      task={flow}
      primaryAction={
        result
          ? {
              label: 'Save or share',
              onPress: () => shareBackup.runAction(result),
              isLoading: shareBackup.isRunning,
            }
          : {
              label: 'Export backup',
              onPress: exportAndShare,
              isDisabled: isReceiving,
            }
      }
      secondaryAction={
        result?.missingFiles.length
          ? { label: 'Try again', onPress: exportAndShare }
          : undefined
      }
    >
      {result ? <ExportResult {...result} /> : <ExportOverview />}
    </TransferScreen>
  );
}
