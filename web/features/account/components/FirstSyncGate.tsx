import type { ReactNode } from 'react';

import { OfflineError } from '@data/api/ApiError';
import { useSyncClient, useSyncState } from '@data/sync/useSync';
import { ErrorState } from '@web/components/ErrorState';
import { LoadingState } from '@web/components/LoadingState';

/** Wraps a state that says a record is absent, which is only known once every record has arrived. */
export function FirstSyncGate({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const client = useSyncClient();
  const { status, errorMessage } = useSyncState(state => state);
  const isComplete = useSyncState(state => state.lastSyncAt !== null);
  if (isComplete) {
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
