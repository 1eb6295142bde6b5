import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { Hero } from '@app/components/Hero';
import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services/useServices';
import { BACKUP_MESSAGES } from '@data/backup/backupMessages';
import { describeBackup } from '@data/backup/describeBackup';
import { hasChanges } from '@data/backup/planRestore';
import { useRestore } from '@data/backup/useRestore';

import { FileCard } from '../components/FileCard';
import { LimitBanner } from '../components/LimitBanner';
import { RestoreSummary } from '../components/RestoreSummary';
import { TransferScreen } from '../components/TransferScreen';
import { usePickDocument } from '../hooks/usePickDocument';

const TITLE = 'Restore';

export function RestoreBackupScreen({
  navigation,
}: ScreenProps<'RestoreBackup'>): ReactElement {
  const { archiver, locale } = useServices();
  const flow = useRestore(archiver);
  const pickBackup = usePickDocument('zip', flow.openFile);
  const { preview, limitMessage } = flow;
  const doneAction = { label: 'Done', onPress: navigation.goBack };

  if (!preview) {
    return (
      <TransferScreen
        title={TITLE}
        task={flow}
        primaryAction={{
          label: 'Choose a backup',
          onPress: pickBackup.runAction,
          isLoading: pickBackup.isRunning,
        }}
      >
        <Hero
          icon="backup-restore"
          color="teal"
          title="Bring your Things back"
          message={BACKUP_MESSAGES.restoreIntroduction}
        />
        <Banner
          tone="accent"
          icon="shield-check-outline"
          message={BACKUP_MESSAGES.merge}
        />
      </TransferScreen>
    );
  }

  if (preview.isRestored) {
    return (
      <TransferScreen title={TITLE} task={flow} primaryAction={doneAction}>
        <Hero
          isAlert
          icon="check"
          color="accent"
          title="Backup restored"
          message={preview.backup.source.fileName}
        />
        <RestoreSummary plan={preview.plan} />
      </TransferScreen>
    );
  }

  const canRestore = hasChanges(preview.plan);
  return (
    <TransferScreen
      title={TITLE}
      task={flow}
      primaryAction={
        canRestore
          ? {
              label: 'Restore',
              onPress: flow.startRestore,
              isDisabled: limitMessage !== null,
            }
          : doneAction
      }
      secondaryAction={{
        label: 'Choose another file',
        onPress: pickBackup.runAction,
        isLoading: pickBackup.isRunning,
      }}
    >
      <FileCard
        icon="folder-zip-outline"
        color="teal"
        fileName={preview.backup.source.fileName}
        description={describeBackup(preview.backup, locale)}
      />
      {limitMessage && <LimitBanner message={limitMessage} />}
      {!canRestore && (
        <Banner
          tone="accent"
          icon="check-circle-outline"
          title="Nothing to restore"
          message={BACKUP_MESSAGES.unchanged}
        />
      )}
      <RestoreSummary
        plan={preview.plan}
        header="In this backup"
        footer={BACKUP_MESSAGES.merge}
      />
    </TransferScreen>
  );
}
