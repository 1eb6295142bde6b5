import { useRoute } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { listAttachments } from '@data/attachments/attachmentRepository';
import type { Database } from '@data/database/Database';
import { useInventoryQuery } from '@data/hooks/useInventoryQuery';
import { lookUpThing } from '@data/things/deletedThings';
import {
  createDuplicateFields,
  listCopyablePhotos,
} from '@data/things/duplicateThing';

import type { ThingDraft } from '../ThingDraft';

async function readDraft(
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
        photosToCopy: listCopyablePhotos(photos, thing.coverPhotoId),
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

/** Reads a Thing once: a change that syncs later must not replace what the user has typed. */
export function useStoredDraft(
  thingId: string,
  isDuplicate: boolean,
): UseQueryResult<ThingDraft | null> {
  const route = useRoute();
  return useInventoryQuery({
    key: ['thingDraft', route.key, thingId, isDuplicate],
    tableNames: [],
    read: database => readDraft(database, thingId, isDuplicate),
  });
}
