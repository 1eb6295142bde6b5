import type { ReactElement } from 'react';
import { useRef } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';

import { Banner } from '@app/components/Banner';
import { Text } from '@app/components/Text';
import { useAction } from '@app/hooks/useAction';
import { useOpenForResult } from '@app/navigation/results';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { PHOTO_LIMIT_MESSAGE } from '@data/attachments/attachmentRepository';
import { importPhoto } from '@data/attachments/importFiles';
import { SPACING } from '@data/design/tokens';
import { UserError } from '@data/errors';
import type { AttachmentDrafts } from '@data/hooks/useAttachmentDrafts';
import { LIMITS } from '@data/records/limits';

import { AddTile } from './AddTile';
import { PhotoTile } from './PhotoTile';
import { REMOVE_BUTTON_OVERHANG, tileStyles } from './tileStyles';

interface PhotoStripProps {
  attachments: AttachmentDrafts;
  /** The Thing's photos outside this editor, which count toward its limit. */
  otherPhotoCount: number;
  coverPhotoId?: string | null;
  /** Lets a tap on a photo make it the cover. */
  onChooseCover?(photoId: string | null): void;
}

export function PhotoStrip({
  attachments,
  otherPhotoCount,
  coverPhotoId,
  onChooseCover,
}: PhotoStripProps): ReactElement {
  const { colors } = useTheme();
  const { photoLibrary } = useServices();
  const openForResult = useOpenForResult();
  const scrollView = useRef<ScrollView>(null);
  const { drafts, pendingCount, errorMessage } = attachments;
  const photos = drafts.filter(draft => draft.type === 'photo');
  const cover = photos.find(photo => photo.id === coverPhotoId) ?? photos[0];
  const isEmpty = photos.length + pendingCount === 0;
  const hasCoverChoice = onChooseCover !== undefined && photos.length > 1;
  const maxCount =
    LIMITS.photoCount - otherPhotoCount - photos.length - pendingCount;

  const addPhotos = useAction(async (origin: 'camera' | 'library') => {
    if (maxCount <= 0) {
      throw new UserError(`${PHOTO_LIMIT_MESSAGE} Remove one to add another.`);
    }
    const sources = await (origin === 'camera'
      ? openForResult('Camera', { maxCount })
      : photoLibrary.pickPhotos(maxCount));
    void attachments.importSources(sources ?? [], importPhoto);
  }, 'Couldn’t add a photo');

  function removePhoto(photoId: string): void {
    attachments.removeDraft(photoId);
    if (photoId === coverPhotoId) {
      onChooseCover?.(null);
    }
  }

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {!isEmpty && (
          <ScrollView
            ref={scrollView}
            horizontal
            keyboardShouldPersistTaps="handled"
            showsHorizontalScrollIndicator={false}
            onContentSizeChange={() =>
              pendingCount > 0 && scrollView.current?.scrollToEnd()
            }
            style={styles.photos}
            contentContainerStyle={[styles.row, styles.photosContent]}
          >
            {photos.map((photo, index) => (
              <PhotoTile
                key={photo.id}
                photo={photo}
                photoNumber={index + 1}
                isCover={photo === cover}
                onChooseCover={
                  hasCoverChoice ? () => onChooseCover(photo.id) : undefined
                }
                onRemove={() => removePhoto(photo.id)}
              />
            ))}
            {pendingCount > 0 && (
              <View style={[tileStyles.tile, { backgroundColor: colors.fill }]}>
                <ActivityIndicator
                  aria-label="Adding photos"
                  color={colors.accent}
                />
              </View>
            )}
          </ScrollView>
        )}
        <AddTile
          icon="camera-outline"
          label="Camera"
          isWide={isEmpty}
          onPress={() => addPhotos.runAction('camera')}
        />
        <AddTile
          icon="image-outline"
          label="Library"
          isWide={isEmpty}
          onPress={() => addPhotos.runAction('library')}
        />
      </View>
      {hasCoverChoice && (
        <Text
          variant="caption"
          color="textSecondary"
        >{`${photos.length} photos. Tap one to make it the cover.`}</Text>
      )}
      {errorMessage && (
        <Banner
          isAlert
          tone="danger"
          icon="alert-circle-outline"
          message={errorMessage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: 7 },
  photos: {
    flexGrow: 0,
    flexShrink: 1,
    marginTop: -REMOVE_BUTTON_OVERHANG,
  },
  photosContent: { paddingTop: REMOVE_BUTTON_OVERHANG },
});
