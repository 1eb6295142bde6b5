import type { ReactElement } from 'react';

import type { SelectableProps } from '@app/features/selection/hooks/useSelectableThing';
import { useServices } from '@app/services/useServices';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useCatalog } from '@data/hooks/useInventory';
import { useToday } from '@data/hooks/useToday';
import { describeChild } from '@data/things/describeThing';

import { ThingRow } from '../ThingRow';

/** A row in its parent's list, where the value replaces the path. */
export function ChildRow(
  props: SelectableProps & { thing: ThingSummary },
): ReactElement {
  const subtitle = describeChild(
    useCatalog(),
    props.thing,
    useToday(),
    useServices().locale,
  );
  return <ThingRow {...props} subtitle={subtitle} />;
}
