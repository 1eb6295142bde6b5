import type { ReactElement } from 'react';

import { FormAction } from '@app/components/form/FormAction';
import { FormGroup } from '@app/components/form/FormGroup';
import { ListGroup } from '@app/components/list/ListGroup';
import { useTheme } from '@app/theme/useTheme';
import type { AttachmentDrafts } from '@data/hooks/useAttachmentDrafts';

import { usePickPdfs } from '../hooks/usePickPdfs';
import { FileRow } from './FileRow';

/** An editor's PDFs. The editor's PhotoStrip shows their import errors. */
export function FileDraftGroup({
  attachments,
}: {
  attachments: AttachmentDrafts;
}): ReactElement {
  const { isAndroid } = useTheme();
  const pickPdfs = usePickPdfs(attachments);
  const rows = attachments.drafts
    .filter(({ type }) => type === 'file')
    .map(file => (
      <FileRow
        key={file.id}
        file={file}
        onRemove={() => attachments.removeDraft(file.id)}
      />
    ));

  return (
    <FormGroup>
      {isAndroid ? <ListGroup background="background">{rows}</ListGroup> : rows}
      <FormAction
        title="Attach PDF"
        icon="paperclip"
        isLoading={pickPdfs.isRunning}
        onPress={pickPdfs.runAction}
      />
    </FormGroup>
  );
}
