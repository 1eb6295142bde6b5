import { getThings } from '@data/catalog/getThings';
import type { Inventory } from '@data/inventory/Inventory';
import { undoChanges } from '@data/inventory/undoChanges';
import { moveThings } from '@data/things/moveThings';
import { describeMove } from '@data/things/thingNotices';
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
  const things = getThings(catalog, thingIds);
  showToast({
    message: describeMove(catalog, things, parentId),
    action: { label: 'Undo', onPress: () => undoChanges(inventory, changes) },
  });
}
