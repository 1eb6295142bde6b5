import { useMutation } from '@tanstack/react-query';

import { addAttachments } from '@data/attachments/attachmentRepository';
import { discardDrafts } from '@data/attachments/importFiles';
import { useInventory } from '@data/hooks/useInventory';
import { useHasOpenDialog } from '@web/components/dialog/useDialog';
import { showErrorToast } from '@web/components/toast/showToast';
import { importBrowserFile } from '@web/features/attachments/importBrowserFile';
import { useIncomingFiles } from '@web/features/attachments/useIncomingFiles';

export interface FileInput {
  addFiles(files: Iterable<File> | null): void;
  isAdding: boolean;
  isDragging: boolean;
}

/** Attaches chosen, dropped and pasted files to a Thing. One file's failure does not stop the others. */
export function useAddFiles(thingId: string): FileInput {
  const inventory = useInventory();

  async function addFile(file: File): Promise<void> {
    const draft = await importBrowserFile(inventory, file);
    try {
      await addAttachments(inventory, thingId, [draft]);
    } catch (error) {
      await discardDrafts(inventory, [draft]);
      throw error;
    }
  }

  const { mutate, isPending } = useMutation({
    async mutationFn(files: File[]) {
      for (const file of files) {
        await addFile(file).catch(showErrorToast);
      }
    },
  });
  const isDragging = useIncomingFiles(mutate, !useHasOpenDialog());
  return {
    addFiles: files => mutate([...(files ?? [])]),
    isAdding: isPending,
    isDragging,
  };
}
