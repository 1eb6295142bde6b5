import { useMemo } from 'react';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useCatalog, useInventory } from '@data/hooks/useInventory';
import { useThingList } from '@data/hooks/useThingQueries';

import type { ListParams } from '../listParams';
import { sortThings } from '../sortThings';

/** Sorts the whole catalog once, so that a keystroke only filters. */
export function useListedThings({
  q,
  kind,
  in: ancestorId,
  tagged,
  sort,
  order,
}: ListParams): readonly ThingSummary[] {
  const { locale } = useInventory();
  const catalog = useCatalog();
  const matches = useThingList('updated', {
    query: q,
    kind,
    ancestorId,
    isTagLinked: tagged,
  });
  const sortedThings = useMemo(
    () => sortThings(catalog, sort, order, locale),
    [catalog, sort, order, locale],
  );
  return useMemo(() => {
    if (sortedThings === catalog.getAllThings('updated')) {
      return matches;
    }
    const matchSet = new Set(matches);
    return sortedThings.filter(thing => matchSet.has(thing));
  }, [catalog, matches, sortedThings]);
}
