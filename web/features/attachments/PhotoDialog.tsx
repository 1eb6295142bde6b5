import { type ReactElement, useState } from 'react';
import { mdiChevronLeft, mdiChevronRight, mdiDownload } from '@mdi/js';

import { useAttachmentUri } from '@data/hooks/useAttachmentUri';
import type { Attachment } from '@data/records/attachment';
import { Banner } from '@web/components/Banner';
import { Button } from '@web/components/Button';
import { Dialog } from '@web/components/dialog/Dialog';
import { saveFile } from '@web/files/saveFile';
import { useWindowEvent } from '@web/hooks/useWindowEvent';

import { AttachmentPlaceholder } from './AttachmentPlaceholder';
import styles from './Viewer.module.css';

interface PhotoDialogProps {
  title: string;
  photos: Attachment[];
  initialIndex: number;
}

export function PhotoDialog({
  title,
  photos,
  initialIndex,
}: PhotoDialogProps): ReactElement {
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index] as Attachment;
  const download = useAttachmentUri(photo, 'original');
  const { uri, status, retryDownload } = download;
  const moveIndex = (offset: number): void =>
    setIndex((index + offset + photos.length) % photos.length);
  useWindowEvent('keydown', ({ key }) => {
    if (key === 'ArrowLeft' || key === 'ArrowRight') {
      moveIndex(key === 'ArrowLeft' ? -1 : 1);
    }
  });

  return (
    <Dialog
      title={title}
      size="viewer"
      cancelLabel={null}
      actions={
        <>
          {photos.length > 1 && (
            <div className={styles.pager}>
              <Button
                icon={mdiChevronLeft}
                aria-label="Previous photo"
                onPress={() => moveIndex(-1)}
              />
              <span role="status">
                {index + 1} of {photos.length}
              </span>
              <Button
                icon={mdiChevronRight}
                aria-label="Next photo"
                onPress={() => moveIndex(1)}
              />
            </div>
          )}
          <Button
            icon={mdiDownload}
            isPending={status === 'downloading'}
            isDisabled={status === 'unavailable'}
            onPress={() => uri && saveFile(uri, photo.fileName)}
          >
            Download
          </Button>
        </>
      }
    >
      {uri && status === 'unavailable' && (
        <Banner
          tone="warning"
          actions={
            <Button variant="link" onPress={retryDownload}>
              Try again
            </Button>
          }
        >
          The full photo isn’t available. You may be offline, or its phone
          hasn’t uploaded it yet.
        </Banner>
      )}
      <div className={styles.frame}>
        {uri ? (
          <img src={uri} alt={`Photo ${index + 1} of ${title}`} />
        ) : (
          <AttachmentPlaceholder noun="photo" download={download} />
        )}
      </div>
    </Dialog>
  );
}
