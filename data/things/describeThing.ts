import type { Catalog } from '@data/catalog/Catalog';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { isWarrantyEnding } from '@data/maintenance/schedule';
import { KIND_LABELS } from '@data/records/thing';
import { formatShortDate } from '@data/values/calendarDate';
import { formatCount } from '@data/values/formatCount';
import { formatTotals } from '@data/values/formatMoney';
import { sumValues } from '@data/values/money';

export function joinPhrases(phrases: (string | null | false)[]): string {
  return phrases.filter(Boolean).join(' · ');
}

/** Counts the contents at any depth: "4 Things" or "Empty". */
export function describeContentCount(catalog: Catalog, id: string): string {
  const count = catalog.countDescendants(id);
  return count === 0 ? 'Empty' : formatCount(count, 'Thing');
}

/** Formats "4 Things worth $221". */
export function describeContents(
  catalog: Catalog,
  id: string,
  locale: string,
): string {
  const count = describeContentCount(catalog, id);
  const totals = formatTotals(catalog.getContentsValue(id), locale);
  return totals ? `${count} worth ${totals}` : count;
}

/** Formats "Garage › Toolbox", "Garage · 2 Things" or "Space · 2 Things". */
export function formatThingSubtitle(
  catalog: Catalog,
  thing: ThingSummary,
): string {
  return joinPhrases([
    catalog.formatPath(thing.parentId) || KIND_LABELS[thing.kind],
    thing.kind !== 'item' && describeContentCount(catalog, thing.id),
  ]);
}

/** Describes a Thing in its parent's list: "$129 · Warranty ends Feb 20". */
export function describeChild(
  catalog: Catalog,
  thing: ThingSummary,
  today: string,
  locale: string,
): string {
  if (thing.kind !== 'item') {
    return describeContents(catalog, thing.id, locale);
  }
  const { warrantyEndDate } = thing;

  return joinPhrases([
    formatTotals(sumValues([thing]), locale),
    warrantyEndDate !== null &&
      isWarrantyEnding(warrantyEndDate, today) &&
      `Warranty ends ${formatShortDate(warrantyEndDate, today, locale)}`,
  ]);
}

/** Names one Thing, or counts several: "“Violin”" or "3 Things". */
export function describeThings(things: { name: string }[]): string {
  const [first] = things;
  return first && things.length === 1
    ? `“${first.name}”`
    : formatCount(things.length, 'Thing');
}
