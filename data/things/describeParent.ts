import type { Catalog } from '@data/catalog/Catalog';

import { formatThingSubtitle } from './describeThing';
import type { HierarchyProblem } from './hierarchy';
import { findParentProblem, HIERARCHY_MESSAGES } from './hierarchy';
import type { ParentRow } from './parentRows';
import type { TreeNode } from './tree';

/** Returns the first reason why one of `movedThings` cannot go in the parent. */
export function findMoveProblem(
  catalog: Catalog,
  movedThings: TreeNode[],
  parentId: string | null,
): HierarchyProblem | null {
  for (const { id, kind } of movedThings) {
    const problem = findParentProblem(catalog, { id, kind, parentId });
    if (problem) {
      return problem;
    }
  }
  return null;
}

/** Returns the line below a possible parent's name. */
export function describeParent(
  catalog: Catalog,
  movedThings: TreeNode[],
  { thing }: ParentRow,
  problem: HierarchyProblem | null,
): string {
  const path = catalog.formatPath(thing.parentId);
  if (movedThings.some(movedThing => movedThing.id === thing.id)) {
    return 'The Thing you’re moving';
  }
  if (problem) {
    return problem === 'cycle' ? `Inside ${path}` : HIERARCHY_MESSAGES[problem];
  }
  return formatThingSubtitle(catalog, thing);
}
