import { useMemo } from 'react';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useCatalog } from '@data/hooks/useInventory';

/** Returns the direct children by name. */
export function useChildren(parentId: string): ThingSummary[] {
  const catalog = useCatalog();
  return useMemo(
    () => catalog.sortByName(catalog.getChildren(parentId)),
    [catalog, parentId],
  );
}
