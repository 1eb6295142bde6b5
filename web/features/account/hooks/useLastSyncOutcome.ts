import { useState } from 'react';

import type { SyncState } from '@data/sync/syncSlice';
import { useSyncState } from '@data/sync/useSync';

type SyncOutcome = Pick<SyncState, 'status' | 'errorMessage'>;

/** Returns how the last sync ended. A failure stays current while its retry runs. */
export function useLastSyncOutcome(): SyncOutcome {
  const status = useSyncState(state => state.status);
  const errorMessage = useSyncState(state => state.errorMessage);
  const [outcome, setOutcome] = useState({ status, errorMessage });
  const hasChanged =
    status !== outcome.status || errorMessage !== outcome.errorMessage;
  if (status !== 'syncing' && hasChanged) {
    setOutcome({ status, errorMessage });
  }
  return outcome;
}
