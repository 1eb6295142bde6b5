import type { ReactElement } from 'react';

import { useServices } from '@app/services/useServices';
import { useCatalog } from '@data/hooks/useInventory';
import { useToday } from '@data/hooks/useToday';
import { describeChild } from '@data/things/describeThing';

import { ThingRow, type ThingRowProps } from '../ThingRow';

/** A row in its parent's list, where the value replaces the path. */
export function ChildRow(props: Omit<ThingRowProps, 'subtitle'>): ReactElement {
  const subtitle = describeChild(
    useCatalog(),
    props.thing,
    useToday(),
    useServices().locale,
  );
  return <ThingRow {...props} subtitle={subtitle} />;
}
