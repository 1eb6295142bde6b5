import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';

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
      icon="magnify"
      title={`Nothing matches '${query.trim()}'`}
      message="Search looks in names, descriptions, notes, details, serials and place names."
      action={{ label: 'Clear search', variant: 'tonal', onPress: onClear }}
      secondaryAction={
        onClearFilters && { label: 'Clear filters', onPress: onClearFilters }
      }
    />
  );
}
