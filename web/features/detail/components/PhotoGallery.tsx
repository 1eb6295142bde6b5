import { type ReactElement, useState } from 'react';
import { mdiPlus } from '@mdi/js';
import { FileTrigger } from 'react-aria-components';

import type { ThingSummary } from '@data/catalog/ThingSummary';
import { getThingAppearance } from '@data/design/thingIcons';
import type { Attachment } from '@data/records/attachment';
import { Button } from '@web/components/Button';
import { useOpenDialog } from '@web/components/dialog/useDialog';
import { Picture, ThingPicture } from '@web/components/Picture';
import { PHOTO_TYPES } from '@web/features/attachments/importBrowserFile';
import { PhotoDialog } from '@web/features/attachments/PhotoDialog';

import type { FileInput } from '../hooks/useAddFiles';
import styles from './PhotoGallery.module.css';

interface PhotoGalleryProps {
  thing: ThingSummary;
  photos: Attachment[];
  fileInput: FileInput;
}

export function PhotoGallery({
  thing,
  photos,
  fileInput,
}: PhotoGalleryProps): ReactElement {
  const openDialog = useOpenDialog();
  const [chosenId, setChosenId] = useState<string | null>(null);
  const shownIndex = Math.max(
    photos.findIndex(({ id }) => id === chosenId),
    0,
  );
  const shownPhoto = photos[shownIndex];

  return (
    <div className={styles.gallery}>
      <div className={styles.stage} data-empty={!thing.cover || undefined}>
        {shownPhoto ? (
          <button
            type="button"
            aria-label="Enlarge the photo"
            onClick={() =>
              openDialog(
                <PhotoDialog
                  title={thing.name}
                  photos={photos}
                  initialIndex={shownIndex}
                />,
              )
            }
          >
            <Picture
              photo={shownPhoto}
              variant="original"
              appearance={getThingAppearance(thing)}
            />
          </button>
        ) : (
          <ThingPicture thing={thing} />
        )}
        {fileInput.isDragging && (
          <div className={styles.dropHint}>Drop photos or PDFs to add them</div>
        )}
      </div>
      <div className={styles.thumbnails}>
        {photos.map((photo, index) => (
          <button
            key={photo.id}
            type="button"
            className={styles.thumbnail}
            aria-label={`Photo ${index + 1}`}
            aria-pressed={index === shownIndex}
            onClick={() => setChosenId(photo.id)}
          >
            <Picture photo={photo} />
          </button>
        ))}
        <FileTrigger
          allowsMultiple
          acceptedFileTypes={PHOTO_TYPES}
          onSelect={fileInput.addFiles}
        >
          <Button
            variant="plain"
            icon={mdiPlus}
            aria-label="Add photos"
            className={styles.add}
            isPending={fileInput.isAdding}
          >
            {photos.length === 0 && 'Add photos'}
          </Button>
        </FileTrigger>
      </div>
    </div>
  );
}
