import { useState } from 'react';

import type { ThingFilter } from '@data/catalog/listThings';
import { useCatalog } from '@data/hooks/useInventory';

export type HomeFilter = Required<ThingFilter>;

const NO_FILTERS = { kind: null, ancestorId: null, isTagLinked: false };

export interface HomeFilterState {
  filter: HomeFilter;
  /** Whether anything but the query narrows the list. */
  hasFilters: boolean;
  updateFilter(changes: ThingFilter): void;
  clearFilters(): void;
}

export function useHomeFilter(): HomeFilterState {
  const catalog = useCatalog();
  const [chosen, setChosen] = useState<HomeFilter>({
    query: '',
    ...NO_FILTERS,
  });
  // The chosen space can be deleted while its filter is on.
  const space = chosen.ancestorId ? catalog.getThing(chosen.ancestorId) : null;
  const filter = { ...chosen, ancestorId: space?.id ?? null };

  function updateFilter(changes: ThingFilter): void {
    setChosen(current => ({ ...current, ...changes }));
  }

  return {
    filter,
    hasFilters: Boolean(filter.kind || filter.ancestorId || filter.isTagLinked),
    updateFilter,
    clearFilters: () => updateFilter(NO_FILTERS),
  };
}
