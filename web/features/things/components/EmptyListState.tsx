import type { ReactElement } from 'react';
import {
  mdiFilterVariant,
  mdiMagnify,
  mdiPlus,
  mdiShapeOutline,
} from '@mdi/js';

import { useThingUsage } from '@data/hooks/useInventory';
import { describeNoMatches } from '@data/things/thingNotices';
import { Button } from '@web/components/Button';
import { EmptyState } from '@web/components/EmptyState';

import { useListParams } from '../hooks/useListParams';

interface EmptyListStateProps {
  query: string;
  onClearQuery(): void;
  onAdd(): void;
}

export function EmptyListState({
  query,
  onClearQuery,
  onAdd,
}: EmptyListStateProps): ReactElement {
  const { thingCount } = useThingUsage();
  const [params, updateParams] = useListParams();
  const clearFiltersButton = (params.kind || params.in || params.tagged) && (
    <Button
      onPress={() => updateParams({ kind: null, in: null, tagged: false })}
    >
      Clear filters
    </Button>
  );

  if (thingCount === 0) {
    return (
      <EmptyState
        icon={mdiShapeOutline}
        title="No Things yet"
        message="Add one here, or sign in on your phone to bring its Things along."
      >
        <Button variant="primary" icon={mdiPlus} onPress={onAdd}>
          Add your first Thing
        </Button>
      </EmptyState>
    );
  }
  if (query === '') {
    return (
      <EmptyState icon={mdiFilterVariant} title="Nothing matches these filters">
        {clearFiltersButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon={mdiMagnify} {...describeNoMatches(query)}>
      <Button variant="tonal" onPress={onClearQuery}>
        Clear search
      </Button>
      {clearFiltersButton}
    </EmptyState>
  );
}
