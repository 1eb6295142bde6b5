import type { Thing } from '@data/records/thing';

export type TreeNode = Pick<Thing, 'id' | 'kind' | 'parentId'>;

/**
 * The Things that are not deleted. Two devices' moves can form a cycle until the
 * server repairs it, so every walk terminates on one.
 */
export interface Tree<Node extends TreeNode = TreeNode> {
  getThing(id: string): Node | undefined;
  getChildren(parentId: string): Iterable<Node>;
}

function getParent<Node extends TreeNode>(
  tree: Tree<Node>,
  node: Node | undefined,
): Node | undefined {
  return node?.parentId ? tree.getThing(node.parentId) : undefined;
}

/** Returns the ancestors, outermost first. */
export function listAncestors<Node extends TreeNode>(
  tree: Tree<Node>,
  id: string,
): Node[] {
  const ancestors: Node[] = [];
  let parent = getParent(tree, tree.getThing(id));
  while (parent && parent.id !== id && !ancestors.includes(parent)) {
    ancestors.unshift(parent);
    parent = getParent(tree, parent);
  }
  return ancestors;
}

/** Returns the descendants in breadth-first order. */
export function listDescendants<Node extends TreeNode>(
  tree: Tree<Node>,
  id: string,
): Node[] {
  const descendants = [...tree.getChildren(id)].filter(node => node.id !== id);
  for (let index = 0; index < descendants.length; index++) {
    const node = descendants[index] as Node;
    for (const child of node.kind === 'item' ? [] : tree.getChildren(node.id)) {
      // Each node has one parent, so a cycle can only return to the start.
      if (child.id !== id) {
        descendants.push(child);
      }
    }
  }
  return descendants;
}

/** Returns `base` as it will be once `changed` is written. */
export function overlayTree(base: Tree, changed: Map<string, Thing>): Tree {
  const changedByParentId = new Map<string | null, Thing[]>();
  for (const thing of changed.values()) {
    if (thing.deletedAt === null) {
      const siblings = changedByParentId.get(thing.parentId) ?? [];
      siblings.push(thing);
      changedByParentId.set(thing.parentId, siblings);
    }
  }
  return {
    getThing(id) {
      const thing = changed.get(id);
      if (!thing) {
        return base.getThing(id);
      }
      return thing.deletedAt === null ? thing : undefined;
    },
    getChildren: parentId => [
      ...[...base.getChildren(parentId)].filter(node => !changed.has(node.id)),
      ...(changedByParentId.get(parentId) ?? []),
    ],
  };
}
