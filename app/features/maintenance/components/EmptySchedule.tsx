import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { Icon } from '@app/components/Icon';
import { EmptyIllustration } from '@app/features/things/components/EmptyIllustration';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useThingUsage } from '@data/hooks/useInventory';

import { useAddEntry } from '../hooks/useAddEntry';

export function EmptySchedule(): ReactElement {
  const navigation = useAppNavigation();
  const addEntry = useAddEntry();
  const { thingCount } = useThingUsage();

  return (
    <EmptyState
      illustration={
        <EmptyIllustration leftIcon="bike" rightIcon="mower">
          <Icon name="wrench" size={60} color="accent" />
        </EmptyIllustration>
      }
      title="Nothing due"
      message="Log a repair or a service on a Thing and give it a next due date. It shows up here."
      action={
        thingCount > 0
          ? { label: 'Add entry', icon: 'plus', onPress: addEntry }
          : {
              label: 'Add a Thing',
              icon: 'plus',
              onPress: () => navigation.navigate('ThingEditor'),
            }
      }
    />
  );
}
