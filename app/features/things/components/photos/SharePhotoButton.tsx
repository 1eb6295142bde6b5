import type { ReactElement } from 'react';

import { IconButton } from '@app/components/IconButton';
import { useAction } from '@app/hooks/useAction';
import { useServices } from '@app/services/useServices';
import { useTheme } from '@app/theme/useTheme';
import { useAttachmentUri } from '@data/hooks/useAttachmentUri';
import type { Attachment } from '@data/records/attachment';

export function SharePhotoButton({
  photo,
}: {
  photo: Attachment;
}): ReactElement {
  const { sharing } = useServices();
  const { isAndroid } = useTheme();
  const { uri, status } = useAttachmentUri(photo, 'original');
  const sharePhoto = useAction(async () => {
    if (uri) {
      await sharing.shareFile({
        uri,
        fileName: photo.fileName,
        mime: photo.mime,
      });
    }
  }, 'Couldn’t share the photo');

  return (
    <IconButton
      icon={isAndroid ? 'share-variant-outline' : 'export-variant'}
      label="Share photo"
      background="surface"
      // Until the download ends, `uri` is the thumbnail's.
      isDisabled={status !== 'ready'}
      onPress={sharePhoto.runAction}
    />
  );
}
