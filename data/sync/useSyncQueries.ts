import type { UseQueryResult } from '@tanstack/react-query';

import {
  listLargestFiles,
  measureStoredData,
  type StoredData,
} from '@data/account/storedData';
import { useInventory } from '@data/hooks/useInventory';
import { useInventoryQuery } from '@data/hooks/useInventoryQuery';
import type { Attachment } from '@data/records/attachment';
import { COLLECTIONS } from '@data/records/collections';
import type { Thing } from '@data/records/thing';

import { type Conflict, listConflicts } from './conflicts';
import { listDeletionOffers } from './deletionOffers';
import { listRefusedRecords, type RefusedRecord } from './syncProblems';
import { listBlockedFiles } from './uploadQueue';

/** Returns the conflicts of every Thing, from one query that all callers share. */
export function useConflicts(): UseQueryResult<Conflict[]> {
  const inventory = useInventory();
  return useInventoryQuery({
    key: ['conflicts'],
    tableNames: ['conflicts', 'things', 'entries'],
    readData: () => listConflicts(inventory),
  });
}

export function useDeletionOffers(): UseQueryResult<Thing[]> {
  return useInventoryQuery({
    key: ['deletionOffers'],
    tableNames: ['things'],
    readData: listDeletionOffers,
  });
}

export function useRefusedRecords(): UseQueryResult<RefusedRecord[]> {
  return useInventoryQuery({
    key: ['refusedRecords'],
    tableNames: COLLECTIONS,
    readData: listRefusedRecords,
  });
}

export function useBlockedFiles(): UseQueryResult<Attachment[]> {
  return useInventoryQuery({
    key: ['blockedFiles'],
    tableNames: ['attachments'],
    readData: listBlockedFiles,
  });
}

export function useLargestFiles(): UseQueryResult<Attachment[]> {
  return useInventoryQuery({
    key: ['largestFiles'],
    tableNames: ['attachments', 'things'],
    readData: listLargestFiles,
  });
}

export function useStoredData(): UseQueryResult<StoredData> {
  return useInventoryQuery({
    key: ['storedData'],
    tableNames: COLLECTIONS,
    readData: measureStoredData,
  });
}
