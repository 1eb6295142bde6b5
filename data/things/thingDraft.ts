import { listAttachments } from '@data/attachments/attachmentRepository';
import type { Database } from '@data/database/Database';
import type { AttachmentDraft } from '@data/records/attachment';
import type { ThingFields } from '@data/records/thing';

import { lookUpThing } from './deletedThings';
import { createDuplicateFields } from './duplicateThing';
import { selectPhotos } from './thingPhotos';

/** What an editor starts from. */
export interface ThingDraft {
  fields: ThingFields;
  /** Present when the editor changes a stored Thing. */
  stored?: { id: string; photos: AttachmentDraft[]; entryPhotoCount: number };
  /** Another Thing's photos, which the editor copies when it opens. */
  photosToCopy?: AttachmentDraft[];
}

/** Resolves with null when the Thing is deleted or unknown. */
export async function readThingDraft(
  database: Database,
  thingId: string,
  isDuplicate: boolean,
): Promise<ThingDraft | null> {
  const lookup = await lookUpThing(database, thingId);
  if (lookup.status !== 'found') {
    return null;
  }
  const { thing } = lookup;
  const allPhotos = (await listAttachments(database, thingId)).filter(
    attachment => attachment.type === 'photo',
  );
  const photos = allPhotos.filter(photo => photo.maintenanceId === null);
  return isDuplicate
    ? {
        fields: createDuplicateFields(thing),
        photosToCopy: selectPhotos(
          photos,
          null,
          thing.coverPhotoId ?? undefined,
        ),
      }
    : {
        fields: thing,
        stored: {
          id: thingId,
          photos,
          entryPhotoCount: allPhotos.length - photos.length,
        },
      };
}
