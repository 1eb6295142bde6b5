import {
  type Database,
  MAX_SQL_VARIABLES,
  type SqlStatement,
} from '@data/database/Database';

const UNSUPPORTED_SYNTAX: Record<string, RegExp> = {
  UPSERT: /\bON\s+CONFLICT\b[^;]*\bDO\b/i,
  RETURNING: /\bRETURNING\b/i,
  'window functions': /\bOVER\s*\(/i,
  'JSON functions': /\bjson_?\w*\s*\(|->/i,
  FTS5: /\bfts5\b/i,
  'row values': /\)\s*(=|<|>|IN)\s*\(\s*(VALUES|\?\s*,)/i,
  'boolean literals': /\b(TRUE|FALSE)\b/,
  'NULLS FIRST and LAST': /\bNULLS\s+(FIRST|LAST)\b/i,
};

function toPhoneStatement({ sql, params = [] }: SqlStatement): SqlStatement {
  for (const [feature, pattern] of Object.entries(UNSUPPORTED_SYNTAX)) {
    if (pattern.test(sql)) {
      throw new Error(`SQLite 3.9 does not support ${feature}: ${sql}`);
    }
  }
  if (params.length > MAX_SQL_VARIABLES) {
    throw new Error(
      `params has ${params.length} values; the limit is ${MAX_SQL_VARIABLES}`,
    );
  }
  const bindsTypes = /^\s*(INSERT|UPDATE|DELETE)\b/i.test(sql);
  return {
    sql,
    params: bindsTypes ? params : params.map(value => String(value ?? '')),
  };
}

/** Gives a current SQLite the limits and the parameter binding of Android 7's. */
export function restrictToPhoneSqlite(database: Database): Database {
  return {
    async query(sql, params) {
      return database.query(sql, toPhoneStatement({ sql, params }).params);
    },
    async executeBatch(statements) {
      return database.executeBatch(statements.map(toPhoneStatement));
    },
    close: () => database.close(),
  };
}
