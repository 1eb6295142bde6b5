import chunk from 'lodash/chunk';

import type { ApiSchemas } from '@data/api/types';
import { selectRecords } from '@data/database/selectRecords';
import { buildListStatements } from '@data/database/statements';

import type { SyncContext } from './SyncContext';

/** Keeps a request of the largest possible records below the server's body limit. */
const MAX_BATCH_CONFLICTS = 20;

type LosingEdits = ApiSchemas['PushRequest']['losingEdits'];

/**
 * Sends the conflicts that a restore or a purge took from the server, once it has
 * their Things. Returns whether a pull is due.
 */
export async function pushConflicts(context: SyncContext): Promise<boolean> {
  const { api, deviceId, inventory } = context;
  const conflicts = await selectRecords(
    inventory.database,
    'conflicts',
    `WHERE isPending = 1 AND isDismissed = 0
       AND NOT EXISTS (SELECT 1 FROM things
                       WHERE things.id = conflicts.thingId AND things.isPending = 1)`,
  );
  let isPullDue = false;
  for (const batch of chunk(conflicts, MAX_BATCH_CONFLICTS)) {
    context.checkIsOpen();
    const response = await api.pushChanges({
      deviceId,
      since: inventory.metadata.cursor,
      // The conflicts of attachments and tag links hold nothing that the user edited.
      losingEdits: batch
        .filter(({ collection }) => ['things', 'entries'].includes(collection))
        .map(conflict => conflict.record) as LosingEdits,
    });
    await context.writeResponse(response, transaction =>
      transaction.queueStatements(
        'conflicts',
        buildListStatements(
          batch.map(conflict => conflict.id),
          ids => `UPDATE conflicts SET isPending = 0 WHERE id IN ${ids}`,
        ),
      ),
    );
    isPullDue = response.hasMore;
  }
  return isPullDue;
}
