import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Picture } from '@app/components/Picture';
import { Touchable } from '@app/components/Touchable';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { SPACING } from '@data/design/tokens';
import { useAttachmentUri } from '@data/hooks/useAttachmentUri';
import type { Attachment } from '@data/records/attachment';

import { TIMELINE_WIDTH } from './TimelineMarker';

function EntryPhoto({
  photo,
  label,
}: {
  photo: Attachment;
  label: string;
}): ReactElement {
  const navigation = useAppNavigation();
  const { uri } = useAttachmentUri(photo, 'thumbnail');
  return (
    <Touchable
      aria-label={label}
      onPress={() =>
        navigation.navigate('PhotoViewer', {
          thingId: photo.thingId,
          attachmentId: photo.id,
        })
      }
    >
      <Picture uri={uri} size={48} />
    </Touchable>
  );
}

interface EntryPhotosProps {
  photos: Attachment[];
  /** The entry's title. */
  title: string;
}

export function EntryPhotos({
  photos,
  title,
}: EntryPhotosProps): ReactElement | null {
  if (photos.length === 0) {
    return null;
  }
  return (
    <View style={styles.photos}>
      {photos.map((photo, index) => (
        <EntryPhoto
          key={photo.id}
          photo={photo}
          label={`Photo ${index + 1} of ${title}`}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  photos: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.sm,
    marginTop: -SPACING.xs,
    paddingLeft: TIMELINE_WIDTH,
    paddingRight: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
