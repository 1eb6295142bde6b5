import {
  listAncestors,
  listDescendants,
  type Tree,
  type TreeNode,
} from '@data/things/tree';

/** Caches the size of each subtree, so that a write recounts only its Thing's ancestors. */
export class DescendantCounts {
  /** A count is stored only with those of the spaces and containers below it. */
  private readonly countsById = new Map<string, number>();

  constructor(private readonly tree: Tree) {}

  getCount(id: string): number {
    return this.isInCycle(id)
      ? listDescendants(this.tree, id).length
      : this.countSubtree(id);
  }

  /** Call it for each Thing that enters or leaves the tree. */
  invalidateAncestors({ parentId }: TreeNode): void {
    let id = parentId;
    while (id !== null && this.countsById.delete(id)) {
      id = this.tree.getThing(id)?.parentId ?? null;
    }
  }

  private isInCycle(id: string): boolean {
    const [outermost = this.tree.getThing(id)] = listAncestors(this.tree, id);
    return outermost?.parentId === id;
  }

  private countSubtree(id: string): number {
    let count = this.countsById.get(id);
    if (count === undefined) {
      count = 0;
      for (const child of this.tree.getChildren(id)) {
        count += child.kind === 'item' ? 1 : 1 + this.countSubtree(child.id);
      }
      this.countsById.set(id, count);
    }
    return count;
  }
}
