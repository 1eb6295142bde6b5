import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { useThingLimitGuard } from '@app/features/editor/hooks/useThingLimitGuard';
import { useAction } from '@app/hooks/useAction';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useInventory } from '@data/hooks/useInventory';
import { restoreThing, type ThingLookup } from '@data/things/deletedThings';

export function MissingThingState({
  lookup,
}: {
  lookup: Exclude<ThingLookup, { status: 'found' }>;
}): ReactElement {
  const inventory = useInventory();
  const navigation = useAppNavigation();
  const goBack = { label: 'Go back', onPress: () => navigation.goBack() };
  const { writeWithinLimit } = useThingLimitGuard();
  const restore = useAction(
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
          title="This Thing was deleted"
          message={`“${lookup.thing.name}” is in Recently deleted, with its photos and history.`}
          action={{
            label: 'Restore',
            isLoading: restore.isRunning,
            onPress: () => restore.run(lookup.thing.id),
          }}
          secondaryAction={goBack}
        />
      );
    case 'purged':
      return (
        <EmptyState
          icon="trash-can-outline"
          iconColor="gray"
          title="This Thing was deleted"
          message="It can no longer be restored."
          action={goBack}
        />
      );
    case 'unknown':
      return (
        <EmptyState
          icon="help"
          iconColor="gray"
          title="This Thing isn’t here"
          message="If you added it on another device, sign in to the same account and let it sync."
          action={goBack}
        />
      );
  }
}
