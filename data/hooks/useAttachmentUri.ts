import { createContext, useContext } from 'react';
import { skipToken, useQuery } from '@tanstack/react-query';

import {
  type AttachmentSource,
  getStoredName,
  getThumbnailName,
} from '@data/records/attachment';

import { useInventory } from './useInventory';

export type AttachmentVariant = 'original' | 'thumbnail';

/** Stores a cloud-only file under its usual name. Rejects when it cannot. */
export type DownloadAttachment = (
  attachment: AttachmentSource,
  variant: AttachmentVariant,
) => Promise<void>;

/** Null while signed out or offline. */
export const DownloadContext = createContext<DownloadAttachment | null>(null);

export interface AttachmentUri {
  /** A photo's other variant stands in until the requested one is on the device. */
  uri: string | null;
  /** `unavailable`: offline, signed out, failed, or not uploaded by its device yet. */
  status: 'ready' | 'downloading' | 'unavailable';
  retryDownload(): void;
}

/** Returns an attachment's local URI, and downloads the file when it is cloud-only. */
export function useAttachmentUri(
  attachment: AttachmentSource | null,
  variant: AttachmentVariant,
): AttachmentUri {
  const { files } = useInventory();
  const download = useContext(DownloadContext);
  const isStored =
    attachment?.hasFile ||
    (variant === 'thumbnail' && attachment?.hasThumbnail);

  const { isSuccess, isFetching, refetch } = useQuery({
    queryKey: ['download', attachment?.id, variant],
    queryFn:
      attachment?.remoteKey && download && !isStored
        ? () => download(attachment, variant).then(() => true)
        : skipToken,
  });

  const isOriginalStored =
    attachment?.hasFile || (isSuccess && variant === 'original');
  const isThumbnailStored =
    attachment?.hasThumbnail || (isSuccess && variant === 'thumbnail');
  const prefersThumbnail = variant === 'thumbnail' || !isOriginalStored;

  let uri: string | null = null;
  if (attachment && isThumbnailStored && prefersThumbnail) {
    uri = files.getUri(getThumbnailName(attachment));
  } else if (attachment && isOriginalStored) {
    uri = files.getUri(getStoredName(attachment));
  }

  const pendingStatus = isFetching ? 'downloading' : 'unavailable';
  return {
    uri,
    status: isStored || isSuccess ? 'ready' : pendingStatus,
    retryDownload: () => refetch(),
  };
}
