export type SqlValue = string | number | null;

export type SqlRow = Record<string, SqlValue>;

export interface SqlStatement {
  sql: string;
  params?: SqlValue[];
}

/** The bound-variable limit of SQLite 3.9, which Android 7 ships. */
export const MAX_SQL_VARIABLES = 999;

/**
 * A SQLite connection. SQL must run on SQLite 3.9: no UPSERT, RETURNING, window
 * functions, JSON functions or FTS5. Android binds numbers and null with their
 * types only in a statement that starts with INSERT, UPDATE or DELETE.
 */
export interface Database {
  query<Row = SqlRow>(sql: string, params?: SqlValue[]): Promise<Row[]>;
  /** Runs all statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
  close(): Promise<void>;
}
