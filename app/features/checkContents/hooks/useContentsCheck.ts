import { useState } from 'react';
import union from 'lodash/union';
import xor from 'lodash/xor';

import { useChildren } from '@app/features/things/hooks/useChildren';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useCatalog } from '@data/hooks/useInventory';
import { classifyScan } from '@data/things/contentsCheck';

export interface ContentsCheck {
  children: ThingSummary[];
  missing: ThingSummary[];
  /** Scanned Things that are recorded elsewhere. */
  mislocatedThings: ThingSummary[];
  hasProgress: boolean;
  isFound(id: string): boolean;
  toggleFound(id: string): void;
  markFound(id: string): void;
}

/** Remembers which Things were seen. A mislocated Thing that is moved here is then a found child. */
export function useContentsCheck(parentId: string): ContentsCheck {
  const catalog = useCatalog();
  const children = useChildren(parentId);
  const [foundIds, setFoundIds] = useState<string[]>([]);
  const foundIdSet = new Set(foundIds);

  return {
    children,
    missing: children.filter(({ id }) => !foundIdSet.has(id)),
    mislocatedThings: foundIds.flatMap(id => {
      const outcome = classifyScan(catalog, parentId, id);
      return outcome.status === 'mislocated' ? outcome.thing : [];
    }),
    hasProgress: foundIds.length > 0,
    isFound: id => foundIdSet.has(id),
    toggleFound: id => setFoundIds(ids => xor(ids, [id])),
    markFound: id => setFoundIds(ids => union(ids, [id])),
  };
}
