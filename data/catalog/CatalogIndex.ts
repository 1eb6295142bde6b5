import { findLowerBound } from '@data/values/findLowerBound';

import {
  type Comparator,
  createComparators,
  type SortOrder,
} from './sortOrders';
import type { ThingSummary } from './ThingSummary';

/** Above this many changed Things, sorting again is cheaper than inserting each. */
const MAX_INCREMENTAL_CHANGES = 100;

/** The in-memory index of every Thing that is not deleted. Each write updates it. */
export class CatalogIndex {
  readonly thingsById = new Map<string, ThingSummary>();
  readonly childrenByParentId = new Map<string | null, Set<ThingSummary>>();
  readonly comparators: Record<SortOrder, Comparator>;
  private readonly sortedLists = new Map<SortOrder, ThingSummary[]>();

  constructor(locale: string) {
    this.comparators = createComparators(locale);
  }

  /** The result is never mutated: a change replaces it. */
  getSorted(order: SortOrder): readonly ThingSummary[] {
    const list =
      this.sortedLists.get(order) ??
      [...this.thingsById.values()].sort(this.comparators[order]);
    this.sortedLists.set(order, list);
    return list;
  }

  /** Removes the Things in `changedIds`, then adds `summaries`. */
  update(changedIds: string[], summaries: ThingSummary[]): void {
    if (
      Math.max(changedIds.length, summaries.length) > MAX_INCREMENTAL_CHANGES
    ) {
      this.sortedLists.clear();
    }
    for (const [order, list] of this.sortedLists) {
      this.sortedLists.set(order, list.slice());
    }
    for (const id of changedIds) {
      const thing = this.thingsById.get(id);
      if (thing) {
        this.remove(thing);
      }
    }
    for (const thing of summaries) {
      this.add(thing);
    }
  }

  private add(thing: ThingSummary): void {
    const siblings = this.childrenByParentId.get(thing.parentId) ?? new Set();
    this.childrenByParentId.set(thing.parentId, siblings.add(thing));
    this.thingsById.set(thing.id, thing);
    this.sortedLists.forEach((list, order) =>
      list.splice(this.findIndex(list, order, thing), 0, thing),
    );
  }

  private remove(thing: ThingSummary): void {
    this.childrenByParentId.get(thing.parentId)?.delete(thing);
    this.thingsById.delete(thing.id);
    this.sortedLists.forEach((list, order) =>
      list.splice(this.findIndex(list, order, thing), 1),
    );
  }

  private findIndex(
    list: ThingSummary[],
    order: SortOrder,
    thing: ThingSummary,
  ): number {
    const compare = this.comparators[order];
    return findLowerBound(
      list.length,
      index => compare(list[index] as ThingSummary, thing) >= 0,
    );
  }
}
