import { useToast } from '@app/components/toast/useToast';
import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import type { ThingSummary } from '@data/catalog/ThingSummary';
import { useInventory } from '@data/hooks/useInventory';
import { undoChanges } from '@data/inventory/undoChanges';
import { deleteThings } from '@data/things/deleteThings';
import { describeDeletion } from '@data/things/describeDeletion';
import { describeThings } from '@data/things/describeThing';

/** Returns a function that asks for confirmation, deletes, and offers Undo. */
export function useDeleteThings(
  onDeleted: () => void,
): (things: ThingSummary[]) => Promise<void> {
  const inventory = useInventory();
  const { dialogs } = useServices();
  const showToast = useToast();

  return useAction(async (things: ThingSummary[]) => {
    const { title, message, choices } = describeDeletion(
      inventory.catalog,
      things,
    );
    const destination = await dialogs.showActionSheet({
      title,
      message,
      actions: choices.map(choice => ({
        id: choice.destination,
        label: choice.label,
        isDestructive: true,
      })),
    });
    if (destination === null) {
      return;
    }
    const ids = things.map(({ id }) => id);
    const changes = await deleteThings(inventory, ids, destination);
    onDeleted();
    showToast({
      message: `Deleted ${describeThings(things)}`,
      action: { label: 'Undo', onPress: () => undoChanges(inventory, changes) },
    });
  }, 'Couldn’t delete').runAction;
}
