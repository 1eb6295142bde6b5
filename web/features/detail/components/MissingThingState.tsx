import { mdiHelp, mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';

import { useInventory } from '@data/hooks/useInventory';
import { restoreThing, type ThingLookup } from '@data/things/deletedThings';
import { Button } from '@web/components/Button';
import { EmptyState } from '@web/components/EmptyState';
import { showErrorToast } from '@web/components/toast/showToast';

export function MissingThingState({
  lookup,
}: {
  lookup: Exclude<ThingLookup, { status: 'found' }>;
}): ReactElement {
  const inventory = useInventory();
  switch (lookup.status) {
    case 'deleted':
      return (
        <EmptyState
          icon={mdiTrashCanOutline}
          title="This Thing was deleted"
          message={`“${lookup.thing.name}” is in Recently deleted, with its photos and history.`}
        >
          <Button
            variant="primary"
            onPress={() =>
              restoreThing(inventory, lookup.thing.id).catch(showErrorToast)
            }
          >
            Restore
          </Button>
        </EmptyState>
      );
    case 'purged':
      return (
        <EmptyState
          icon={mdiTrashCanOutline}
          title="This Thing was deleted"
          message="It can no longer be restored."
        />
      );
    case 'unknown':
      return (
        <EmptyState
          icon={mdiHelp}
          title="This Thing isn’t here"
          message="If you added it on another device, sign in to the same account and let it sync."
        />
      );
  }
}
