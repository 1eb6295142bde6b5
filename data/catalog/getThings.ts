import type { Catalog } from './Catalog';
import type { ThingSummary } from './ThingSummary';

/** Skips each id whose Thing is deleted or unknown. */
export function getThings(
  catalog: Catalog,
  ids: Iterable<string>,
): ThingSummary[] {
  return [...ids].flatMap(id => catalog.getThing(id) ?? []);
}
