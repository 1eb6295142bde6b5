import type { Database } from '@data/database/Database';
import { selectRecords, selectRecordsIn } from '@data/database/selectRecords';
import { ValidationError } from '@data/errors';
import type { Inventory } from '@data/inventory/Inventory';
import type { Transaction } from '@data/inventory/Transaction';
import {
  type Attachment,
  type AttachmentDraft,
  getStoredNames,
  MIME_BY_TYPE,
} from '@data/records/attachment';
import { LIMITS } from '@data/records/limits';
import { checkThingIsLive } from '@data/things/deletedThings';

export const PHOTO_LIMIT_MESSAGE = `A Thing holds up to ${LIMITS.photoCount} photos.`;

export interface AttachmentEdit {
  added: AttachmentDraft[];
  removedIds: string[];
}

export const NO_ATTACHMENT_EDIT: AttachmentEdit = { added: [], removedIds: [] };

type AttachmentParent = Pick<Attachment, 'thingId' | 'maintenanceId'>;

/** Compares an editor's attachments when it opened and when it saves. */
export function diffAttachments(
  initial: AttachmentDraft[],
  current: AttachmentDraft[],
): AttachmentEdit {
  const initialIds = initial.map(draft => draft.id);
  const currentIds = current.map(draft => draft.id);
  return {
    added: current.filter(draft => !initialIds.includes(draft.id)),
    removedIds: initialIds.filter(id => !currentIds.includes(id)),
  };
}

/** Returns the attachments of a Thing and of its entries, in display order. */
export function listAttachments(
  database: Database,
  thingId: string,
): Promise<Attachment[]> {
  return selectRecords(
    database,
    'attachments',
    'WHERE thingId = ? AND deletedAt IS NULL ORDER BY sortIndex, createdAt, id',
    [thingId],
  );
}

/** Deleting an attachment deletes its content at once. */
export function deleteAttachment(
  transaction: Transaction,
  attachment: Attachment,
): void {
  transaction.updateRecord(
    'attachments',
    { ...attachment, hasFile: false, hasThumbnail: false },
    { deletedAt: transaction.now },
  );
  transaction.obsoleteFileNames.push(...getStoredNames(attachment));
}

export function deleteAttachments(
  inventory: Inventory,
  ids: string[],
): Promise<void> {
  return inventory.runTransaction(async transaction => {
    const attachments = await selectRecordsIn(
      inventory.database,
      'attachments',
      'id',
      ids,
    );
    attachments.forEach(attachment =>
      deleteAttachment(transaction, attachment),
    );
  });
}

function countPhotos(attachments: AttachmentDraft[]): number {
  return attachments.filter(attachment => attachment.type === 'photo').length;
}

/** The photo limit counts the photos of a Thing's entries too. */
export async function applyAttachmentEdit(
  database: Database,
  transaction: Transaction,
  parent: AttachmentParent,
  edit: AttachmentEdit,
): Promise<void> {
  if (edit.added.length === 0 && edit.removedIds.length === 0) {
    return;
  }
  const stored = await listAttachments(database, parent.thingId);
  const removed = stored.filter(({ id }) => edit.removedIds.includes(id));
  const { added } = diffAttachments(stored, edit.added);

  // A merge can leave more photos than the limit. Only additions are blocked.
  const photoCount =
    countPhotos(stored) - countPhotos(removed) + countPhotos(added);
  if (countPhotos(added) > 0 && photoCount > LIMITS.photoCount) {
    throw new ValidationError('attachments', PHOTO_LIMIT_MESSAGE);
  }

  removed.forEach(attachment => deleteAttachment(transaction, attachment));
  const firstSortIndex = (stored.at(-1)?.sortIndex ?? -1) + 1;
  added.forEach((draft, index) =>
    transaction.createRecord('attachments', {
      ...draft,
      ...parent,
      mime: MIME_BY_TYPE[draft.type],
      sortIndex: firstSortIndex + index,
      uploadState: 'local',
    }),
  );
}

/** Attaches imported files directly to a Thing, outside an editor. */
export function addAttachments(
  inventory: Inventory,
  thingId: string,
  added: AttachmentDraft[],
): Promise<void> {
  return inventory.runTransaction(transaction => {
    checkThingIsLive(inventory.catalog, thingId);
    return applyAttachmentEdit(
      inventory.database,
      transaction,
      { thingId, maintenanceId: null },
      { added, removedIds: [] },
    );
  });
}
