import { useContext, useEffect, useState } from 'react';

import type { AttachmentDrafts } from '@data/hooks/useAttachmentDrafts';
import { DownloadContext } from '@data/hooks/useAttachmentUri';
import type { AttachmentDraft } from '@data/records/attachment';

import { copyPhoto } from './duplicateThing';

/** Copies `photos` into `attachments` once, when the editor of a duplicate opens. */
export function useCopyPhotos(
  photos: AttachmentDraft[] | undefined,
  attachments: AttachmentDrafts,
): void {
  const download = useContext(DownloadContext);
  const [initial] = useState({ photos, attachments, download });

  useEffect(() => {
    if (initial.photos) {
      void initial.attachments.importSources(
        initial.photos,
        (inventory, photo) => copyPhoto(inventory, photo, initial.download),
      );
    }
  }, [initial]);
}
