import { DescendantCounts } from './DescendantCounts';
import { SortedList } from './SortedList';
import {
  type Comparator,
  createComparators,
  type SortOrder,
} from './sortOrders';
import type { ThingSummary } from './ThingSummary';

/** The in-memory index of every Thing that is not deleted. Each write updates it. */
export class CatalogIndex {
  readonly thingsById = new Map<string, ThingSummary>();
  readonly childrenByParentId = new Map<string | null, Set<ThingSummary>>();
  readonly descendantCounts = new DescendantCounts(this);
  readonly comparators: Record<SortOrder, Comparator>;
  private readonly sortedLists = new Map<SortOrder, SortedList<ThingSummary>>();

  constructor(locale: string) {
    this.comparators = createComparators(locale);
  }

  getThing(id: string): ThingSummary | undefined {
    return this.thingsById.get(id);
  }

  getChildren(parentId: string): Iterable<ThingSummary> {
    return this.childrenByParentId.get(parentId) ?? [];
  }

  getSortedThings(order: SortOrder): readonly ThingSummary[] {
    const list =
      this.sortedLists.get(order) ??
      new SortedList(this.thingsById.values(), this.comparators[order]);
    this.sortedLists.set(order, list);
    return list.getItems();
  }

  /** Removes the Things in `changedIds`, then adds `summaries`. */
  updateSummaries(changedIds: string[], summaries: ThingSummary[]): void {
    for (const id of changedIds) {
      const thing = this.thingsById.get(id);
      if (thing) {
        this.removeThing(thing);
      }
    }
    for (const thing of summaries) {
      this.addThing(thing);
    }
  }

  private addThing(thing: ThingSummary): void {
    const siblings = this.childrenByParentId.get(thing.parentId) ?? new Set();
    this.childrenByParentId.set(thing.parentId, siblings.add(thing));
    this.thingsById.set(thing.id, thing);
    this.descendantCounts.invalidateAncestors(thing);
    this.sortedLists.forEach(list => list.add(thing));
  }

  private removeThing(thing: ThingSummary): void {
    this.childrenByParentId.get(thing.parentId)?.delete(thing);
    this.thingsById.delete(thing.id);
    this.descendantCounts.invalidateAncestors(thing);
    this.sortedLists.forEach(list => list.remove(thing));
  }
}
