import type { Catalog } from '@data/catalog/Catalog';
import { includesText } from '@data/search/normalizeText';

import type { TreeRow } from './spaceTree';
import { flattenTree, listBranches } from './spaceTree';

export type ParentRow = Pick<TreeRow, 'thing' | 'lastSiblingFlags'>;

/** Returns the spaces and containers: as a tree, or as a flat list of those whose name matches `query`. */
export function listParentRows(catalog: Catalog, query: string): ParentRow[] {
  const searchText = query.trim();
  if (searchText === '') {
    return listBranches(catalog, catalog.getTopLevel()).flatMap(root =>
      flattenTree(catalog, root),
    );
  }
  return listBranches(catalog, catalog.getAllThings('name'))
    .filter(thing => includesText(thing.name, searchText))
    .map(thing => ({ thing, lastSiblingFlags: [] }));
}
