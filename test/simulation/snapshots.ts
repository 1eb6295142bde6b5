import { ApiClient } from '@data/api/ApiClient';
import type { ApiSchemas } from '@data/api/types';
import { selectRecords } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';

export type ServerSnapshot = ApiSchemas['PullResponse'];

export type DeviceSnapshot = Awaited<ReturnType<typeof readDevice>>;

export async function readDevice({ database }: Inventory) {
  // Random ids would make the order, and so the choice of a record, differ between runs.
  return {
    things: await selectRecords(database, 'things', 'ORDER BY placeName'),
    entries: await selectRecords(database, 'entries', 'ORDER BY date'),
    attachments: await selectRecords(
      database,
      'attachments',
      'ORDER BY fileName',
    ),
    tagLinks: await selectRecords(database, 'tagLinks'),
    conflicts: await selectRecords(
      database,
      'conflicts',
      'WHERE isDismissed = 0',
    ),
  };
}

/** A scenario's account fits one page. */
export function readServer(apiUrl: string, token: string | null) {
  return new ApiClient({ apiUrl, token, isConnected: () => true }).pullChanges(
    null,
  );
}
