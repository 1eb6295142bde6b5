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

/**
 * Things saved together share a timestamp and are ordered by name. The id breaks
 * the remaining ties, so every device lists alike.
 */
export function createComparators(
  locale: string,
): Record<SortOrder, Comparator> {
  const { compare } = new Intl.Collator(locale, { numeric: true });
  const compareNames: Comparator = (a, b) =>
    compare(a.name, b.name) || compareCodeUnits(a.id, b.id);
  return {
    name: compareNames,
    updated: (a, b) =>
      compareCodeUnits(b.updatedAt, a.updatedAt) || compareNames(a, b),
    created: (a, b) =>
      compareCodeUnits(b.createdAt, a.createdAt) || compareNames(a, b),
  };
}
