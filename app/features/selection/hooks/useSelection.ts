import { useMemo, useState } from 'react';

import { useBackButton } from '@app/hooks/useBackButton';
import { useServices } from '@app/services/useServices';
import { getThings } from '@data/catalog/getThings';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useCatalog } from '@data/hooks/useInventory';

export interface Selection {
  isActive: boolean;
  /** Excludes Things that were deleted since they were selected. */
  things: ThingSummary[];
  hasThing(id: string): boolean;
  /** Replaces the selection and turns selection mode on. */
  selectThings(ids: string[]): void;
  toggleThing(id: string): void;
  endSelection(): void;
}

export function useSelection(): Selection {
  const catalog = useCatalog();
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState<Set<string> | null>(null);
  const isActive = selectedIds !== null;

  useBackButton(isActive, () => setSelectedIds(null));

  return useMemo(
    () => ({
      isActive,
      things: getThings(catalog, selectedIds ?? []),
      hasThing: id => selectedIds?.has(id) ?? false,
      selectThings: ids => setSelectedIds(new Set(ids)),
      toggleThing(id) {
        haptics.playFeedback('selection');
        setSelectedIds(current => {
          const next = new Set(current);
          if (!next.delete(id)) {
            next.add(id);
          }
          return next;
        });
      },
      endSelection: () => setSelectedIds(null),
    }),
    [catalog, haptics, isActive, selectedIds],
  );
}
