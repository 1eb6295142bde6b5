import { v4 as createUuid } from 'uuid';

import { discardDrafts } from '@data/attachments/importFiles';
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

/** Returns the photos whose files are on this device, with the cover first. */
export function listCopyablePhotos(
  photos: AttachmentDraft[],
  coverPhotoId: string | null,
): AttachmentDraft[] {
  const storedPhotos = photos.filter(photo => photo.hasFile);
  return [
    ...storedPhotos.filter(photo => photo.id === coverPhotoId),
    ...storedPhotos.filter(photo => photo.id !== coverPhotoId),
  ];
}

/** Copies a photo's files under a new id. The draft is saved with its editor. */
export async function copyPhoto(
  inventory: Inventory,
  photo: AttachmentDraft,
): Promise<AttachmentDraft> {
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
    await inventory.files.copy(getStoredName(photo), getStoredName(copy));
    if (hasThumbnail) {
      await inventory.files.copy(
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
