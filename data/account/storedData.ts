import type { Database } from '@data/database/Database';
import { selectRecords } from '@data/database/selectRecords';
import type { Attachment } from '@data/records/attachment';
import { countRows } from '@data/sync/countRows';
import { IS_NOT_UPLOADED } from '@data/sync/uploadQueue';

const LARGEST_FILE_COUNT = 50;

const IS_CLOUD_ONLY =
  'hasFile = 0 AND remoteKey IS NOT NULL AND deletedAt IS NULL';

interface FileTotal {
  count: number;
  bytes: number;
}

export interface StoredData {
  /** Records with a change that the server lacks. A wipe loses them. */
  deviceOnlyRecordCount: number;
  deviceOnlyFiles: FileTotal;
  /** Files that the device can no longer download once it is signed out. */
  cloudOnlyFiles: FileTotal;
  /** Uploaded files of the Things in Recently deleted. They count until purged. */
  recentlyDeletedFiles: FileTotal;
}

async function sumFiles(
  database: Database,
  condition: string,
): Promise<FileTotal> {
  const [total] = await database.query<FileTotal>(
    `SELECT COUNT(*) AS count, COALESCE(SUM(bytes), 0) AS bytes
     FROM attachments WHERE ${condition}`,
  );
  return total as FileTotal;
}

export async function measureStoredData(
  database: Database,
): Promise<StoredData> {
  return {
    deviceOnlyRecordCount: await countRows(
      database,
      ['things', 'entries', 'tagLinks', 'conflicts'],
      'isPending = 1',
    ),
    deviceOnlyFiles: await sumFiles(database, IS_NOT_UPLOADED),
    cloudOnlyFiles: await sumFiles(database, IS_CLOUD_ONLY),
    recentlyDeletedFiles: await sumFiles(
      database,
      `remoteKey IS NOT NULL AND deletedAt IS NULL
       AND thingId IN (SELECT id FROM things WHERE deletedAt IS NOT NULL)`,
    ),
  };
}

/** Returns the largest uploaded files of the Things that are not deleted. */
export function listLargestFiles(database: Database): Promise<Attachment[]> {
  return selectRecords(
    database,
    'attachments',
    `WHERE remoteKey IS NOT NULL AND deletedAt IS NULL
       AND thingId NOT IN (SELECT id FROM things WHERE deletedAt IS NOT NULL)
     ORDER BY bytes DESC, id LIMIT ${LARGEST_FILE_COUNT}`,
  );
}

export function listCloudOnlyFiles(database: Database): Promise<Attachment[]> {
  return selectRecords(database, 'attachments', `WHERE ${IS_CLOUD_ONLY}`);
}
