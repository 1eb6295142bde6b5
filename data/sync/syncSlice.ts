import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const SYNC_STATUS_LABELS = {
  localOnly: 'Local only',
  syncing: 'Syncing',
  synced: 'Synced',
  offline: 'Offline',
  error: 'Error',
} as const;

export type SyncStatus = keyof typeof SYNC_STATUS_LABELS;

export interface SyncProgress {
  phase: 'push' | 'pull' | 'upload';
  completedCount: number;
  /** Null for a pull, whose size is unknown. */
  totalCount: number | null;
}

export interface SyncCounts {
  /** Records and files that the server lacks, the blocked and refused ones included. */
  unsyncedCount: number;
  /** Things that the plan's Thing limit keeps from the server. */
  blockedThingCount: number;
  /** Files that the storage quota keeps from the server. */
  blockedFileCount: number;
  /** Records and files that the server refused as invalid. */
  refusedCount: number;
}

export interface SyncState extends SyncCounts {
  status: SyncStatus;
  /** Why the last sync ended in `error`, for the user. It stays during a retry. */
  errorMessage: string | null;
  /** Set while a sync of several requests runs. */
  progress: SyncProgress | null;
  /** Null until the first sync has received every record. */
  lastSyncAt: string | null;
}

const initialState: SyncState = {
  status: 'localOnly',
  errorMessage: null,
  progress: null,
  lastSyncAt: null,
  unsyncedCount: 0,
  blockedThingCount: 0,
  blockedFileCount: 0,
  refusedCount: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    updateSyncState(state, { payload }: PayloadAction<Partial<SyncState>>) {
      Object.assign(state, payload);
    },
    resetSyncState: () => initialState,
  },
});

export const { updateSyncState, resetSyncState } = syncSlice.actions;
