import type { ReactElement } from 'react';

import { Picture } from '@app/components/Picture';
import { useAttachmentUri } from '@data/hooks/useAttachmentUri';
import type { AttachmentSource } from '@data/records/attachment';

export function AttachmentThumbnail({
  attachment,
}: {
  attachment: AttachmentSource;
}): ReactElement {
  const isPhoto = attachment.type === 'photo';
  const { uri } = useAttachmentUri(isPhoto ? attachment : null, 'thumbnail');
  return (
    <Picture
      uri={uri}
      size={48}
      icon={isPhoto ? 'image-outline' : 'file-pdf-box'}
      color={isPhoto ? 'gray' : 'orange'}
    />
  );
}
