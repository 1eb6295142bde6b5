import type { Catalog } from '@data/catalog/Catalog';
import { ThingLimitError, ValidationError } from '@data/errors';
import type { Thing } from '@data/records/thing';
import {
  findKindProblem,
  findParentProblem,
  HIERARCHY_MESSAGES,
} from '@data/things/hierarchy';
import { overlayTree, type Tree } from '@data/things/tree';

import type { RecordChange } from './Transaction';

function checkThingLimit(
  catalog: Catalog,
  things: Thing[],
  thingLimit: number,
): void {
  const addedCount = things.filter(
    thing => thing.deletedAt === null && !catalog.getThing(thing.id),
  ).length;
  const availableCount = Math.max(thingLimit - catalog.thingCount, 0);
  if (addedCount > availableCount) {
    throw new ThingLimitError(thingLimit, availableCount);
  }
}

function checkHierarchy(catalog: Catalog, tree: Tree, thing: Thing): void {
  const stored = catalog.getThing(thing.id);
  if (stored?.parentId === thing.parentId && stored.kind === thing.kind) {
    return;
  }
  const parentProblem = findParentProblem(tree, thing);
  if (parentProblem) {
    throw new ValidationError('parentId', HIERARCHY_MESSAGES[parentProblem]);
  }
  const kindProblem =
    stored && stored.kind !== thing.kind && findKindProblem(tree, thing);
  if (kindProblem) {
    throw new ValidationError('kind', HIERARCHY_MESSAGES[kindProblem]);
  }
}

/** Checks the rules that span records, against the state after all `changes`. */
export function checkThingChanges(
  catalog: Catalog,
  changes: RecordChange[],
  thingLimit: number | null,
): void {
  const thingsById = new Map<string, Thing>();
  for (const { after } of changes) {
    if ('kind' in after) {
      thingsById.set(after.id, after);
    }
  }
  const things = [...thingsById.values()];
  const tree = overlayTree(catalog, thingsById);
  for (const thing of things) {
    if (thing.deletedAt === null) {
      checkHierarchy(catalog, tree, thing);
    }
  }
  if (thingLimit !== null) {
    checkThingLimit(catalog, things, thingLimit);
  }
}
