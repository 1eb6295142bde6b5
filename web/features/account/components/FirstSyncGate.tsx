import type { ReactNode } from 'react';

import { OfflineError } from '@data/api/ApiError';
import { useSyncClient, useSyncState } from '@data/sync/useSync';
import { ErrorState } from '@web/components/ErrorState';
import { LoadingState } from '@web/components/LoadingState';

import { useIsInventoryLoaded } from '../hooks/useIsInventoryLoaded';

/** Wraps what is only right once every record has arrived, such as an empty state or an export. */
export function FirstSyncGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const client = useSyncClient();
  const { status, errorMessage } = useSyncState(state => state);
  const isLoaded = useIsInventoryLoaded();
  if (isLoaded) {
    return children;
  }
  return status === 'offline' || status === 'error' ? (
    <ErrorState
      title="Your Things didn’t load"
      message={errorMessage ?? new OfflineError().message}
      onRetry={() => client.syncNow()}
    />
  ) : (
    <LoadingState message="Loading your Things" />
  );
}
