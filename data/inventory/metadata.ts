import type { Account } from '@data/api/types';
import type { Autosave } from '@data/autosave/Autosave';
import type { Database, SqlStatement } from '@data/database/Database';
import { FREE_THING_LIMIT } from '@data/records/limits';

/** State that commits together with the records. Each key is one row of JSON. */
export interface Metadata {
  /** The account that the records belong to, or null for a guest's. */
  ownerId: string | null;
  /** The plan's Thing limit, kept for offline use. Null means no limit. */
  thingLimit: number | null;
  /** The server's clock minus the device's. */
  serverOffsetMs: number;
  /** The owner's account as last received, kept for offline use. */
  account: Account | null;
  /** Names this device in a push. Each sign-in creates a new one. */
  deviceId: string | null;
  /** Where the next pull continues. Null starts from the beginning. */
  cursor: string | null;
  lastSyncAt: string | null;
  /** The phone's editors that have unsaved changes, the latest change last. */
  autosaves: Autosave[];
}

export const DEFAULT_METADATA: Metadata = {
  ownerId: null,
  thingLimit: FREE_THING_LIMIT,
  serverOffsetMs: 0,
  account: null,
  deviceId: null,
  cursor: null,
  lastSyncAt: null,
  autosaves: [],
};

export async function selectMetadata(database: Database): Promise<Metadata> {
  const rows = await database.query<{ key: string; value: string }>(
    'SELECT key, value FROM metadata',
  );
  return {
    ...DEFAULT_METADATA,
    ...Object.fromEntries(rows.map(row => [row.key, JSON.parse(row.value)])),
  };
}

export function buildMetadataStatements(
  changes: Partial<Metadata>,
): SqlStatement[] {
  return Object.entries(changes).map(([key, value]) => ({
    sql: 'INSERT OR REPLACE INTO metadata (key, value) VALUES (?, ?)',
    params: [key, JSON.stringify(value)],
  }));
}
