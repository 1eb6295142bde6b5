import type { Database as SqlJsConnection, Statement } from 'sql.js';

import type { Database, SqlStatement, SqlValue } from './Database';

/** Adapts sql.js, the SQLite of the web app, the preview and the tests. */
export function createSqlJsDatabase(connection: SqlJsConnection): Database {
  async function query<Row>(
    sql: string,
    params: SqlValue[] = [],
  ): Promise<Row[]> {
    const statement = connection.prepare(sql, params);
    try {
      const rows: Row[] = [];
      const columns = statement.getColumnNames();
      while (statement.step()) {
        const row: Record<string, unknown> = {};
        statement.get().forEach((value, index) => {
          row[columns[index] as string] = value;
        });
        rows.push(row as Row);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  async function executeBatch(statements: SqlStatement[]): Promise<void> {
    const preparedBySql = new Map<string, Statement>();
    connection.run('BEGIN');
    try {
      for (const { sql, params } of statements) {
        const prepared = preparedBySql.get(sql) ?? connection.prepare(sql);
        preparedBySql.set(sql, prepared);
        prepared.run(params);
      }
      connection.run('COMMIT');
    } catch (error) {
      connection.run('ROLLBACK');
      throw error;
    } finally {
      preparedBySql.forEach(prepared => prepared.free());
    }
  }

  return { query, executeBatch, close: async () => connection.close() };
}
