import type { Database, SqlValue } from '@data/database/Database';
import { buildListStatements } from '@data/database/statements';
import { IS_OPEN_DUE_ENTRY } from '@data/maintenance/dueEntries';

import type { ThingSummary } from './ThingSummary';

type SummaryRow = Omit<ThingSummary, 'cover' | 'hasTag'> & {
  coverId: string | null;
  coverHasFile: number | null;
  coverHasThumbnail: number | null;
  coverRemoteKey: string | null;
  hasTag: number;
};

const THING_PHOTOS = `
  FROM attachments
  WHERE thingId = things.id AND type = 'photo' AND maintenanceId IS NULL
    AND deletedAt IS NULL`;

const SELECT_SUMMARIES = `
  SELECT things.id AS id, kind, name, parentId, icon, color, quantity, value,
    currency, warrantyEndDate, things.createdAt AS createdAt,
    things.updatedAt AS updatedAt, searchText,
    cover.id AS coverId, cover.hasFile AS coverHasFile,
    cover.hasThumbnail AS coverHasThumbnail, cover.remoteKey AS coverRemoteKey,
    EXISTS (SELECT 1 FROM tagLinks
            WHERE thingId = things.id AND deletedAt IS NULL) AS hasTag,
    (SELECT MIN(nextDue) FROM entries
     WHERE thingId = things.id AND ${IS_OPEN_DUE_ENTRY}) AS nextDue
  FROM things
  LEFT JOIN attachments AS cover ON cover.id = COALESCE(
    (SELECT id ${THING_PHOTOS} AND id = things.coverPhotoId),
    (SELECT id ${THING_PHOTOS} ORDER BY sortIndex, createdAt, id LIMIT 1))
  WHERE things.deletedAt IS NULL`;

function toSummary(row: SummaryRow): ThingSummary {
  return {
    id: row.id,
    kind: row.kind,
    name: row.name,
    parentId: row.parentId,
    icon: row.icon,
    color: row.color,
    quantity: row.quantity,
    value: row.value,
    currency: row.currency,
    warrantyEndDate: row.warrantyEndDate,
    createdAt: row.createdAt,
    updatedAt: row.updatedAt,
    searchText: row.searchText,
    nextDue: row.nextDue,
    hasTag: row.hasTag === 1,
    cover:
      row.coverId === null
        ? null
        : {
            id: row.coverId,
            type: 'photo',
            hasFile: row.coverHasFile === 1,
            hasThumbnail: row.coverHasThumbnail === 1,
            remoteKey: row.coverRemoteKey,
          },
  };
}

async function querySummaries(
  database: Database,
  sql: string,
  params?: SqlValue[],
): Promise<ThingSummary[]> {
  const rows = await database.query<SummaryRow>(sql, params);
  return rows.map(toSummary);
}

export function selectAllSummaries(
  database: Database,
): Promise<ThingSummary[]> {
  return querySummaries(database, SELECT_SUMMARIES);
}

export async function selectSummaries(
  database: Database,
  thingIds: string[],
): Promise<ThingSummary[]> {
  const pages = await Promise.all(
    buildListStatements(
      thingIds,
      list => `${SELECT_SUMMARIES} AND things.id IN ${list}`,
    ).map(({ sql, params }) => querySummaries(database, sql, params)),
  );
  return pages.flat();
}
