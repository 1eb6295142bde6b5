import type { ThingSummary } from './ThingSummary';

export type SortOrder = 'name' | 'updated' | 'created';

export const SORT_LABELS: Record<SortOrder, string> = {
  name: 'Name',
  updated: 'Recently updated',
  created: 'Recently created',
};

export type Comparator = (a: ThingSummary, b: ThingSummary) => number;

function compareCodeUnits(a: string, b: string): number {
  if (a === b) {
    return 0;
  }
  return a < b ? -1 : 1;
}

/** Each order is total: the id breaks ties, so every device lists alike. */
export function createComparators(
  locale: string,
): Record<SortOrder, Comparator> {
  const { compare } = new Intl.Collator(locale, { numeric: true });
  return {
    name: (a, b) => compare(a.name, b.name) || compareCodeUnits(a.id, b.id),
    updated: (a, b) =>
      compareCodeUnits(b.updatedAt, a.updatedAt) ||
      compareCodeUnits(a.id, b.id),
    created: (a, b) =>
      compareCodeUnits(b.createdAt, a.createdAt) ||
      compareCodeUnits(a.id, b.id),
  };
}
