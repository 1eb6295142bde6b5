import type { ReactElement } from 'react';

import { deleteAttachments } from '@data/attachments/attachmentRepository';
import { useInventory } from '@data/hooks/useInventory';
import type { Attachment } from '@data/records/attachment';
import { ConfirmDialog } from '@web/components/dialog/ConfirmDialog';

export function DeleteAttachmentDialog({
  attachment,
}: {
  attachment: Attachment;
}): ReactElement {
  const inventory = useInventory();
  return (
    <ConfirmDialog
      title={`Delete “${attachment.fileName}”?`}
      message="It’s removed from all your devices. This can’t be undone."
      confirmLabel="Delete"
      onConfirm={() => deleteAttachments(inventory, [attachment.id])}
    />
  );
}
