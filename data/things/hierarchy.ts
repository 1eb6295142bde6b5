import { LIMITS } from '@data/records/limits';
import type { ThingKind } from '@data/records/thing';

import {
  listAncestors,
  listDescendants,
  type Tree,
  type TreeNode,
} from './tree';

export const HIERARCHY_MESSAGES = {
  cycle: "Can't put a Thing inside itself",
  parentIsItem: 'An item can’t contain other Things',
  spaceOutsideSpace: 'A space can only go in a space',
  parentMissing: 'That space or container was deleted',
  tooDeep: `Things can be nested at most ${LIMITS.nestingDepth} deep`,
  itemWithChildren: 'Move its contents out before making it an item',
  containerWithSpaces: 'Move the spaces out before making it a container',
} as const;

export type HierarchyProblem = keyof typeof HIERARCHY_MESSAGES;

export function canContain(parent: ThingKind, child: ThingKind): boolean {
  return parent === 'space' || (parent === 'container' && child !== 'space');
}

/** Counts the levels of the subtree at `thing`, itself included. */
function measureHeight(tree: Tree, thing: TreeNode): number {
  const deepest =
    thing.kind === 'item' ? undefined : listDescendants(tree, thing.id).at(-1);
  return deepest
    ? listAncestors(tree, deepest.id).length -
        listAncestors(tree, thing.id).length +
        1
    : 1;
}

/** Checks `thing` in the parent that it names. A cycle is reported before a kind. */
export function findParentProblem(
  tree: Tree,
  thing: TreeNode,
): HierarchyProblem | null {
  if (thing.parentId === null) {
    return null;
  }
  const parent = tree.getThing(thing.parentId);
  if (!parent) {
    return 'parentMissing';
  }
  const chain = [...listAncestors(tree, parent.id), parent];
  if (chain.some(ancestor => ancestor.id === thing.id)) {
    return 'cycle';
  }
  if (!canContain(parent.kind, thing.kind)) {
    return parent.kind === 'item' ? 'parentIsItem' : 'spaceOutsideSpace';
  }
  return chain.length + measureHeight(tree, thing) > LIMITS.nestingDepth
    ? 'tooDeep'
    : null;
}

/** Checks that `thing`, with its kind, can hold its children. */
export function findKindProblem(
  tree: Tree,
  thing: TreeNode,
): HierarchyProblem | null {
  const children = [...tree.getChildren(thing.id)];
  if (children.every(child => canContain(thing.kind, child.kind))) {
    return null;
  }
  return thing.kind === 'item' ? 'itemWithChildren' : 'containerWithSpaces';
}
