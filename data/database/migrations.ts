import { UserError } from '@data/errors';

import type { Database } from './Database';

const STAMP_COLUMNS = `
  id TEXT NOT NULL PRIMARY KEY,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  deletedAt TEXT,
  writeId TEXT NOT NULL,
  baseWriteId TEXT,
  baseUpdatedAt TEXT,
  version INTEGER,
  isPending INTEGER NOT NULL,
  syncProblem TEXT`;

/**
 * Entry n upgrades the schema from version n to n + 1. A released entry never
 * changes; append a new one.
 */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE metadata (key TEXT NOT NULL PRIMARY KEY, value TEXT NOT NULL)`,

    `CREATE TABLE things (${STAMP_COLUMNS},
      kind TEXT NOT NULL,
      name TEXT NOT NULL,
      description TEXT,
      notes TEXT,
      parentId TEXT,
      details TEXT NOT NULL,
      purchaseDate TEXT,
      warrantyEndDate TEXT,
      value TEXT,
      currency TEXT NOT NULL,
      quantity INTEGER NOT NULL,
      serial TEXT,
      placeName TEXT,
      icon TEXT,
      color TEXT,
      coverPhotoId TEXT,
      geoPoint TEXT,
      searchText TEXT NOT NULL)`,
    `CREATE INDEX thingsPending ON things (isPending) WHERE isPending = 1`,
    `CREATE INDEX thingsDeleted ON things (deletedAt) WHERE deletedAt IS NOT NULL`,
    `CREATE INDEX thingsWithProblem ON things (syncProblem) WHERE syncProblem IS NOT NULL`,

    `CREATE TABLE entries (${STAMP_COLUMNS},
      thingId TEXT NOT NULL,
      date TEXT NOT NULL,
      title TEXT NOT NULL,
      notes TEXT,
      cost TEXT,
      currency TEXT NOT NULL,
      nextDue TEXT,
      repeatInterval TEXT,
      titleKey TEXT NOT NULL)`,
    `CREATE INDEX entriesByThing ON entries (thingId, titleKey)`,
    `CREATE INDEX entriesPending ON entries (isPending) WHERE isPending = 1`,

    `CREATE TABLE attachments (${STAMP_COLUMNS},
      thingId TEXT NOT NULL,
      maintenanceId TEXT,
      type TEXT NOT NULL,
      mime TEXT NOT NULL,
      bytes INTEGER NOT NULL,
      fileName TEXT NOT NULL,
      sortIndex INTEGER NOT NULL,
      hasFile INTEGER NOT NULL,
      hasThumbnail INTEGER NOT NULL,
      remoteKey TEXT,
      uploadState TEXT NOT NULL)`,
    `CREATE INDEX attachmentsByThing ON attachments (thingId, sortIndex)`,
    `CREATE INDEX attachmentsPending ON attachments (isPending) WHERE isPending = 1`,
    `CREATE INDEX attachmentsToUpload ON attachments (uploadState, bytes)
      WHERE hasFile = 1 AND remoteKey IS NULL`,

    `CREATE TABLE tagLinks (${STAMP_COLUMNS},
      tagUid TEXT NOT NULL,
      thingId TEXT NOT NULL,
      linkedAt TEXT NOT NULL)`,
    `CREATE INDEX tagLinksByThing ON tagLinks (thingId)`,
    `CREATE INDEX tagLinksByUid ON tagLinks (tagUid)`,
    `CREATE INDEX tagLinksPending ON tagLinks (isPending) WHERE isPending = 1`,

    `CREATE TABLE tombstones (${STAMP_COLUMNS},
      collection TEXT NOT NULL,
      purgedAt TEXT NOT NULL)`,
    `CREATE INDEX tombstonesPending ON tombstones (isPending) WHERE isPending = 1`,

    `CREATE TABLE conflicts (
      id TEXT NOT NULL PRIMARY KEY,
      collection TEXT NOT NULL,
      recordId TEXT NOT NULL,
      thingId TEXT NOT NULL,
      createdAt TEXT NOT NULL,
      record TEXT NOT NULL,
      isDismissed INTEGER NOT NULL)`,
  ],
  [
    ...['things', 'entries', 'attachments', 'tagLinks', 'tombstones'].map(
      tableName => `ALTER TABLE ${tableName} ADD COLUMN priorWrites TEXT`,
    ),
    `ALTER TABLE conflicts ADD COLUMN isPending INTEGER NOT NULL DEFAULT 0`,
  ],
];

/** Applies each missing migration in its own transaction. Returns the version found. */
export async function migrateDatabase(database: Database): Promise<number> {
  const [row] = await database.query<{ user_version: number }>(
    'PRAGMA user_version',
  );
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new UserError(
      'Your inventory was saved by a newer version of Holdall. Update the app to open it.',
    );
  }
  for (const [index, statements] of MIGRATIONS.entries()) {
    if (index >= storedVersion) {
      await database.executeBatch(
        [...statements, `PRAGMA user_version = ${index + 1}`].map(sql => ({
          sql,
        })),
      );
    }
  }
  return storedVersion;
}
