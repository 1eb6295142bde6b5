import {
  applyAttachmentEdit,
  type AttachmentEdit,
  deleteAttachment,
  listAttachments,
  NO_ATTACHMENT_EDIT,
} from '@data/attachments/attachmentRepository';
import type { Database } from '@data/database/Database';
import { selectRecord, selectRecords } from '@data/database/selectRecords';
import type { Inventory } from '@data/inventory/Inventory';
import { type Edit, saveEdit } from '@data/inventory/saveEdit';
import type { MaintenanceEntry } from '@data/records/entry';
import { checkThingIsLive } from '@data/things/deletedThings';

interface EntryEdit extends Edit<'entries'> {
  attachments?: AttachmentEdit;
}

/** Returns a Thing's maintenance log, newest first. */
export function listEntries(
  database: Database,
  thingId: string,
): Promise<MaintenanceEntry[]> {
  return selectRecords(
    database,
    'entries',
    `WHERE thingId = ? AND deletedAt IS NULL
     ORDER BY date DESC, createdAt DESC, id DESC`,
    [thingId],
  );
}

export function saveEntry(
  inventory: Inventory,
  edit: EntryEdit,
): Promise<MaintenanceEntry> {
  const { database } = inventory;
  return inventory.runTransaction(async transaction => {
    checkThingIsLive(inventory.catalog, edit.fields.thingId);
    const entry = await saveEdit(database, transaction, 'entries', edit);
    await applyAttachmentEdit(
      database,
      transaction,
      { thingId: entry.thingId, maintenanceId: entry.id },
      edit.attachments ?? NO_ATTACHMENT_EDIT,
    );
    return entry;
  });
}

/** Deletes an entry and its attachments. */
export function deleteEntry(inventory: Inventory, id: string): Promise<void> {
  const { database } = inventory;
  return inventory.runTransaction(async transaction => {
    const entry = await selectRecord(database, 'entries', id);
    if (!entry) {
      return;
    }
    transaction.updateRecord('entries', entry, { deletedAt: transaction.now });
    for (const attachment of await listAttachments(database, entry.thingId)) {
      if (attachment.maintenanceId === id) {
        deleteAttachment(transaction, attachment);
      }
    }
  });
}
