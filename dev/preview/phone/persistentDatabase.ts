import { createStore, del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import type { Database } from '@data/database/Database';
import { createSqlJsDatabase } from '@data/database/sqlJsDatabase';
import { restrictToPhoneSqlite } from '@dev/database/phoneSqlite';

const objectStore = createStore('holdall-preview-database', 'databases');
const DATABASE_KEY = 'inventory';

/** Opens SQLite from IndexedDB. A write resolves when IndexedDB has the new file. */
export async function openPersistentDatabase(): Promise<Database> {
  const [sqlJs, content] = await Promise.all([
    initSqlJs({ locateFile: () => wasmUrl }),
    get<Uint8Array>(DATABASE_KEY, objectStore),
  ]);
  const connection = new sqlJs.Database(content);
  const database = restrictToPhoneSqlite(createSqlJsDatabase(connection));
  return {
    ...database,
    async executeBatch(statements) {
      await database.executeBatch(statements);
      await set(DATABASE_KEY, connection.export(), objectStore);
    },
  };
}

export function eraseDatabase(): Promise<void> {
  return del(DATABASE_KEY, objectStore);
}
