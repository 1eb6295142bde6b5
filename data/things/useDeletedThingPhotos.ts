import groupBy from 'lodash/groupBy';

import { selectRecords } from '@data/database/selectRecords';
import { useInventoryQuery } from '@data/hooks/useInventoryQuery';
import type { Attachment } from '@data/records/attachment';

const PHOTOS_OF_DELETED_THINGS = `
  WHERE type = 'photo' AND maintenanceId IS NULL AND deletedAt IS NULL
    AND thingId IN (SELECT id FROM things WHERE deletedAt IS NOT NULL)
  ORDER BY sortIndex`;

/** Returns photos by Thing id. The catalog, which holds the covers, omits deleted Things. */
export function useDeletedThingPhotos():
  Record<string, Attachment[]> | undefined {
  return useInventoryQuery({
    key: ['deletedThingPhotos'],
    tableNames: ['things', 'attachments'],
    readData: async database =>
      groupBy(
        await selectRecords(database, 'attachments', PHOTOS_OF_DELETED_THINGS),
        'thingId',
      ),
  }).data;
}
