import type { ReactElement } from 'react';
import { mdiCheck } from '@mdi/js';

import { BACKUP_MESSAGES } from '@data/backup/backupMessages';
import { listContentRows } from '@data/backup/describeBackup';
import type { BackupExport } from '@data/backup/exportBackup';
import {
  useBackupContents,
  useBackupExport,
} from '@data/backup/useBackupExport';
import { formatBytes } from '@data/values/formatCount';
import { Banner } from '@web/components/Banner';
import { Button } from '@web/components/Button';
import { EmptyState } from '@web/components/EmptyState';
import { saveFile } from '@web/files/saveFile';

import { MissingFiles } from './MissingFiles';
import { RowGroup } from './RowGroup';
import { TransferDialog } from './TransferDialog';
import { useArchiver } from './useArchiver';

const TITLE = 'Export a backup';

function saveBackup({ file }: BackupExport): void {
  saveFile(file.uri, file.fileName);
}

export function ExportDialog(): ReactElement {
  const flow = useBackupExport(useArchiver());
  const contents = useBackupContents().data;
  const { result } = flow;
  const exportAndSave = (): Promise<void> => flow.startExport(saveBackup);

  if (!result) {
    return (
      <TransferDialog
        title={TITLE}
        task={flow}
        confirm={{ label: 'Export backup', onPress: exportAndSave }}
      >
        <p>{BACKUP_MESSAGES.exportIntroduction}</p>
        <RowGroup
          footer={BACKUP_MESSAGES.contents}
          items={contents ? listContentRows(contents) : []}
          getRowProps={({ title, value }) => ({ title, children: value })}
        />
      </TransferDialog>
    );
  }

  const isComplete = result.missingFiles.length === 0;
  return (
    <TransferDialog
      title={TITLE}
      task={flow}
      cancelLabel={isComplete ? 'Done' : 'Cancel'}
      actions={
        !isComplete && <Button onPress={exportAndSave}>Try again</Button>
      }
      confirm={{
        label: isComplete ? 'Download again' : 'Download without them',
        onPress: () => saveBackup(result),
      }}
    >
      {isComplete ? (
        <EmptyState
          icon={mdiCheck}
          title="Your backup is ready"
          message={`${result.file.fileName} · ${formatBytes(result.file.bytes)}`}
        />
      ) : (
        <Banner tone="warning" title="Some files are missing">
          They couldn’t be downloaded, or their device hasn’t uploaded them.
          Everything else is in the backup.
        </Banner>
      )}
      <MissingFiles files={result.missingFiles} />
    </TransferDialog>
  );
}
