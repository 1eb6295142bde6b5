import type { Catalog } from '@data/catalog/Catalog';
import type { ThingSummary } from '@data/catalog/ThingSummary';

export interface TreeRow {
  thing: ThingSummary;
  /**
   * One flag per level below the root, down to this row: whether the Thing at
   * that level is the last of its siblings. Its length is the row's depth.
   */
  lastSiblingFlags: boolean[];
  /** Whether the Thing holds a space or a container. */
  isExpandable: boolean;
}

/** Returns the spaces and containers among `things`, by name. */
export function listBranches(
  catalog: Catalog,
  things: Iterable<ThingSummary>,
): ThingSummary[] {
  return catalog.sortByName([...things].filter(({ kind }) => kind !== 'item'));
}

/** Lists `root` and the spaces and containers inside it, depth first. */
export function flattenTree(
  catalog: Catalog,
  root: ThingSummary,
  isExpanded: (row: TreeRow) => boolean = () => true,
  lastSiblingFlags: boolean[] = [],
): TreeRow[] {
  const branches = listBranches(catalog, catalog.getChildren(root.id));
  const row = {
    thing: root,
    lastSiblingFlags,
    isExpandable: branches.length > 0,
  };
  if (!isExpanded(row)) {
    return [row];
  }
  return [
    row,
    ...branches.flatMap((branch, index) =>
      flattenTree(catalog, branch, isExpanded, [
        ...lastSiblingFlags,
        index === branches.length - 1,
      ]),
    ),
  ];
}

export function listTopLevelSpaces(catalog: Catalog): ThingSummary[] {
  return catalog.sortByName(
    catalog.getTopLevel().filter(({ kind }) => kind === 'space'),
  );
}

/** Returns the top-level items and containers, by name. */
export function listUnassignedThings(catalog: Catalog): ThingSummary[] {
  return catalog.sortByName(
    catalog.getTopLevel().filter(({ kind }) => kind !== 'space'),
  );
}

/** Picks up to `count` items to represent `things`, those with a photo first. */
export function pickPreviewItems(
  things: readonly ThingSummary[],
  count: number,
): ThingSummary[] {
  const items = things.filter(({ kind }) => kind === 'item');
  return [
    ...items.filter(({ cover }) => cover !== null),
    ...items.filter(({ cover }) => cover === null),
  ].slice(0, count);
}

/** Lists every space with its full path, each after the space that holds it. */
export function listSpacePaths(
  catalog: Catalog,
): { id: string; path: string }[] {
  return listTopLevelSpaces(catalog)
    .flatMap(root =>
      flattenTree(catalog, root, row => row.thing.kind === 'space'),
    )
    .filter(({ thing }) => thing.kind === 'space')
    .map(({ thing }) => ({ id: thing.id, path: catalog.formatPath(thing.id) }));
}
