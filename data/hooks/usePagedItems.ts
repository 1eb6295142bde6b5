import { useState } from 'react';

const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 100;

export interface PagedItems<Item> {
  visibleItems: Item[];
  /** Null when every item is visible. */
  moreLabel: string | null;
  showMore(): void;
}

/** Reveals a long list page by page. */
export function usePagedItems<Item>(items: readonly Item[]): PagedItems<Item> {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);
  const nextCount = Math.min(items.length - visibleCount, PAGE_SIZE);
  return {
    visibleItems: items.slice(0, visibleCount),
    moreLabel: nextCount > 0 ? `Show ${nextCount} more` : null,
    showMore: () => setVisibleCount(visibleCount + PAGE_SIZE),
  };
}
