import type { Inventory } from '@data/inventory/Inventory';
import { undoChanges } from '@data/inventory/undoChanges';
import { describeThings } from '@data/things/describeThing';
import { moveThings } from '@data/things/moveThings';
import { showToast } from '@web/components/toast/showToast';

export async function moveWithUndo(
  inventory: Inventory,
  thingIds: string[],
  parentId: string | null,
): Promise<void> {
  const changes = await moveThings(inventory, thingIds, parentId);
  if (changes.length === 0) {
    return;
  }
  const { catalog } = inventory;
  const things = thingIds.flatMap(id => catalog.getThing(id) ?? []);
  const destination =
    parentId === null ? 'the top level' : catalog.getThing(parentId)?.name;
  showToast({
    message: `Moved ${describeThings(things)} to ${destination}`,
    action: { label: 'Undo', onPress: () => undoChanges(inventory, changes) },
  });
}
