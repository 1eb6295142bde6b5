import { useToast } from '@app/components/toast/useToast';
import { useAction } from '@app/hooks/useAction';
import { useOpenForResult } from '@app/navigation/results';
import { useServices } from '@app/services/useServices';
import { ThingLimitError } from '@data/errors';
import { useInventory } from '@data/hooks/useInventory';
import type { Thing } from '@data/records/thing';
import { purgeThings, restoreThing } from '@data/things/deletedThings';
import { describePurge } from '@data/things/thingNotices';

interface DeletedThingActions {
  restoreDeletedThing(thing: Thing): Promise<void>;
  /** Asks for confirmation first. */
  purgeDeletedThings(things: Thing[]): Promise<void>;
}

export function useDeletedThingActions(): DeletedThingActions {
  const inventory = useInventory();
  const { dialogs } = useServices();
  const openForResult = useOpenForResult();
  const showToast = useToast();

  async function restoreDeletedThing(thing: Thing): Promise<void> {
    try {
      const { parentId } = await restoreThing(inventory, thing.id);
      const path = inventory.catalog.formatPath(parentId);
      showToast({
        message: `Restored “${thing.name}” to ${path || 'the top level'}`,
      });
    } catch (error) {
      if (!(error instanceof ThingLimitError)) {
        throw error;
      }
      if (await openForResult('Plans', { reason: 'thingLimit' })) {
        await restoreDeletedThing(thing);
      }
    }
  }

  async function purgeDeletedThings(things: Thing[]): Promise<void> {
    const choice = await dialogs.showActionSheet({
      ...describePurge(things),
      actions: [
        { id: 'purge', label: 'Delete permanently', isDestructive: true },
      ],
    });
    if (choice === 'purge') {
      await purgeThings(
        inventory,
        things.map(thing => thing.id),
      );
    }
  }

  return {
    restoreDeletedThing: useAction(restoreDeletedThing, 'Couldn’t restore')
      .runAction,
    purgeDeletedThings: useAction(purgeDeletedThings, 'Couldn’t delete')
      .runAction,
  };
}
