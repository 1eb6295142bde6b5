import type { Catalog } from '@data/catalog/Catalog';
import { getThings } from '@data/catalog/getThings';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { listSpacePaths } from '@data/things/spaceTree';

/** What a document covers. Without a space or a selection, it covers everything. */
export interface DocumentScope {
  spaceId?: string;
  thingIds?: string[];
}

export const EVERYTHING = 'everything';

/** Returns the choices of scope. Each value is EVERYTHING or a space's id. */
export function listScopeOptions(
  catalog: Catalog,
): { value: string; label: string }[] {
  return [
    { value: EVERYTHING, label: 'Everything' },
    ...listSpacePaths(catalog).map(({ id, path }) => ({
      value: id,
      label: path,
    })),
  ];
}

export function toScope(optionValue: string): DocumentScope {
  return optionValue === EVERYTHING ? {} : { spaceId: optionValue };
}

/** Lists `things` by name, each followed by its contents. */
export function listDepthFirst(
  catalog: Catalog,
  things: Iterable<ThingSummary>,
): ThingSummary[] {
  const visited = new Set<ThingSummary>();
  function visitSiblings(siblings: Iterable<ThingSummary>): void {
    for (const thing of catalog.sortByName(siblings)) {
      if (!visited.has(thing)) {
        visited.add(thing);
        visitSiblings(catalog.getChildren(thing.id));
      }
    }
  }
  visitSiblings(things);
  return [...visited];
}

/** Lists each Thing of the scope once. A container or a space brings its contents. */
export function listScopeThings(
  catalog: Catalog,
  { spaceId, thingIds }: DocumentScope,
): ThingSummary[] {
  const ids = thingIds ?? (spaceId ? [spaceId] : null);
  return listDepthFirst(
    catalog,
    ids ? getThings(catalog, ids) : catalog.getTopLevel(),
  );
}
