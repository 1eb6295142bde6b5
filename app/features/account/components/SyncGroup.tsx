import type { ReactElement } from 'react';
import { useIsFocused } from '@react-navigation/native';

import { ListGroup } from '@app/components/list/ListGroup';
import { ProgressBar } from '@app/components/ProgressBar';
import { useAction } from '@app/hooks/useAction';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useServices } from '@app/services/useServices';
import { useToday } from '@data/hooks/useToday';
import { describeInstant, describeProgress } from '@data/sync/describeSync';
import { SYNC_STATUS_LABELS } from '@data/sync/syncSlice';
import { useSyncClient, useSyncState } from '@data/sync/useSync';
import { formatCount } from '@data/values/formatCount';

import { SyncStatusLabel } from './SyncStatusLabel';

export function SyncGroup(): ReactElement {
  const client = useSyncClient();
  const { locale } = useServices();
  const today = useToday();
  const { status, errorMessage, lastSyncAt, progress, unsyncedCount } =
    useSyncState(state => state);
  const syncNow = useAction(() => client.syncNow());
  useAnnouncement(useIsFocused() ? SYNC_STATUS_LABELS[status] : null);
  const offlineMessage =
    unsyncedCount > 0
      ? `${formatCount(unsyncedCount, 'change')} will sync when you’re back online.`
      : 'Holdall works offline, and syncs when you’re back online.';

  return (
    <ListGroup
      header="Sync"
      footer={
        status === 'offline' ? offlineMessage : (errorMessage ?? undefined)
      }
    >
      <ListGroup.Row
        title="Status"
        trailing={<SyncStatusLabel variant="body" />}
      />
      {progress && (
        <ListGroup.Row
          title={describeProgress(progress)}
          titleColor="textSecondary"
        >
          {progress.totalCount !== null && (
            <ProgressBar
              label="Sync progress"
              value={progress.completedCount}
              max={progress.totalCount}
            />
          )}
        </ListGroup.Row>
      )}
      <ListGroup.Row
        title="Last sync"
        value={
          lastSyncAt ? describeInstant(lastSyncAt, today, locale) : 'Not yet'
        }
      />
      <ListGroup.ActionRow
        title="Sync now"
        icon="sync"
        isLoading={syncNow.isRunning}
        onPress={syncNow.runAction}
      />
    </ListGroup>
  );
}
