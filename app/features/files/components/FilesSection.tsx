import type { ReactElement } from 'react';

import { Banner } from '@app/components/Banner';
import { IconTile } from '@app/components/IconTile';
import { ListGroup } from '@app/components/list/ListGroup';
import { SectionHeader } from '@app/components/SectionHeader';
import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import {
  addAttachments,
  deleteAttachments,
} from '@data/attachments/attachmentRepository';
import { useAttachmentDrafts } from '@data/hooks/useAttachmentDrafts';
import { useInventory } from '@data/hooks/useInventory';
import { useAttachments } from '@data/hooks/useThingQueries';
import type { Attachment } from '@data/records/attachment';

import { usePickPdfs } from '../hooks/usePickPdfs';
import { FileRow } from './FileRow';

/** The PDFs that belong to a Thing itself, not to one of its entries. */
export function FilesSection({ thingId }: { thingId: string }): ReactElement {
  const inventory = useInventory();
  const { dialogs } = useServices();
  const {
    data: attachments = [],
    isSuccess,
    isError,
    refetch,
  } = useAttachments(thingId);
  const files = attachments.filter(
    ({ type, maintenanceId }) => type === 'file' && maintenanceId === null,
  );
  const imports = useAttachmentDrafts([]);

  const pickPdfs = usePickPdfs(imports, async () => {
    const { added } = imports.getEdit();
    imports.clearDrafts();
    await addAttachments(inventory, thingId, added);
  });

  const deleteFile = useAction(async (file: Attachment) => {
    const choice = await dialogs.showActionSheet({
      title: `Delete “${file.fileName}”?`,
      message: 'This can’t be undone.',
      actions: [{ id: 'delete', label: 'Delete', isDestructive: true }],
    });
    if (choice === 'delete') {
      await deleteAttachments(inventory, [file.id]);
    }
  }, 'Couldn’t delete the file');

  return (
    <>
      <SectionHeader
        title="Files"
        action={{ label: 'Add PDF', icon: 'plus', onPress: pickPdfs.runAction }}
      />
      <ListGroup>
        {files.map(file => (
          <FileRow
            key={file.id}
            file={file}
            onRemove={() => deleteFile.runAction(file)}
          />
        ))}
        {isSuccess && files.length === 0 && (
          <ListGroup.LinkRow
            title="No files yet"
            subtitle="Keep the receipt or the manual here"
            leading={<IconTile icon="paperclip" color="accent" size={32} />}
            onPress={pickPdfs.runAction}
          />
        )}
        {isError && (
          <ListGroup.RetryRow subject="the files" onRetry={refetch} />
        )}
      </ListGroup>
      {imports.errorMessage && (
        <Banner
          isAlert
          tone="danger"
          icon="alert-circle-outline"
          message={imports.errorMessage}
        />
      )}
    </>
  );
}
