import { useMemo, useRef, useState } from 'react';

import { getThings } from '@data/catalog/getThings';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useCatalog } from '@data/hooks/useInventory';

export interface Selection {
  /** The selection outlasts a change of search or filters, but not a deletion. */
  things: ThingSummary[];
  hasThing(id: string): boolean;
  /** With `extendsRange`, it also sets the listed Things between this one and the last one toggled. */
  toggleThing(id: string, extendsRange: boolean): void;
  setAllListed(isSelected: boolean): void;
  clearSelection(): void;
}

export function useSelection(listedThings: readonly ThingSummary[]): Selection {
  const catalog = useCatalog();
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set());
  const anchorId = useRef<string>(null);
  const things = useMemo(() => getThings(catalog, ids), [ids, catalog]);

  function setSelected(
    changedThings: readonly ThingSummary[],
    isSelected: boolean,
  ): void {
    const nextIds = new Set(ids);
    changedThings.forEach(({ id }) =>
      isSelected ? nextIds.add(id) : nextIds.delete(id),
    );
    setIds(nextIds);
  }

  function toggleThing(id: string, extendsRange: boolean): void {
    const index = listedThings.findIndex(thing => thing.id === id);
    const anchorIndex = listedThings.findIndex(
      thing => thing.id === anchorId.current,
    );
    const otherIndex = extendsRange && anchorIndex >= 0 ? anchorIndex : index;
    setSelected(
      listedThings.slice(
        Math.min(index, otherIndex),
        Math.max(index, otherIndex) + 1,
      ),
      !ids.has(id),
    );
    anchorId.current = id;
  }

  return {
    things,
    hasThing: id => ids.has(id),
    toggleThing,
    setAllListed: isSelected => setSelected(listedThings, isSelected),
    clearSelection: () => setIds(new Set()),
  };
}
