import { LIMITS } from '@data/records/limits';

import { canContain, type HierarchyProblem } from './hierarchy';
import type { Tree, TreeNode } from './tree';

/** A Thing keeps its stored kind when the new kind cannot hold the children that stay. */
function keepKindsInUse(stored: Tree, incoming: Map<string, TreeNode>): void {
  for (const node of incoming.values()) {
    const storedKind = stored.getThing(node.id)?.kind ?? node.kind;
    if (
      storedKind !== node.kind &&
      [...stored.getChildren(node.id)].some(
        child => !incoming.has(child.id) && !canContain(node.kind, child.kind),
      )
    ) {
      node.kind = storedKind;
    }
  }
}

function findProblem(
  node: TreeNode,
  parent: TreeNode | undefined,
  depth: number,
): HierarchyProblem | null {
  if (!parent) {
    return node.parentId === null ? null : 'parentMissing';
  }
  if (!canContain(parent.kind, node.kind)) {
    return parent.kind === 'item' ? 'parentIsItem' : 'spaceOutsideSpace';
  }
  return depth > LIMITS.nestingDepth ? 'tooDeep' : null;
}

/**
 * Edits the `incoming` nodes so that they form a valid tree with `stored`, in linear
 * time. Returns the reason for each node that it moved to the top level.
 */
export function repairHierarchy(
  stored: Tree,
  incoming: Map<string, TreeNode>,
): Map<string, HierarchyProblem> {
  const problems = new Map<string, HierarchyProblem>();
  const depths = new Map<TreeNode | undefined, number>([[undefined, 0]]);

  function getParent({ parentId }: TreeNode): TreeNode | undefined {
    return parentId === null
      ? undefined
      : (incoming.get(parentId) ?? stored.getThing(parentId));
  }

  function moveToTopLevel(node: TreeNode, problem: HierarchyProblem): void {
    node.parentId = null;
    problems.set(node.id, problem);
  }

  /** Returns `start` and its ancestors whose depth is unknown, innermost first. */
  function listUnvisitedChain(start: TreeNode): TreeNode[] {
    const chain = new Set<TreeNode>();
    let node: TreeNode | undefined = start;
    while (node && !depths.has(node) && !chain.has(node)) {
      chain.add(node);
      node = getParent(node);
    }
    const nodes = [...chain];
    const cycle =
      node && chain.has(node) ? nodes.slice(nodes.indexOf(node)) : [];
    const member = cycle.find(({ id }) => incoming.has(id));
    if (!member) {
      return nodes;
    }
    moveToTopLevel(member, 'cycle');
    return listUnvisitedChain(start);
  }

  keepKindsInUse(stored, incoming);
  for (const start of incoming.values()) {
    for (const node of listUnvisitedChain(start).reverse()) {
      const parent = getParent(node);
      const depth = (depths.get(parent) ?? 0) + 1;
      const problem = incoming.has(node.id) && findProblem(node, parent, depth);
      if (problem) {
        moveToTopLevel(node, problem);
      }
      depths.set(node, problem ? 1 : depth);
    }
  }
  return problems;
}
