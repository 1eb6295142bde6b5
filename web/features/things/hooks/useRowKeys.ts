import { useState } from 'react';

import type { ThingSummary } from '@data/catalog/ThingSummary';

/** More than a window shows. */
const POSITIONAL_KEY_COUNT = 100;

/**
 * Returns a function that gives a listed Thing its React key. The first results of each
 * `query` are keyed by position, so a keystroke updates rows instead of mounting them.
 * Until the next query a Thing keeps its key, and so its focus, when a sync reorders the list.
 */
export function useRowKeys(
  things: readonly ThingSummary[],
  query: string,
): (thingId: string) => string | number {
  const [firstResults, setFirstResults] = useState<{
    query: string;
    ids: string[];
  } | null>(null);
  if (firstResults?.query !== query) {
    const ids = things.slice(0, POSITIONAL_KEY_COUNT).map(({ id }) => id);
    setFirstResults({ query, ids });
  }
  return thingId => {
    const index = firstResults?.ids.indexOf(thingId) ?? -1;
    return index === -1 ? thingId : index;
  };
}
