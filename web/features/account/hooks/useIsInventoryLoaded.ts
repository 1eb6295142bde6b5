import { useSyncState } from '@data/sync/useSync';

/** Every page load starts empty, so the tab holds only part of the inventory until its first sync ends. */
export function useIsInventoryLoaded(): boolean {
  return useSyncState(state => state.lastSyncAt !== null);
}
