import type { ReactElement } from 'react';
import { mdiClose, mdiFilePdfBox, mdiImagePlusOutline } from '@mdi/js';
import { Button as AriaButton, FileTrigger } from 'react-aria-components';

import type { AttachmentDrafts } from '@data/hooks/useAttachmentDrafts';
import { Button } from '@web/components/Button';
import fieldStyles from '@web/components/form/fields.module.css';
import { Icon } from '@web/components/Icon';
import { Picture } from '@web/components/Picture';
import { Spinner } from '@web/components/Spinner';
import textStyles from '@web/theme/text.module.css';

import styles from './AttachmentsField.module.css';
import { importBrowserFile, PDF_TYPES, PHOTO_TYPES } from './importBrowserFile';
import { useIncomingFiles } from './useIncomingFiles';

interface AttachmentsFieldProps {
  attachments: AttachmentDrafts;
  /** Lets a click on a photo make it the cover. */
  cover?: { id: string | null; onChange(id: string): void };
}

export function AttachmentsField({
  attachments,
  cover,
}: AttachmentsFieldProps): ReactElement {
  const { drafts, pendingCount, errorMessage, importSources, removeDraft } =
    attachments;
  const addFiles = (files: Iterable<File> | null): Promise<void> =>
    importSources([...(files ?? [])], importBrowserFile);
  const isDragging = useIncomingFiles(addFiles);
  const photos = drafts.filter(({ type }) => type === 'photo');
  const coverId = (photos.find(({ id }) => id === cover?.id) ?? photos[0])?.id;

  return (
    <div
      role="group"
      aria-label="Photos and files"
      className={fieldStyles.field}
    >
      <span className={fieldStyles.label}>Photos and files</span>
      {drafts.length > 0 && (
        <ul className={styles.tiles}>
          {drafts.map(draft => (
            <li key={draft.id} className={styles.tile}>
              {draft.type === 'photo' ? (
                <Picture photo={draft} />
              ) : (
                <div className={styles.file}>
                  <Icon path={mdiFilePdfBox} size={28} />
                  <span className={textStyles.truncated}>{draft.fileName}</span>
                </div>
              )}
              {cover && draft.type === 'photo' && (
                <button
                  type="button"
                  className={styles.cover}
                  aria-label={`Use ${draft.fileName} as the cover`}
                  aria-pressed={draft.id === coverId}
                  onClick={() => cover.onChange(draft.id)}
                >
                  <span>Cover</span>
                </button>
              )}
              <Button
                variant="plain"
                icon={mdiClose}
                className={styles.remove}
                aria-label={`Remove ${draft.fileName}`}
                onPress={() => removeDraft(draft.id)}
              />
            </li>
          ))}
        </ul>
      )}
      <FileTrigger
        allowsMultiple
        acceptedFileTypes={[...PHOTO_TYPES, ...PDF_TYPES]}
        onSelect={addFiles}
      >
        <AriaButton
          className={styles.dropZone}
          data-drop-target={isDragging || undefined}
        >
          {pendingCount > 0 ? (
            <Spinner label="Adding files" />
          ) : (
            <Icon path={mdiImagePlusOutline} size={22} />
          )}
          <span>
            <strong>Choose photos or PDFs</strong>, drop them here or paste
          </span>
        </AriaButton>
      </FileTrigger>
      {errorMessage && (
        <p role="alert" className={fieldStyles.error}>
          {errorMessage}
        </p>
      )}
    </div>
  );
}
