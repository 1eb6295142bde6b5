import chunk from 'lodash/chunk';

import { THUMBNAIL_OPTIONS } from '@data/attachments/importFiles';
import { StorageFullError } from '@data/errors';
import type { ResizeOptions } from '@data/files/ImageResizer';
import type { DownloadAttachment } from '@data/hooks/useAttachmentUri';
import type { Inventory } from '@data/inventory/Inventory';
import {
  type AttachmentSource,
  getStoredName,
  getThumbnailName,
  MIME_BY_TYPE,
} from '@data/records/attachment';

const BATCH_SIZE = 8;

/** A long report gets smaller photos, so that it fits in a phone's memory and in an email. */
const MAX_LARGE_PHOTO_COUNT = 150;
const SMALL_PHOTO_OPTIONS: ResizeOptions = { maxEdge: 200, quality: 0.7 };

export interface PhotoLoadOptions {
  /** Null while signed out or offline. */
  download: DownloadAttachment | null;
  /** Receives the completed share, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Stops the loading. The result is then incomplete. */
  signal?: AbortSignal;
}

async function readDataUri(
  { files, imageResizer }: Inventory,
  name: string,
  options: ResizeOptions,
): Promise<string> {
  const uri = await imageResizer.resizeImage(files.getUri(name), options);
  try {
    return `data:${MIME_BY_TYPE.photo};base64,${await files.readBase64(uri)}`;
  } finally {
    await files.removeTemporaryFile(uri);
  }
}

/**
 * Returns data URIs by attachment id, because the iOS print view cannot read the
 * app's files. A photo that cannot be downloaded or decoded is left out.
 */
export async function loadPhotos(
  inventory: Inventory,
  photos: AttachmentSource[],
  { download, onProgress, signal }: PhotoLoadOptions,
): Promise<Map<string, string>> {
  const urisById = new Map<string, string>();
  const options =
    photos.length > MAX_LARGE_PHOTO_COUNT
      ? SMALL_PHOTO_OPTIONS
      : THUMBNAIL_OPTIONS;

  async function loadPhoto(photo: AttachmentSource): Promise<void> {
    if (!photo.hasFile && !photo.hasThumbnail) {
      if (!download || !photo.remoteKey) {
        return;
      }
      await download(photo, 'thumbnail');
    }
    const name =
      photo.hasFile && !photo.hasThumbnail
        ? getStoredName(photo)
        : getThumbnailName(photo);
    urisById.set(photo.id, await readDataUri(inventory, name, options));
  }

  const batches = chunk(photos, BATCH_SIZE);
  for (const [index, batch] of batches.entries()) {
    if (signal?.aborted) {
      break;
    }
    for (const result of await Promise.allSettled(batch.map(loadPhoto))) {
      if (
        result.status === 'rejected' &&
        result.reason instanceof StorageFullError
      ) {
        throw result.reason;
      }
    }
    onProgress?.((index + 1) / batches.length);
  }
  return urisById;
}
