import { hasCode, hasStatus } from '@data/api/ApiError';
import type { Account } from '@data/api/types';
import type { Transaction } from '@data/inventory/Transaction';
import {
  type Attachment,
  getStoredName,
  type UploadState,
} from '@data/records/attachment';

import type { SyncContext } from './SyncContext';
import { getFreeBytes, stageUploadBlock } from './uploadQueue';

function stageUploadState(
  transaction: Transaction,
  { id, thingId }: Attachment,
  uploadState: UploadState,
  remoteKey: string | null = null,
): void {
  transaction.queueStatements(
    'attachments',
    [
      {
        sql: 'UPDATE attachments SET uploadState = ?, remoteKey = ? WHERE id = ?',
        params: [uploadState, remoteKey, id],
      },
    ],
    [thingId],
  );
}

/** Returns `local` for a failure that a later attempt may not meet. */
function getStateAfter(error: unknown): UploadState {
  if (hasCode(error, 'too_large') || hasStatus(error, 400, 404, 415, 422)) {
    return 'failed';
  }
  return hasStatus(error, 413) ? 'blockedQuota' : 'local';
}

/** Returns the file's new state. Rejects on a failure that also stops other files. */
export async function uploadFile(
  context: SyncContext,
  attachment: Attachment,
): Promise<UploadState> {
  const { api, inventory } = context;
  async function setState(state: UploadState): Promise<UploadState> {
    await context.runTransaction(transaction =>
      stageUploadState(transaction, attachment, state),
    );
    return state;
  }

  const cachedAccount = inventory.metadata.account as Account;
  if (attachment.bytes > getFreeBytes(cachedAccount)) {
    await context.runTransaction(transaction =>
      stageUploadBlock(transaction, cachedAccount),
    );
    return 'blockedQuota';
  }

  const file = await inventory.files
    .getUploadPart(getStoredName(attachment), attachment.mime)
    .catch(() => null);
  if (!file) {
    return setState('failed');
  }

  await setState('uploading');
  try {
    const { account, remoteKey } = await api.uploadFile(attachment.id, file);
    await context.writeWithAccount(account, transaction =>
      stageUploadState(transaction, attachment, 'uploaded', remoteKey),
    );
    return 'uploaded';
  } catch (error) {
    const state = await setState(getStateAfter(error));
    if (state === 'local') {
      throw error;
    }
    return state;
  }
}
