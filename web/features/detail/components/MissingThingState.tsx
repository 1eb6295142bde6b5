import type { ReactElement } from 'react';
import { mdiHelp, mdiTrashCanOutline } from '@mdi/js';

import { useInventory } from '@data/hooks/useInventory';
import { restoreThing, type ThingLookup } from '@data/things/deletedThings';
import { describeMissingThing } from '@data/things/thingNotices';
import { Button } from '@web/components/Button';
import { EmptyState } from '@web/components/EmptyState';
import { showErrorToast } from '@web/components/toast/showToast';

export function MissingThingState({
  lookup,
}: {
  lookup: Exclude<ThingLookup, { status: 'found' }>;
}): ReactElement {
  const inventory = useInventory();
  return (
    <EmptyState
      icon={lookup.status === 'unknown' ? mdiHelp : mdiTrashCanOutline}
      {...describeMissingThing(lookup)}
    >
      {lookup.status === 'deleted' && (
        <Button
          variant="primary"
          onPress={() =>
            restoreThing(inventory, lookup.thing.id).catch(showErrorToast)
          }
        >
          Restore
        </Button>
      )}
    </EmptyState>
  );
}
