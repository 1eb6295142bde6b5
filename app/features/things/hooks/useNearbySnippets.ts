import { useCallback, useState } from 'react';
import type { ViewToken } from '@shopify/flash-list';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useMatchSnippets } from '@data/hooks/useThingQueries';
import type { MatchSnippet } from '@data/search/matchSnippet';

/** More rows than a screen shows at once. */
const PAGE_SIZE = 20;

interface NearbySnippets {
  snippetsById: Record<string, MatchSnippet | null>;
  onViewableItemsChanged(info: {
    viewableItems: ViewToken<ThingSummary>[];
  }): void;
}

/** Loads the snippets of the visible page of results and of its two neighbours. */
export function useNearbySnippets(
  things: readonly ThingSummary[],
  query: string,
): NearbySnippets {
  const [pageIndex, setPageIndex] = useState(0);
  const start = Math.max(pageIndex - 1, 0) * PAGE_SIZE;
  const nearbyThings = things.slice(start, (pageIndex + 2) * PAGE_SIZE);
  return {
    snippetsById: useMatchSnippets(
      nearbyThings.map(({ id }) => id),
      query,
    ),
    onViewableItemsChanged: useCallback(({ viewableItems }) => {
      setPageIndex(Math.floor((viewableItems[0]?.index ?? 0) / PAGE_SIZE));
    }, []),
  };
}
