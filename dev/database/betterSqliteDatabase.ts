import BetterSqlite from 'better-sqlite3';

import type { Database, SqlStatement, SqlValue } from '@data/database/Database';

/** A file-backed SQLite that needs no WebAssembly, so it runs without a JIT. */
export function openBetterSqliteDatabase(filePath: string): Database {
  const connection = new BetterSqlite(filePath);
  const runStatements = connection.transaction((statements: SqlStatement[]) => {
    const preparedBySql = new Map<string, BetterSqlite.Statement>();
    for (const { sql, params = [] } of statements) {
      const prepared = preparedBySql.get(sql) ?? connection.prepare(sql);
      preparedBySql.set(sql, prepared);
      prepared.run(params);
    }
  });
  return {
    query: async <Row>(sql: string, params: SqlValue[] = []) =>
      connection.prepare(sql).all(params) as Row[],
    executeBatch: async statements => runStatements(statements),
    async close() {
      connection.close();
    },
  };
}
