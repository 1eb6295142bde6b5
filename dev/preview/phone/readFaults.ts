import type { Database } from '@data/database/Database';

/** A key in `sessionStorage`. Its value is a part of the SQL of the reads to affect. */
export type ReadFault = 'failingSql' | 'pendingSql';

function hasFault(sql: string, fault: ReadFault): boolean {
  const fragment = window.sessionStorage.getItem(fault);
  return fragment !== null && sql.includes(fragment);
}

/** Rejects the reads that match `failingSql`, and never settles those that match `pendingSql`. */
export function withReadFaults(database: Database): Database {
  return {
    ...database,
    async query(sql, params) {
      if (hasFault(sql, 'failingSql')) {
        throw new Error(`failingSql matches "${sql}"`);
      }
      return hasFault(sql, 'pendingSql')
        ? new Promise(() => {})
        : database.query(sql, params);
    },
  };
}
