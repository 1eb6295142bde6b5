import { SYNC_STATUS_LABELS, type SyncStatus } from '@data/sync/syncSlice';
import { useSyncState } from '@data/sync/useSync';

/** Returns the sync status. A tab must not say "Synced" while closing it would lose what a plan limit blocks. */
export function useSaveStatus(): { status: SyncStatus; label: string } {
  const status = useSyncState(state => state.status);
  const isBlocked = useSyncState(
    state => state.blockedThingCount + state.blockedFileCount > 0,
  );
  return status === 'synced' && isBlocked
    ? { status: 'error', label: 'Not all saved' }
    : { status, label: SYNC_STATUS_LABELS[status] };
}
