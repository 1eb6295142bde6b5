import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { UserError } from '@data/errors';
import { useInventory } from '@data/hooks/useInventory';
import { type Attachment, getStoredName } from '@data/records/attachment';
import { useSyncClient } from '@data/sync/useSync';
import { showErrorToast } from '@web/components/toast/showToast';
import { saveFile } from '@web/files/saveFile';

/** Hands an attachment to the browser, whose own viewer opens a PDF. */
export function useDownloadAttachment(): UseMutationResult<
  void,
  unknown,
  Attachment
> {
  const { files } = useInventory();
  const client = useSyncClient();
  return useMutation({
    async mutationFn(attachment: Attachment) {
      if (!attachment.hasFile && !attachment.remoteKey) {
        throw new UserError(
          `“${attachment.fileName}” is still on the device that added it. Open Holdall there to upload it.`,
        );
      }
      if (!attachment.hasFile) {
        await client.downloadFile(attachment, 'original');
      }
      saveFile(files.getUri(getStoredName(attachment)), attachment.fileName);
    },
    onError: showErrorToast,
  });
}
