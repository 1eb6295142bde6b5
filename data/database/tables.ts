import {
  FIELD_NAMES,
  type RecordByCollection,
} from '@data/records/collections';
import type { ConflictRecord } from '@data/records/conflict';
import type { Tombstone } from '@data/records/RecordStamps';
import { normalizeText } from '@data/search/normalizeText';
import { getSearchText } from '@data/search/searchText';

import type { SqlRow, SqlValue } from './Database';

export interface RecordByTable extends RecordByCollection {
  tombstones: Tombstone;
  conflicts: ConflictRecord;
}

export type TableName = keyof RecordByTable;

/** Maps a record to a row. Each property has a column of the same name. */
interface Table<StoredRecord> {
  columns: string[];
  jsonColumns: string[];
  booleanColumns: string[];
  /** Columns that are computed on each write and are not part of the record. */
  derivedColumns: Record<string, (record: StoredRecord) => string>;
}

const STAMP_COLUMNS = [
  'id',
  'createdAt',
  'updatedAt',
  'deletedAt',
  'writeId',
  'baseWriteId',
  'baseUpdatedAt',
  'priorWrites',
  'version',
  'isPending',
  'syncProblem',
];

export const TABLES: { [Name in TableName]: Table<RecordByTable[Name]> } = {
  things: {
    columns: [...STAMP_COLUMNS, ...FIELD_NAMES.things],
    jsonColumns: ['details', 'geoPoint'],
    booleanColumns: ['isPending'],
    derivedColumns: { searchText: getSearchText },
  },
  entries: {
    columns: [...STAMP_COLUMNS, ...FIELD_NAMES.entries],
    jsonColumns: ['repeatInterval'],
    booleanColumns: ['isPending'],
    derivedColumns: { titleKey: entry => normalizeText(entry.title) },
  },
  attachments: {
    columns: [
      ...STAMP_COLUMNS,
      ...FIELD_NAMES.attachments,
      'hasFile',
      'hasThumbnail',
      'remoteKey',
      'uploadState',
    ],
    jsonColumns: [],
    booleanColumns: ['isPending', 'hasFile', 'hasThumbnail'],
    derivedColumns: {},
  },
  tagLinks: {
    columns: [...STAMP_COLUMNS, ...FIELD_NAMES.tagLinks],
    jsonColumns: [],
    booleanColumns: ['isPending'],
    derivedColumns: {},
  },
  tombstones: {
    columns: [...STAMP_COLUMNS, 'collection', 'purgedAt'],
    jsonColumns: [],
    booleanColumns: ['isPending'],
    derivedColumns: {},
  },
  conflicts: {
    columns: [
      'id',
      'collection',
      'recordId',
      'thingId',
      'createdAt',
      'record',
      'isDismissed',
      'isPending',
    ],
    jsonColumns: ['record'],
    booleanColumns: ['isDismissed', 'isPending'],
    derivedColumns: {},
  },
};

function encodeValue(value: unknown): SqlValue {
  if (typeof value === 'boolean') {
    return Number(value);
  }
  return typeof value === 'object' && value !== null
    ? JSON.stringify(value)
    : (value as SqlValue);
}

/** Returns the values of `columns`, then those of `derivedColumns`. */
export function encodeRecord<Name extends TableName>(
  tableName: Name,
  record: RecordByTable[Name],
): SqlValue[] {
  const { columns, derivedColumns } = TABLES[tableName];
  const values = columns.map(column =>
    encodeValue(record[column as keyof typeof record]),
  );
  for (const derive of Object.values(derivedColumns)) {
    values.push(derive(record));
  }
  return values;
}

/** Converts `row` in place, since copying each row doubles the cost of a read. */
export function decodeRow<Name extends TableName>(
  tableName: Name,
  row: SqlRow,
): RecordByTable[Name] {
  const { jsonColumns, booleanColumns } = TABLES[tableName];
  const record: Record<string, unknown> = row;
  for (const column of jsonColumns) {
    const json = row[column];
    record[column] = typeof json === 'string' ? JSON.parse(json) : null;
  }
  for (const column of booleanColumns) {
    record[column] = row[column] === 1;
  }
  return record as unknown as RecordByTable[Name];
}
