import type { ThingKind } from '@data/records/thing';
import { searchThings } from '@data/search/searchThings';

import type { Catalog } from './Catalog';
import type { SortOrder } from './sortOrders';
import type { ThingSummary } from './ThingSummary';

export interface ThingFilter {
  query?: string;
  kind?: ThingKind | null;
  /** Keeps the Things inside this one, at any depth. */
  ancestorId?: string | null;
  isTagLinked?: boolean;
}

export function listThings(
  catalog: Catalog,
  order: SortOrder,
  { query = '', kind, ancestorId, isTagLinked }: ThingFilter = {},
): readonly ThingSummary[] {
  const matches = searchThings(catalog.getAllThings(order), query);
  if (!kind && !ancestorId && !isTagLinked) {
    return matches;
  }
  const descendants = ancestorId
    ? new Set(catalog.getDescendants(ancestorId))
    : null;
  return matches.filter(
    thing =>
      (!kind || thing.kind === kind) &&
      (!isTagLinked || thing.hasTag) &&
      (!descendants || descendants.has(thing)),
  );
}
