import { useMemo } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';

import {
  type DueEntry,
  listDueEntries,
  listDueEntriesOfThing,
} from '@data/maintenance/dueEntries';
import { listEntries } from '@data/maintenance/entryRepository';
import type { MaintenanceEntry } from '@data/records/entry';

import { useCatalog } from './useInventory';
import { useInventoryQuery } from './useInventoryQuery';

export function useEntries(
  thingId: string,
): UseQueryResult<MaintenanceEntry[]> {
  return useInventoryQuery({
    key: ['entries', thingId],
    tableNames: ['entries'],
    readData: database => listEntries(database, thingId),
  });
}

export function useDueEntriesOfThing(
  thingId: string,
): UseQueryResult<DueEntry[]> {
  return useInventoryQuery({
    key: ['dueEntries', thingId],
    tableNames: ['entries'],
    readData: database => listDueEntriesOfThing(database, thingId),
  });
}

/** Returns the open due dates of the Things that are not deleted, earliest first. */
export function useDueEntries(): Pick<
  UseQueryResult<DueEntry[]>,
  'data' | 'error' | 'refetch'
> {
  const catalog = useCatalog();
  const { data, error, refetch } = useInventoryQuery({
    key: ['dueEntries'],
    tableNames: ['entries'],
    readData: listDueEntries,
  });
  const entries = useMemo(
    () => data?.filter(entry => catalog.getThing(entry.thingId)),
    [data, catalog],
  );
  return { data: entries, error, refetch };
}
