import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { LoadingState } from '@app/components/LoadingState';
import { Logomark } from '@app/components/Logomark';
import { useThingUsage } from '@data/hooks/useInventory';
import { useIsFirstSyncRunning } from '@data/sync/useSync';

import type { HomeFilterState } from '../../hooks/useHomeFilter';
import { EmptyIllustration } from '../EmptyIllustration';
import { NoMatchesState } from '../NoMatchesState';

interface HomeEmptyStateProps {
  filterState: HomeFilterState;
  onAdd(): void;
}

export function HomeEmptyState({
  filterState: { filter, hasFilters, updateFilter, clearFilters },
  onAdd,
}: HomeEmptyStateProps): ReactElement {
  const { thingCount } = useThingUsage();
  const isFirstSyncRunning = useIsFirstSyncRunning();
  if (thingCount === 0 && isFirstSyncRunning) {
    return <LoadingState message="Loading your Things…" />;
  }
  if (thingCount === 0) {
    return (
      <EmptyState
        illustration={
          <EmptyIllustration leftIcon="bike" rightIcon="camera">
            <Logomark size={72} variant="onSurface" />
          </EmptyIllustration>
        }
        title="No Things yet"
        message={'Start with something nearby.\nA name and a photo are enough.'}
        action={{ label: 'Add a Thing', icon: 'plus', onPress: onAdd }}
      />
    );
  }
  if (filter.query.trim() !== '') {
    return (
      <NoMatchesState
        query={filter.query}
        onClear={() => updateFilter({ query: '' })}
        onClearFilters={hasFilters ? clearFilters : undefined}
      />
    );
  }
  return (
    <EmptyState
      isBelowControls
      icon="filter-variant"
      title="Nothing matches these filters"
      action={{
        label: 'Clear filters',
        variant: 'tonal',
        onPress: clearFilters,
      }}
    />
  );
}
