import { findLowerBound } from '@data/values/findLowerBound';

/** Above this many changes, one pass over the list is cheaper than a splice for each. */
const MAX_SPLICED_CHANGES = 100;

/** A sorted list that applies its changes when it is next read. */
export class SortedList<Item> {
  private items: readonly Item[];
  private readonly added = new Set<Item>();
  private readonly removed = new Set<Item>();

  /** `compare` must be a total order. */
  constructor(
    items: Iterable<Item>,
    private readonly compare: (a: Item, b: Item) => number,
  ) {
    this.items = [...items].sort(compare);
  }

  add(item: Item): void {
    this.added.add(item);
  }

  remove(item: Item): void {
    if (!this.added.delete(item)) {
      this.removed.add(item);
    }
  }

  /** The result is never mutated: a change replaces it. */
  getItems(): readonly Item[] {
    const changeCount = this.added.size + this.removed.size;
    if (changeCount > 0) {
      this.items =
        changeCount > MAX_SPLICED_CHANGES
          ? this.mergeChanges()
          : this.spliceChanges();
      this.added.clear();
      this.removed.clear();
    }
    return this.items;
  }

  private findIndex(items: readonly Item[], item: Item): number {
    return findLowerBound(
      items.length,
      index => this.compare(items[index] as Item, item) >= 0,
    );
  }

  private spliceChanges(): Item[] {
    const items = this.items.slice();
    for (const item of this.removed) {
      items.splice(this.findIndex(items, item), 1);
    }
    for (const item of this.added) {
      items.splice(this.findIndex(items, item), 0, item);
    }
    return items;
  }

  private mergeChanges(): Item[] {
    const kept = this.items.filter(item => !this.removed.has(item));
    const segments: Item[][] = [];
    let start = 0;
    for (const item of [...this.added].sort(this.compare)) {
      const end = this.findIndex(kept, item);
      segments.push(kept.slice(start, end), [item]);
      start = end;
    }
    return [...segments, kept.slice(start)].flat();
  }
}
