import type { Database, SqlValue } from './Database';
import { buildListStatements } from './statements';
import {
  decodeRow,
  type RecordByTable,
  type TableName,
  TABLES,
} from './tables';

/** `clause` is the SQL that follows the table name. It never holds user text. */
export async function selectRecords<Name extends TableName>(
  database: Database,
  tableName: Name,
  clause = '',
  params: SqlValue[] = [],
): Promise<RecordByTable[Name][]> {
  const rows = await database.query(
    `SELECT ${TABLES[tableName].columns.join(',')} FROM ${tableName} ${clause}`,
    params,
  );
  return rows.map(row => decodeRow(tableName, row));
}

/** Returns the records, deleted ones included, whose `column` is one of `values`. */
export async function selectRecordsIn<Name extends TableName>(
  database: Database,
  tableName: Name,
  column: keyof RecordByTable[Name] & string,
  values: string[],
): Promise<RecordByTable[Name][]> {
  const pages = await Promise.all(
    buildListStatements(values, list => `WHERE ${column} IN ${list}`).map(
      ({ sql, params }) => selectRecords(database, tableName, sql, params),
    ),
  );
  return pages.flat();
}

export async function selectRecord<Name extends TableName>(
  database: Database,
  tableName: Name,
  id: string,
): Promise<RecordByTable[Name] | undefined> {
  const records = await selectRecords(database, tableName, 'WHERE id = ?', [
    id,
  ]);
  return records[0];
}
