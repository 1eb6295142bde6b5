import { v4 as createUuid } from 'uuid';

import { discardDrafts } from '@data/attachments/importFiles';
import { StorageFullError, UserError } from '@data/errors';
import type { DownloadAttachment } from '@data/hooks/useAttachmentUri';
import type { Inventory } from '@data/inventory/Inventory';
import type { AttachmentDraft } from '@data/records/attachment';
import { getStoredName, getThumbnailName } from '@data/records/attachment';
import { fitsLength } from '@data/records/fieldSchemas';
import { LIMITS } from '@data/records/limits';
import type { ThingFields } from '@data/records/thing';

/** A serial identifies one object, so the copy has none. */
export function createDuplicateFields(thing: ThingFields): ThingFields {
  const name = `${thing.name} copy`;
  return {
    ...thing,
    name: fitsLength(name, LIMITS.nameLength) ? name : thing.name,
    serial: null,
    coverPhotoId: null,
  };
}

/** Rejects with a UserError when `photo` cannot be downloaded now. */
async function downloadPhoto(
  photo: AttachmentDraft,
  download: DownloadAttachment | null,
): Promise<void> {
  const error = new UserError(
    'Some photos aren’t on this device and couldn’t be downloaded, so the copy won’t have them.',
  );
  if (!download || !photo.remoteKey) {
    throw error;
  }
  await download(photo, 'original').catch((cause: unknown) => {
    throw cause instanceof StorageFullError ? cause : error;
  });
}

/** Copies a photo's files under a new id. The draft is saved with its editor. */
export async function copyPhoto(
  inventory: Inventory,
  photo: AttachmentDraft,
  download: DownloadAttachment | null,
): Promise<AttachmentDraft> {
  if (!photo.hasFile) {
    await downloadPhoto(photo, download);
  }
  const { type, bytes, fileName, hasThumbnail } = photo;
  const copy = {
    id: createUuid(),
    type,
    bytes,
    fileName,
    hasFile: true,
    hasThumbnail,
    remoteKey: null,
  };
  try {
    await inventory.files.copyFile(getStoredName(photo), getStoredName(copy));
    if (hasThumbnail) {
      await inventory.files.copyFile(
        getThumbnailName(photo),
        getThumbnailName(copy),
      );
    }
    return copy;
  } catch (error) {
    await discardDrafts(inventory, [copy]);
    throw error;
  }
}
