import { Semaphore } from 'async-mutex';

import { ApiError, OfflineError } from '@data/api/ApiError';
import { selectRecord } from '@data/database/selectRecords';
import { StorageFullError } from '@data/errors';
import type { AttachmentVariant } from '@data/hooks/useAttachmentUri';
import {
  type Attachment,
  type AttachmentSource,
  getStoredName,
  getThumbnailName,
} from '@data/records/attachment';

import type { SyncContext } from './SyncContext';

const MAX_CONCURRENT_DOWNLOADS = 4;

export interface DownloadAllOptions {
  onProgress?(progress: { completedCount: number; totalCount: number }): void;
  /** Files that have not started when it aborts count as failed. */
  signal?: AbortSignal;
}

/** Downloads cloud-only files and keeps them on the device. */
export class Downloads {
  private readonly semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  private readonly downloadsByName = new Map<string, Promise<void>>();

  constructor(private readonly context: SyncContext) {}

  /** Concurrent calls for one file share its download. */
  downloadAttachment(
    attachment: AttachmentSource,
    variant: AttachmentVariant,
  ): Promise<void> {
    const name =
      variant === 'original'
        ? getStoredName(attachment)
        : getThumbnailName(attachment);
    const downloadAttachment =
      this.downloadsByName.get(name) ??
      this.semaphore
        .runExclusive(() => this.storeFile(attachment, variant, name))
        .finally(() => this.downloadsByName.delete(name));
    this.downloadsByName.set(name, downloadAttachment);
    return downloadAttachment;
  }

  /** Downloads the originals of `attachments`, and returns those that failed. */
  async downloadAttachments(
    attachments: Attachment[],
    { onProgress, signal }: DownloadAllOptions,
  ): Promise<Attachment[]> {
    const failures: Attachment[] = [];
    const totalCount = attachments.length;
    let completedCount = 0;
    onProgress?.({ completedCount, totalCount });

    // A queue of its own leaves a slot for the photos that a screen shows meanwhile.
    const queue = new Semaphore(MAX_CONCURRENT_DOWNLOADS - 1);
    const downloadAndCount = async (attachment: Attachment): Promise<void> => {
      if (signal?.aborted) {
        failures.push(attachment);
        return;
      }
      await this.downloadAttachment(attachment, 'original').catch(() =>
        failures.push(attachment),
      );
      completedCount += 1;
      onProgress?.({ completedCount, totalCount });
    };
    await Promise.all(
      attachments.map(file => queue.runExclusive(() => downloadAndCount(file))),
    );
    return failures;
  }

  private async storeFile(
    { id, remoteKey }: AttachmentSource,
    variant: AttachmentVariant,
    name: string,
  ): Promise<void> {
    const { api, inventory } = this.context;
    this.context.checkIsOpen();
    if (!api.options.isConnected()) {
      throw new OfflineError();
    }
    const url = api.getMediaUrl(remoteKey as string, variant);
    const status = await inventory.files
      .downloadFile(url, api.headers, name)
      .catch(error => {
        throw error instanceof StorageFullError ? error : new OfflineError();
      });
    if (status !== 200) {
      throw new ApiError(status);
    }

    await inventory.runTransaction(async transaction => {
      const stored = await selectRecord(inventory.database, 'attachments', id);
      if (stored?.deletedAt === null) {
        const column = variant === 'original' ? 'hasFile' : 'hasThumbnail';
        transaction.putRecord('attachments', { ...stored, [column]: true });
      } else {
        // The attachment was deleted, or the device wiped, during the download.
        await inventory.files.removeFile(name);
      }
    }, 'sync');
  }
}
