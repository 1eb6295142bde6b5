import { useMemo } from 'react';
import type { UseQueryResult } from '@tanstack/react-query';

import { listAttachments } from '@data/attachments/attachmentRepository';
import { listThings, type ThingFilter } from '@data/catalog/listThings';
import type { SortOrder } from '@data/catalog/sortOrders';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { selectRecordsIn } from '@data/database/selectRecords';
import type { Attachment } from '@data/records/attachment';
import type { Thing } from '@data/records/thing';
import { findMatchSnippet, type MatchSnippet } from '@data/search/matchSnippet';
import {
  listDeletedThings,
  lookUpThing,
  type ThingLookup,
} from '@data/things/deletedThings';

import { useCatalog } from './useInventory';
import { useInventoryQuery } from './useInventoryQuery';

export function useThingList(
  order: SortOrder,
  { query, kind, ancestorId, isTagLinked }: ThingFilter,
): readonly ThingSummary[] {
  const catalog = useCatalog();
  return useMemo(
    () => listThings(catalog, order, { query, kind, ancestorId, isTagLinked }),
    [catalog, order, query, kind, ancestorId, isTagLinked],
  );
}

export function useThing(id: string): UseQueryResult<ThingLookup> {
  return useInventoryQuery({
    key: ['thing', id],
    tableNames: ['things', 'tombstones'],
    readData: database => lookUpThing(database, id),
  });
}

/** Returns the attachments of a Thing and of its entries. */
export function useAttachments(thingId: string): UseQueryResult<Attachment[]> {
  return useInventoryQuery({
    key: ['attachments', thingId],
    tableNames: ['attachments'],
    readData: database => listAttachments(database, thingId),
  });
}

export function useDeletedThings(): UseQueryResult<Thing[]> {
  return useInventoryQuery({
    key: ['deletedThings'],
    tableNames: ['things'],
    readData: listDeletedThings,
  });
}

/** Returns snippets by Thing id, from one query. Pass the ids of the visible rows. */
export function useMatchSnippets(
  thingIds: string[],
  query: string,
): Record<string, MatchSnippet | null> {
  const ids = query.trim() === '' ? [] : thingIds;
  const { data: things } = useInventoryQuery({
    key: ['thingsById', ids],
    tableNames: ['things'],
    readData: database => selectRecordsIn(database, 'things', 'id', ids),
    keepsPreviousData: true,
  });
  return useMemo(
    () =>
      Object.fromEntries(
        (things ?? []).map(thing => [thing.id, findMatchSnippet(thing, query)]),
      ),
    [things, query],
  );
}
