import { useMemo } from 'react';

import { useCatalog, useInventory } from '@data/hooks/useInventory';
import { useToday } from '@data/hooks/useToday';

import type { PaperName } from '../paper';
import type { PrintDocument } from '../PrintDocument';
import { buildContentsSheet } from './buildContentsSheet';

/** Returns null when the Thing was deleted. */
export function useContentsSheet(
  thingId: string,
  paper: PaperName,
  linkDomain: string | null,
): PrintDocument | null {
  const catalog = useCatalog();
  const { locale } = useInventory();
  const today = useToday();
  return useMemo(() => {
    const parent = catalog.getThing(thingId);
    return parent
      ? buildContentsSheet(catalog, parent, {
          paper,
          linkDomain,
          today,
          locale,
        })
      : null;
  }, [catalog, thingId, paper, linkDomain, today, locale]);
}
