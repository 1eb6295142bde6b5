import chunk from 'lodash/chunk';

import {
  MAX_SQL_VARIABLES,
  type SqlStatement,
  type SqlValue,
} from './Database';
import {
  encodeRecord,
  type RecordByTable,
  type TableName,
  TABLES,
} from './tables';

function buildPlaceholders(count: number): string {
  return `(${'?,'.repeat(count - 1)}?)`;
}

/**
 * Builds one statement for each chunk of `values` that fits the variable limit.
 * `buildSql` receives the chunk's placeholder list, such as "(?,?)".
 */
export function buildListStatements(
  values: SqlValue[],
  buildSql: (placeholders: string) => string,
): SqlStatement[] {
  return chunk(values, MAX_SQL_VARIABLES).map(params => ({
    sql: buildSql(buildPlaceholders(params.length)),
    params,
  }));
}

export function buildReplaceStatements<Name extends TableName>(
  tableName: Name,
  records: RecordByTable[Name][],
): SqlStatement[] {
  const { columns, derivedColumns } = TABLES[tableName];
  const allColumns = [...columns, ...Object.keys(derivedColumns)];
  const rowPlaceholders = buildPlaceholders(allColumns.length);
  const rowsPerStatement = Math.floor(MAX_SQL_VARIABLES / allColumns.length);
  return chunk(records, rowsPerStatement).map(rows => ({
    sql: `INSERT OR REPLACE INTO ${tableName} (${allColumns.join(',')})
          VALUES ${rows.map(() => rowPlaceholders).join(',')}`,
    params: ([] as SqlValue[]).concat(
      ...rows.map(record => encodeRecord(tableName, record)),
    ),
  }));
}

export function buildDeleteStatements(
  tableName: TableName,
  ids: string[],
): SqlStatement[] {
  return buildListStatements(
    ids,
    placeholders => `DELETE FROM ${tableName} WHERE id IN ${placeholders}`,
  );
}
