import {
  type KeyboardEvent,
  type RefObject,
  useDeferredValue,
  useEffect,
  useState,
} from 'react';
import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import clamp from 'lodash/clamp';
import union from 'lodash/union';
import { flushSync } from 'react-dom';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useMatchSnippets } from '@data/hooks/useThingQueries';
import type { MatchSnippet } from '@data/search/matchSnippet';
import { useConflicts } from '@data/sync/useSyncQueries';

import { useListParams } from './useListParams';
import { useRowKeys } from './useRowKeys';

interface VirtualThingsOptions {
  things: readonly ThingSummary[];
  query: string;
  scrollerRef: RefObject<HTMLElement | null>;
  columnCount: number;
  rowHeight: number;
  /** The height of a sticky header above the rows. */
  headerHeight?: number;
}

export interface VirtualThing {
  key: string | number;
  thing: ThingSummary;
  index: number;
  top: number;
  snippet: MatchSnippet | null;
  hasConflict: boolean;
  /** Only one Thing is in the tab order. The arrow keys reach the others. */
  isTabStop: boolean;
  onFocus(): void;
}

interface VirtualThings {
  items: VirtualThing[];
  height: number;
  onKeyDown(event: KeyboardEvent): void;
}

/** Returns the Things in view. Each must render a link inside an element with its `data-index`. */
export function useVirtualThings({
  things,
  query,
  scrollerRef,
  columnCount,
  rowHeight,
  headerHeight = 0,
}: VirtualThingsOptions): VirtualThings {
  const [{ kind, in: ancestorId, tagged, sort, order }] = useListParams();
  const getRowKey = useRowKeys(things, query);
  const [focusedIndex, setFocusedIndex] = useState(0);
  const tabStopIndex = Math.min(focusedIndex, things.length - 1);
  const virtualizer = useVirtualizer({
    count: Math.ceil(things.length / columnCount),
    getScrollElement: () => scrollerRef.current,
    estimateSize: () => rowHeight,
    overscan: 2,
    scrollMargin: headerHeight,
    // The tab stop stays mounted while it is scrolled out of view.
    rangeExtractor: range =>
      union(defaultRangeExtractor(range), [
        Math.floor(tabStopIndex / columnCount),
      ]).sort((a, b) => a - b),
  });

  useEffect(() => {
    scrollerRef.current?.scrollTo(0, 0);
    setFocusedIndex(0);
  }, [scrollerRef, query, kind, ancestorId, tagged, sort, order]);

  const visibleThings = virtualizer.getVirtualItems().flatMap(row => {
    const firstIndex = row.index * columnCount;
    return things
      .slice(firstIndex, firstIndex + columnCount)
      .map((thing, column) => ({
        thing,
        index: firstIndex + column,
        top: row.start - headerHeight,
      }));
  });
  // Snippets follow a frame later, so that they do not delay a keystroke's rows.
  const snippets = useMatchSnippets(
    visibleThings.map(({ thing }) => thing.id),
    useDeferredValue(query),
  );
  const { data: conflicts = [] } = useConflicts();

  function onKeyDown(event: KeyboardEvent): void {
    const pageSize =
      Math.floor((scrollerRef.current?.clientHeight ?? 0) / rowHeight) *
      columnCount;
    const offsets: Record<string, number> = {
      ArrowUp: -columnCount,
      ArrowDown: columnCount,
      ...(columnCount > 1 && { ArrowLeft: -1, ArrowRight: 1 }),
      PageUp: -pageSize,
      PageDown: pageSize,
      Home: -things.length,
      End: things.length,
    };
    const offset = offsets[event.key];
    if (offset === undefined || event.altKey || event.metaKey) {
      return;
    }
    event.preventDefault();
    // A sync may have moved the focused Thing since it took the focus.
    const focusedElement = (event.target as Element).closest<HTMLElement>(
      '[data-index]',
    );
    const index = clamp(
      Number(focusedElement?.dataset.index) + offset,
      0,
      things.length - 1,
    );
    flushSync(() => setFocusedIndex(index));
    const element = scrollerRef.current?.querySelector(
      `[data-index="${index}"]`,
    );
    element?.querySelector('a')?.focus({ preventScroll: true });
    element?.scrollIntoView({ block: 'nearest' });
  }

  return {
    items: visibleThings.map(item => ({
      ...item,
      key: getRowKey(item.thing.id),
      snippet: snippets[item.thing.id] ?? null,
      hasConflict: conflicts.some(({ thingId }) => thingId === item.thing.id),
      isTabStop: item.index === tabStopIndex,
      onFocus: () => setFocusedIndex(item.index),
    })),
    height: virtualizer.getTotalSize(),
    onKeyDown,
  };
}
