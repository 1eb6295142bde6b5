import { useMemo, useState } from 'react';
import xor from 'lodash/xor';

import { useCatalog } from '@data/hooks/useInventory';
import {
  flattenTree,
  listTopLevelSpaces,
  type TreeRow,
} from '@data/things/spaceTree';

export interface SpaceTreeRow extends TreeRow {
  isExpanded: boolean;
  isLastOfGroup: boolean;
}

interface SpaceTree {
  rows: SpaceTreeRow[];
  toggleRow(thingId: string): void;
}

/** Top-level spaces start expanded, and deeper rows start collapsed. */
export function useSpaceTree(): SpaceTree {
  const catalog = useCatalog();
  const [toggledIds, setToggledIds] = useState<string[]>([]);

  const rows = useMemo(() => {
    function isExpanded({ thing, lastSiblingFlags }: TreeRow): boolean {
      const isRoot = lastSiblingFlags.length === 0;
      return toggledIds.includes(thing.id) ? !isRoot : isRoot;
    }
    return listTopLevelSpaces(catalog).flatMap(space =>
      flattenTree(catalog, space, isExpanded).map((row, index, group) => ({
        ...row,
        isExpanded: isExpanded(row),
        isLastOfGroup: index === group.length - 1,
      })),
    );
  }, [catalog, toggledIds]);

  return {
    rows,
    toggleRow: thingId => setToggledIds(ids => xor(ids, [thingId])),
  };
}
