import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { useThingLimitGuard } from '@app/features/editor/hooks/useThingLimitGuard';
import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import { useInventory } from '@data/hooks/useInventory';
import type { Thing } from '@data/records/thing';
import { discardDeletedThing } from '@data/sync/deletionOffers';
import { describeDeletionOffer } from '@data/sync/describeSync';
import { restoreThing } from '@data/things/deletedThings';

export function DeletionOfferBanner({ thing }: { thing: Thing }): ReactElement {
  const inventory = useInventory();
  const { dialogs } = useServices();
  const { writeWithinLimit } = useThingLimitGuard();
  const keepChanges = useAction(
    () => writeWithinLimit(() => restoreThing(inventory, thing.id)),
    'Couldn’t restore',
  );
  const discardChanges = useAction(async () => {
    const choice = await dialogs.showAlert({
      title: `Discard your changes to “${thing.name}”?`,
      actions: [{ id: 'discard', label: 'Discard', isDestructive: true }],
    });
    if (choice) {
      await discardDeletedThing(inventory, thing.id);
    }
  });
  return (
    <Banner
      tone="warning"
      icon="delete-restore"
      {...describeDeletionOffer(thing.name)}
      actions={[
        { label: 'Restore', onPress: keepChanges.runAction },
        { label: 'Discard', onPress: discardChanges.runAction },
      ]}
    />
  );
}
