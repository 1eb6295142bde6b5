import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { useThingLimitGuard } from '@app/features/editor/hooks/useThingLimitGuard';
import { useAction } from '@app/hooks/useAction';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useInventory } from '@data/hooks/useInventory';
import { restoreThing, type ThingLookup } from '@data/things/deletedThings';
import { describeMissingThing } from '@data/things/thingNotices';

export function MissingThingState({
  lookup,
}: {
  lookup: Exclude<ThingLookup, { status: 'found' }>;
}): ReactElement {
  const inventory = useInventory();
  const navigation = useAppNavigation();
  const goBack = { label: 'Go back', onPress: () => navigation.goBack() };
  const { writeWithinLimit } = useThingLimitGuard();
  const restoreDeleted = useAction(
    (thingId: string) =>
      writeWithinLimit(() => restoreThing(inventory, thingId)),
    'Couldn’t restore',
  );

  switch (lookup.status) {
    case 'deleted':
      return (
        <EmptyState
          icon="trash-can-outline"
          iconColor="gray"
          {...describeMissingThing(lookup)}
          action={{
            label: 'Restore',
            isLoading: restoreDeleted.isRunning,
            onPress: () => restoreDeleted.runAction(lookup.thing.id),
          }}
          secondaryAction={goBack}
        />
      );
    case 'purged':
      return (
        <EmptyState
          icon="trash-can-outline"
          iconColor="gray"
          {...describeMissingThing(lookup)}
          action={goBack}
        />
      );
    case 'unknown':
      return (
        <EmptyState
          icon="help"
          iconColor="gray"
          {...describeMissingThing(lookup)}
          action={goBack}
        />
      );
  }
}
