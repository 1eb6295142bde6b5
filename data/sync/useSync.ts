import { createContext, useContext } from 'react';
import { useSelector } from 'react-redux';

import type { SessionState } from '@data/account/sessionSlice';

import type { SyncClient } from './SyncClient';
import type { SyncState } from './syncSlice';

export const SyncClientContext = createContext<SyncClient | null>(null);

export function useSyncClient(): SyncClient {
  const client = useContext(SyncClientContext);
  if (!client) {
    throw new Error('useSyncClient requires a SyncProvider');
  }
  return client;
}

export function useSession(): SessionState {
  return useSelector((state: { session: SessionState }) => state.session);
}

/** Renders again when the selected value changes. */
export function useSyncState<Value>(
  select: (state: SyncState) => Value,
): Value {
  return useSelector((state: { sync: SyncState }) => select(state.sync));
}

/** Whether the account's records are still arriving on this device for the first time. */
export function useIsFirstSyncRunning(): boolean {
  return useSyncState(
    ({ status, lastSyncAt }) => status === 'syncing' && lastSyncAt === null,
  );
}
