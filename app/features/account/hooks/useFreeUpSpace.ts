import { type Action, useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import { deleteAttachments } from '@data/attachments/attachmentRepository';
import { useInventory } from '@data/hooks/useInventory';
import type { Attachment } from '@data/records/attachment';
import { listDeletedThings, purgeThings } from '@data/things/deletedThings';
import { formatCount } from '@data/values/formatCount';

interface FreeUpSpaceActions {
  deleteFile: Action<[Attachment]>;
  emptyRecentlyDeleted: Action<[]>;
}

export function useFreeUpSpace(): FreeUpSpaceActions {
  const inventory = useInventory();
  const { dialogs } = useServices();

  async function confirmDeletion(subject: string): Promise<boolean> {
    const choice = await dialogs.showAlert({
      title: `Delete ${subject} permanently?`,
      message: 'This applies to all your devices and can’t be undone.',
      actions: [{ id: 'delete', label: 'Delete', isDestructive: true }],
    });
    return choice !== null;
  }

  return {
    deleteFile: useAction(async (file: Attachment) => {
      if (await confirmDeletion(`“${file.fileName}”`)) {
        await deleteAttachments(inventory, [file.id]);
      }
    }),
    emptyRecentlyDeleted: useAction(async () => {
      const things = await listDeletedThings(inventory.database);
      if (await confirmDeletion(formatCount(things.length, 'Thing'))) {
        await purgeThings(
          inventory,
          things.map(thing => thing.id),
        );
      }
    }),
  };
}
