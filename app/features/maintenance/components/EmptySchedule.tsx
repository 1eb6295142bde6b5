import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { Icon } from '@app/components/Icon';
import { EmptyIllustration } from '@app/features/things/components/EmptyIllustration';
import { useOpenForResult } from '@app/navigation/results';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useThingUsage } from '@data/hooks/useInventory';

export function EmptySchedule(): ReactElement {
  const navigation = useAppNavigation();
  const openForResult = useOpenForResult();
  const { thingCount } = useThingUsage();

  async function addEntry(): Promise<void> {
    const thingId = await openForResult('ThingPicker', undefined);
    if (thingId) {
      navigation.navigate('EntryEditor', { thingId });
    }
  }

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
