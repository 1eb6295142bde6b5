import type { Catalog } from '@data/catalog/Catalog';
import type { ThingSummary } from '@data/catalog/ThingSummary';

import { findParentProblem } from './hierarchy';

export type ScanOutcome =
  /** Deleted, or not on this device. */
  | { status: 'unknown' }
  | {
      /**
       * - `child`: on the list.
       * - `nested`: recorded inside one of the children.
       * - `mislocated`: recorded elsewhere, and can be moved in.
       * - `unfit`: the parent itself, or a Thing that it cannot hold.
       */
      status: 'child' | 'nested' | 'mislocated' | 'unfit';
      thing: ThingSummary;
    };

/** Relates a scanned Thing to the container or space whose contents are checked. */
export function classifyScan(
  catalog: Catalog,
  parentId: string,
  scannedId: string,
): ScanOutcome {
  const thing = catalog.getThing(scannedId);
  if (!thing) {
    return { status: 'unknown' };
  }
  if (thing.parentId === parentId) {
    return { status: 'child', thing };
  }
  if (catalog.getAncestors(thing.id).some(({ id }) => id === parentId)) {
    return { status: 'nested', thing };
  }
  const problem = findParentProblem(catalog, { ...thing, parentId });
  return { status: problem ? 'unfit' : 'mislocated', thing };
}
