import type { Catalog } from '@data/catalog/Catalog';
import type { Notice } from '@data/sync/describeSync';
import { formatCount } from '@data/values/formatCount';

import type { ThingLookup } from './deletedThings';
import { describeThings } from './describeThing';

export function describeMissingThing(
  lookup: Exclude<ThingLookup, { status: 'found' }>,
): Notice {
  if (lookup.status === 'unknown') {
    return {
      title: 'This Thing isn’t here',
      message:
        'If you added it on another device, sign in to the same account and let it sync.',
    };
  }
  return {
    title: 'This Thing was deleted',
    message:
      lookup.status === 'deleted'
        ? `“${lookup.thing.name}” is in Recently deleted, with its photos and history.`
        : 'It can no longer be restored.',
  };
}

export function describeNoMatches(query: string): Notice {
  return {
    title: `Nothing matches '${query.trim()}'`,
    message:
      'Search looks in names, descriptions, notes, details, serials and place names.',
  };
}

export function describePurge(things: { name: string }[]): Notice {
  return {
    title: `Delete ${describeThings(things)} permanently?`,
    message:
      'Photos, files and maintenance entries go too. This can’t be undone.',
  };
}

/** Formats "Moved 3 Things to Attic". */
export function describeMove(
  catalog: Catalog,
  things: { name: string }[],
  parentId: string | null,
): string {
  const destination =
    parentId === null ? 'the top level' : catalog.getThing(parentId)?.name;
  return `Moved ${describeThings(things)} to ${destination}`;
}

/** Formats "Adds 3 items in Garage › Box A." */
export function describeNameList(nameCount: number, path: string): string {
  const outcome =
    nameCount === 0
      ? 'Each line becomes an item'
      : `Adds ${formatCount(nameCount, 'item')}`;
  return path ? `${outcome} in ${path}.` : `${outcome}.`;
}
