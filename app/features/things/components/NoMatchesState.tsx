import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { describeNoMatches } from '@data/things/thingNotices';

interface NoMatchesStateProps {
  query: string;
  onClear(): void;
  /** Offered when filters narrow the search. */
  onClearFilters?(): void;
}

export function NoMatchesState({
  query,
  onClear,
  onClearFilters,
}: NoMatchesStateProps): ReactElement {
  return (
    <EmptyState
      isBelowControls
      icon="magnify"
      {...describeNoMatches(query)}
      action={{ label: 'Clear search', variant: 'tonal', onPress: onClear }}
      secondaryAction={
        onClearFilters && { label: 'Clear filters', onPress: onClearFilters }
      }
    />
  );
}
