import SQLite, { type SQLiteDatabase } from 'react-native-sqlite-storage';

import type { Database, SqlValue } from '@data/database/Database';

import { withStorageErrors } from './storageErrors';

declare module 'react-native-sqlite-storage' {
  // The published types omit this method.
  interface SQLiteDatabase {
    sqlBatch(statements: [sql: string, params: SqlValue[]][]): Promise<void>;
  }
}

/** The library rejects with plain objects, which have no stack. */
function throwAsError(failure: { message: string }): never {
  throw new Error(`SQLite: ${failure.message}`);
}

function openConnection(): Promise<SQLiteDatabase> {
  SQLite.enablePromise(true);
  // The promise form resolves before the file opens, and ignores a failure.
  return new Promise((resolve, reject) => {
    SQLite.openDatabase(
      // iOS excludes the default location from backups.
      { name: 'holdall.db', location: 'Library' },
      resolve,
      reject,
    );
  });
}

export async function openDatabase(): Promise<Database> {
  const connection = await withStorageErrors(openConnection);
  return {
    async query<Row>(sql: string, params: SqlValue[] = []): Promise<Row[]> {
      const [result] = await connection
        .executeSql(sql, params)
        .catch(throwAsError);
      return result.rows.raw();
    },

    async executeBatch(statements) {
      await withStorageErrors(() =>
        connection
          .sqlBatch(statements.map(({ sql, params = [] }) => [sql, params]))
          .catch(throwAsError),
      );
    },

    async close() {
      await connection.close();
    },
  };
}
