import { hasCode } from '@data/api/ApiError';

import { stageFullUpload } from './fullUpload';
import { pullChanges } from './pullChanges';
import { pushChanges } from './pushChanges';
import { pushConflicts } from './pushConflicts';
import type { SyncContext } from './SyncContext';

async function exchangeChanges(
  context: SyncContext,
  isPullRequested: boolean,
): Promise<void> {
  let isPullDue = isPullRequested;
  // A push needs a cursor: it names the account, so no other account can take the records.
  if (context.inventory.metadata.cursor === null) {
    await pullChanges(context);
    isPullDue = false;
  }
  let hasProgress = true;
  while (hasProgress) {
    const outcome = await pushChanges(context);
    isPullDue ||= outcome.isPullDue;
    if (isPullDue) {
      await pullChanges(context);
    }
    hasProgress = outcome.hasProgress || isPullDue;
    isPullDue = false;
  }
  if (await pushConflicts(context)) {
    await pullChanges(context);
  }
}

/** Pushes and pulls until nothing is left that the server would accept or send. */
export async function syncRecords(
  context: SyncContext,
  isPullRequested: boolean,
): Promise<void> {
  try {
    await exchangeChanges(context, isPullRequested);
  } catch (error) {
    if (!hasCode(error, 'epoch_changed', 'invalid_cursor')) {
      throw error;
    }
    // The server was restored from a backup, unless the cursor is another account's.
    const account = await context.api.getAccount();
    await context.writeWithAccount(account, transaction =>
      stageFullUpload(context.inventory, transaction),
    );
    await exchangeChanges(context, true);
  }
}
