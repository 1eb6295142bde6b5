import type { ReactElement } from 'react';
import { mdiFileDocumentOutline, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import { FileTrigger } from 'react-aria-components';

import type { Attachment } from '@data/records/attachment';
import { formatBytes } from '@data/values/formatCount';
import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { Icon } from '@web/components/Icon';
import { DeleteAttachmentDialog } from '@web/features/attachments/DeleteAttachmentDialog';
import { PDF_TYPES } from '@web/features/attachments/importBrowserFile';
import { PdfDialog } from '@web/features/attachments/PdfDialog';
import textStyles from '@web/theme/text.module.css';

import type { FileInput } from '../hooks/useAddFiles';
import { DetailSection } from './DetailSection';
import styles from './ThingDetail.module.css';

function FileRow({ file }: { file: Attachment }): ReactElement {
  const openDialog = useOpenDialog();

  return (
    <li className={styles.file}>
      <button
        type="button"
        className={styles.row}
        onClick={() => openDialog(<PdfDialog file={file} />)}
      >
        <span className={styles.fileIcon}>
          <Icon path={mdiFileDocumentOutline} size={20} />
        </span>
        <span className={styles.rowText}>
          <span>{file.fileName}</span>
          <span>PDF · {formatBytes(file.bytes)}</span>
        </span>
      </button>
      <Button
        variant="plain"
        icon={mdiTrashCanOutline}
        aria-label={`Delete ${file.fileName}`}
        onPress={() => openDialog(<DeleteAttachmentDialog attachment={file} />)}
      />
    </li>
  );
}

export function FilesSection({
  files,
  fileInput,
}: {
  files: Attachment[];
  fileInput: FileInput;
}): ReactElement {
  return (
    <DetailSection
      title="Files"
      action={
        <FileTrigger
          allowsMultiple
          acceptedFileTypes={PDF_TYPES}
          onSelect={fileInput.addFiles}
        >
          <Button variant="link" icon={mdiPlus}>
            Add PDF
          </Button>
        </FileTrigger>
      }
    >
      {files.length === 0 ? (
        <p className={textStyles.secondary}>
          Keep the receipt or the manual here.
        </p>
      ) : (
        <ul>
          {files.map(file => (
            <FileRow key={file.id} file={file} />
          ))}
        </ul>
      )}
    </DetailSection>
  );
}
