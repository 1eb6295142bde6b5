import { listAncestors, listDescendants } from '@data/things/tree';
import { type Money, sumValues } from '@data/values/money';

import type { CatalogIndex } from './CatalogIndex';
import type { SortOrder } from './sortOrders';
import type { ThingSummary } from './ThingSummary';

/**
 * Synchronous reads of the Things that are not deleted. Each write creates a new
 * Catalog over the same index, so its identity is a dependency for memoization.
 */
export class Catalog {
  private readonly descendantsById = new Map<string, ThingSummary[]>();

  constructor(private readonly index: CatalogIndex) {}

  get thingCount(): number {
    return this.index.thingsById.size;
  }

  getThing(id: string): ThingSummary | undefined {
    return this.index.getThing(id);
  }

  getAllThings(order: SortOrder): readonly ThingSummary[] {
    return this.index.getSortedThings(order);
  }

  /** Returns the direct children in no particular order. */
  getChildren(parentId: string): Iterable<ThingSummary> {
    return this.index.getChildren(parentId);
  }

  /** Includes Things whose parent has not synced to this device yet. */
  getTopLevel(): ThingSummary[] {
    return [...this.index.childrenByParentId]
      .filter(([parentId]) => parentId === null || !this.getThing(parentId))
      .flatMap(([, children]) => [...children]);
  }

  sortByName(things: Iterable<ThingSummary>): ThingSummary[] {
    return [...things].sort(this.index.comparators.name);
  }

  /** Returns the chain that contains a Thing, outermost first. */
  getAncestors(id: string): ThingSummary[] {
    return listAncestors(this, id);
  }

  /** Formats the chain down to and including `parentId`: "Study › Camera bag". */
  formatPath(parentId: string | null): string {
    const parent = parentId === null ? undefined : this.getThing(parentId);
    return parent
      ? [...this.getAncestors(parent.id), parent]
          .map(thing => thing.name)
          .join(' › ')
      : '';
  }

  /** Returns everything inside a Thing, at any depth, in no particular order. */
  getDescendants(id: string): readonly ThingSummary[] {
    const descendants =
      this.descendantsById.get(id) ?? listDescendants(this, id);
    this.descendantsById.set(id, descendants);
    return descendants;
  }

  countDescendants(id: string): number {
    return this.index.descendantCounts.getCount(id);
  }

  /** Sums the value of everything inside a Thing, per currency. */
  getContentsValue(id: string): Money[] {
    return sumValues(this.getDescendants(id));
  }
}
