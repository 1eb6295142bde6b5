import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@app/components/Badge';
import { Touchable } from '@app/components/Touchable';
import { CaptureThumbnail } from '@app/features/photos/components/CaptureThumbnail';
import type { AttachmentDrafts } from '@data/hooks/useAttachmentDrafts';
import { useAttachmentUri } from '@data/hooks/useAttachmentUri';

/** The photos of the Thing being named. A tap removes the latest. */
export function PendingPhotos({
  attachments,
}: {
  attachments: AttachmentDrafts;
}): ReactElement | null {
  const latestPhoto = attachments.drafts.at(-1) ?? null;
  const { uri } = useAttachmentUri(latestPhoto, 'thumbnail');
  if (!latestPhoto) {
    return null;
  }
  return (
    <Touchable
      aria-label="Remove the last photo"
      onPress={() => attachments.removeDraft(latestPhoto.id)}
    >
      <CaptureThumbnail uri={uri} photoCount={attachments.drafts.length} />
      <Badge label="Undo" isOnPicture style={styles.undo} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  undo: { position: 'absolute', bottom: -8, alignSelf: 'center' },
});
