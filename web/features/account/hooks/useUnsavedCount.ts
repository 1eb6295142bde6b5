import { useInventory } from '@data/hooks/useInventory';
import { useInventoryQuery } from '@data/hooks/useInventoryQuery';
import { RECORD_TABLES } from '@data/sync/pendingRecords';
import { selectSyncCounts } from '@data/sync/syncProblems';

/**
 * Counts the changes that exist only in this tab. Unlike the sync state's count,
 * it is current during a sync and after the session ends.
 */
export function useUnsavedCount(): number {
  const inventory = useInventory();
  const { data } = useInventoryQuery({
    key: ['syncCounts'],
    tableNames: RECORD_TABLES,
    readData: () => selectSyncCounts(inventory),
  });
  return data?.unsyncedCount ?? 0;
}
