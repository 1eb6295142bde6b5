import partition from 'lodash/partition';

import type { Database } from '@data/database/Database';
import { buildListStatements } from '@data/database/statements';
import { IS_OPEN_DUE_ENTRY } from '@data/maintenance/dueEntries';
import type { Thing } from '@data/records/thing';
import { getSearchText } from '@data/search/searchText';

import type { ThingSummary } from './ThingSummary';

type OwnFields = Pick<Thing, keyof Thing & keyof ThingSummary>;

/** What a summary takes from a Thing's attachments, tag link and entries. */
interface RelatedFields {
  coverId: string | null;
  coverHasFile?: number | null;
  coverHasThumbnail?: number | null;
  coverRemoteKey?: string | null;
  hasTag: number;
  nextDue: string | null;
}

type SummaryRow = OwnFields & RelatedFields & { searchText: string };

const NO_RELATED_FIELDS: RelatedFields = {
  coverId: null,
  hasTag: 0,
  nextDue: null,
};

const THING_PHOTOS = `
  FROM attachments
  WHERE thingId = things.id AND type = 'photo' AND maintenanceId IS NULL
    AND deletedAt IS NULL`;

const RELATED_FIELDS = `things.id AS id,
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

const SELECT_SUMMARIES = `
  SELECT kind, name, parentId, icon, color, quantity, value, currency,
    warrantyEndDate, things.createdAt AS createdAt,
    things.updatedAt AS updatedAt, searchText, ${RELATED_FIELDS}`;

const SELECT_RELATED = `
  SELECT ${RELATED_FIELDS}
    AND (coverId IS NOT NULL OR hasTag OR nextDue IS NOT NULL)`;

function toSummary(
  thing: OwnFields,
  searchText: string,
  related: RelatedFields,
): ThingSummary {
  return {
    id: thing.id,
    kind: thing.kind,
    name: thing.name,
    parentId: thing.parentId,
    icon: thing.icon,
    color: thing.color,
    quantity: thing.quantity,
    value: thing.value,
    currency: thing.currency,
    warrantyEndDate: thing.warrantyEndDate,
    createdAt: thing.createdAt,
    updatedAt: thing.updatedAt,
    searchText,
    nextDue: related.nextDue,
    hasTag: related.hasTag === 1,
    cover:
      related.coverId === null
        ? null
        : {
            id: related.coverId,
            type: 'photo',
            hasFile: related.coverHasFile === 1,
            hasThumbnail: related.coverHasThumbnail === 1,
            remoteKey: related.coverRemoteKey ?? null,
          },
  };
}

async function queryByThingIds<Row>(
  database: Database,
  select: string,
  thingIds: string[],
): Promise<Row[]> {
  const pages = await Promise.all(
    buildListStatements(
      thingIds,
      list => `${select} AND things.id IN ${list}`,
    ).map(({ sql, params }) => database.query<Row>(sql, params)),
  );
  return pages.flat();
}

export async function selectAllSummaries(
  database: Database,
): Promise<ThingSummary[]> {
  const rows = await database.query<SummaryRow>(SELECT_SUMMARIES);
  return rows.map(row => toSummary(row, row.searchText, row));
}

/** The fields of `writtenThings` are not read back, because each row crosses to native code. */
export async function selectSummaries(
  database: Database,
  thingIds: string[],
  writtenThings: ReadonlyMap<string, Thing | null>,
): Promise<ThingSummary[]> {
  const [writtenIds, otherIds] = partition(thingIds, id =>
    writtenThings.has(id),
  );
  const [relatedRows, rows] = await Promise.all([
    queryByThingIds<RelatedFields & { id: string }>(
      database,
      SELECT_RELATED,
      writtenIds,
    ),
    queryByThingIds<SummaryRow>(database, SELECT_SUMMARIES, otherIds),
  ]);
  const relatedById = new Map(relatedRows.map(row => [row.id, row]));
  const summaries = rows.map(row => toSummary(row, row.searchText, row));
  for (const thing of writtenThings.values()) {
    if (thing?.deletedAt === null) {
      const related = relatedById.get(thing.id) ?? NO_RELATED_FIELDS;
      summaries.push(toSummary(thing, getSearchText(thing), related));
    }
  }
  return summaries;
}
